import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData, type ApiClient } from '../../services/api/client';
import type { ApiSchemas } from '../../types/api';
import { showErrorToast } from '../ui/showErrorToast';
import { getApiQueryKey, useApiQuery } from '../useApiQuery';
import { useSession } from '../useSession';

export type FriendList = ApiSchemas['FriendList'];

type FriendListMutation = UseMutationResult<FriendList, Error, string>;

export function useFriendList(): UseQueryResult<FriendList> {
  return useApiQuery(['friends'], (api) => readData(api.GET('/friends')));
}

export function useFriend(userId: string): ApiSchemas['Friend'] | undefined {
  return useFriendList().data?.friends.find(({ id }) => id === userId);
}

export function useIncomingRequestCount(): number {
  return useFriendList().data?.incoming.length ?? 0;
}

/** A mutation, so that this rate-limited request is never refetched. */
export function useSearchHandle(): UseMutationResult<
  ApiSchemas['HandleSearchResult'],
  Error,
  string
> {
  const { api } = useSession();
  return useMutation({
    mutationFn: (handle) => readData(api.GET('/friends/search', { params: { query: { handle } } })),
  });
}

export function useSendFriendRequest(): FriendListMutation {
  return useFriendListMutation((api, handle) =>
    api.POST('/friends/requests', { body: { handle } })
  );
}

export function useCancelFriendRequest(): FriendListMutation {
  return useFriendListMutation((api, userId) =>
    api.DELETE('/friends/requests/{userId}', { params: { path: { userId } } })
  );
}

export function useAcceptFriendRequest(): FriendListMutation {
  return useFriendListMutation((api, userId) =>
    api.POST('/friends/requests/{userId}/accept', { params: { path: { userId } } })
  );
}

export function useDeclineFriendRequest(): FriendListMutation {
  return useFriendListMutation((api, userId) =>
    api.POST('/friends/requests/{userId}/decline', { params: { path: { userId } } })
  );
}

export function useRemoveFriend(): FriendListMutation {
  return useFriendListMutation((api, userId) =>
    api.DELETE('/friends/{userId}', { params: { path: { userId } } })
  );
}

function useFriendListMutation(
  sendRequest: (api: ApiClient, userIdOrHandle: string) => Promise<{ data?: FriendList }>
): FriendListMutation {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userIdOrHandle) => readData(sendRequest(api, userIdOrHandle)),
    onSuccess: (friendList) => queryClient.setQueryData(getApiQueryKey('friends'), friendList),
    onError: showErrorToast,
  });
}
