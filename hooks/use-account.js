import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchProfile } from '../services/profile.js';
import { fetchOwnLinks } from '../services/rosters.js';
import { useAuth } from './use-auth.js';

/** The key holds the token, so that one account never sees another's cached data. */
function useAccountQuery(resourceName, fetchResource) {
  const { token, isSignedIn, accountApi } = useAuth();
  return useQuery({
    queryKey: ['account', token, resourceName],
    queryFn: () => fetchResource(accountApi),
    enabled: isSignedIn,
  });
}

export function useProfile() {
  return useAccountQuery('profile', fetchProfile);
}

export function useOwnLinks() {
  return useAccountQuery('links', fetchOwnLinks);
}

/** A mutation that calls `sendRequest(accountApi, variables)` and then refetches the account. */
export function useAccountMutation(sendRequest, callbacks) {
  const { accountApi } = useAuth();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(accountApi, variables),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['account'] });
    },
    ...callbacks,
  });
}
