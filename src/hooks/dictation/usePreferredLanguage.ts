import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { loadSetting, saveSetting } from '../../services/database/settingsRepository';
import { useSession } from '../useSession';

interface PreferredLanguage {
  /** The last selected language, else the device's. Undefined while it loads. */
  preferredLanguage: string | undefined;
  selectLanguage: (language: string) => void;
}

const QUERY_KEY = ['preferredLanguage'];

export function usePreferredLanguage(): PreferredLanguage {
  const { database } = useSession();
  const queryClient = useQueryClient();
  const { data: savedLanguage, isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadSetting(database, 'dictationLanguage'),
    staleTime: Infinity,
  });
  const { mutate: selectLanguage } = useMutation({
    mutationFn: (language: string) => saveSetting(database, 'dictationLanguage', language),
    onMutate: (language) => queryClient.setQueryData(QUERY_KEY, language),
  });

  return {
    preferredLanguage: isPending ? undefined : (savedLanguage ?? getDeviceLanguage()),
    selectLanguage,
  };
}

/** Unlike `languageTag`, the result has no extension subtags. */
function getDeviceLanguage(): string {
  const [{ languageCode, regionCode }] = getLocales();
  return [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
}
