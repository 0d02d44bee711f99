/** @typedef {import('./api-types').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Profile']>} */
export async function fetchProfile(api) {
  return (await api.get('/me')).data;
}

/** @param {Schemas['ProfileUpdate']} names */
export async function updateProfile(api, names) {
  await api.put('/me', names);
}

export async function deleteAccount(api) {
  await api.delete('/me');
}
