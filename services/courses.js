/** @returns {Promise<import('./api-types').components['schemas']['Course'][]>} */
export async function fetchCourses(api) {
  return (await api.get('/courses.json')).data;
}
