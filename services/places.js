/** @returns {Promise<import('./api-types').components['schemas']['Place'][]>} */
export async function searchPlaces(api, query) {
  return (await api.get('/places', { params: { q: query } })).data;
}
