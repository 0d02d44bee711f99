import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useDevice } from '../providers/services-provider.jsx';
import { createApiClient } from '../services/api-client.js';
import { revokeToken } from '../services/auth.js';
import { showErrorToast, showSuccessToast } from '../services/toast.js';

const TOKEN_STORAGE_KEY = 'dewsplit.token';
const TOKEN_QUERY_KEY = ['token'];

/** The sign-in state. `accountApi` sends the token, and signs the user out on a 401. */
export function useAuth() {
  const api = useApi();
  const { secureStore } = useDevice();
  const queryClient = useQueryClient();
  const { data: token, isPending } = useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: () => secureStore.getItem(TOKEN_STORAGE_KEY),
    staleTime: Infinity,
  });

  async function storeToken(newToken) {
    await secureStore.setItem(TOKEN_STORAGE_KEY, newToken);
    queryClient.setQueryData(TOKEN_QUERY_KEY, newToken);
  }

  async function clearToken() {
    queryClient.setQueryData(TOKEN_QUERY_KEY, null);
    await secureStore.deleteItem(TOKEN_STORAGE_KEY);
  }

  function handleUnauthorized() {
    const isCurrentToken = queryClient.getQueryData(TOKEN_QUERY_KEY) === token;
    if (!isCurrentToken) return;
    clearToken();
    showErrorToast('You were signed out. Your roster is still here.');
  }

  const accountApi = createApiClient(api.defaults.baseURL, {
    token,
    onUnauthorized: handleUnauthorized,
  });

  async function signOut() {
    await clearToken();
    showSuccessToast('Signed out');
    // Offline, the token is gone from the phone and expires on the server.
    await revokeToken(accountApi).catch(() => {});
  }

  return {
    token,
    isSignedIn: Boolean(token),
    isPending,
    accountApi,
    storeToken,
    clearToken,
    signOut,
  };
}
