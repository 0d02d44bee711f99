export async function requestSignInCode(api, email) {
  await api.post('/auth/request', { email });
}

/** @returns {Promise<import('./api-types').components['schemas']['SessionToken']>} */
export async function verifySignInCode(api, email, code) {
  return (await api.post('/auth/verify', { email, code })).data;
}

export async function revokeToken(api) {
  await api.delete('/auth/session');
}
