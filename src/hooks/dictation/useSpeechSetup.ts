import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { MicrophonePermission, SpeechLanguages } from '../../types/speech';
import { useIsInForeground } from '../ui/useIsInForeground';
import { useServices } from '../useServices';

export interface SpeechSetup {
  permission: MicrophonePermission;
  languages: SpeechLanguages;
}

const QUERY_KEY = ['speechSetup'];
const DOWNLOAD_POLL_INTERVAL_MS = 3000;

/** Refetches on foreground, because permissions and models change in the system settings. */
export function useSpeechSetup(): UseQueryResult<SpeechSetup> {
  const { speechRecognizer } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      permission: await speechRecognizer.getPermission(),
      languages: await speechRecognizer.getLanguages(),
    }),
    enabled: useIsInForeground(),
  });
}

/** The system can continue a download after the call resolves, so this polls until unmounted. */
export function useLanguageDownload(): UseMutationResult<void, Error, string> {
  const { speechRecognizer } = useServices();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (language: string) => speechRecognizer.downloadLanguage(language),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });

  useEffect(() => {
    if (!mutation.isSuccess) return;
    const interval = setInterval(
      () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
      DOWNLOAD_POLL_INTERVAL_MS
    );
    return () => clearInterval(interval);
  }, [mutation.isSuccess, queryClient]);

  return mutation;
}
