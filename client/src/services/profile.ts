import { useMutation, useQuery } from '@tanstack/react-query';
import type { ProfileUpdate, User } from '@glowstep/core/contract/profile';
import { useAccount } from '../provider/AccountContext';

export const PROFILE_KEY = ['profile'];

/** Idle, and without data, while nobody is signed in. */
export function useUser() {
  const { userId, scope } = useAccount();
  return useQuery({
    queryKey: PROFILE_KEY,
    queryFn: async () => (await scope.api.get<User>('/profile')).data,
    enabled: userId !== null,
  });
}

/** For screens that the navigator shows only once the profile is loaded. */
export function useCurrentUser(): User {
  const { data } = useUser();
  if (!data) throw new Error('useCurrentUser was called before the profile was loaded.');
  return data;
}

export function useUpdateProfile() {
  const { api, queryClient, sync } = useAccount().scope;
  return useMutation({
    mutationFn: async (update: ProfileUpdate) => {
      // The server discards sessions once history is off, so those recorded before go first.
      if (update.saveHistory === false) await sync();
      return (await api.patch<User>('/profile', update)).data;
    },
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, user);
    },
  });
}

/** Deletes the account on the server, then everything that it left on the device. */
export function useDeleteAccount() {
  const { scope, mediaCache, signOut } = useAccount();
  return useMutation({
    mutationFn: async () => {
      await scope.api.delete('/profile');
      await Promise.all([scope.deleteStoredQueue(), mediaCache.clear()]).finally(signOut);
    },
  });
}
