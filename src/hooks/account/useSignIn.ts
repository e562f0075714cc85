import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { createApiClient, readData } from '../../services/api/client';
import type { ApiSchemas } from '../../types/api';
import { useServices } from '../useServices';
import { useSessionManager } from '../useSession';

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const api = createApiClient(useServices());
  return useMutation({ mutationFn: (email) => api.POST('/auth/code', { body: { email } }) });
}

export function useSignInWithCode(): UseMutationResult<
  void,
  Error,
  ApiSchemas['CodeSignInRequest']
> {
  const api = createApiClient(useServices());
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (body) =>
      sessionManager.signIn(await readData(api.POST('/auth/verify', { body }))),
  });
}

export function useIsAppleSignInAvailable(): boolean {
  const { appleSignIn } = useServices();
  const { data: isAvailable = false } = useQuery({
    queryKey: ['isAppleSignInAvailable'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  return isAvailable;
}

/** Succeeds without a session if the user cancels Apple's dialog. */
export function useSignInWithApple(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn() {
      const api = createApiClient(services);
      const { nonce } = await readData(api.POST('/auth/apple/nonce'));
      const credential = await services.appleSignIn.requestCredential(nonce);
      if (credential) {
        await sessionManager.signIn(await readData(api.POST('/auth/apple', { body: credential })));
      }
    },
  });
}
