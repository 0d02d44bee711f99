const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/**
 * @param {import('./api-types').components['schemas']['CardRequest']} card
 * @returns {Promise<{ bytes: Uint8Array, aspectRatio: number }>} The PNG that the server drew.
 */
export async function fetchCardImage(api, card) {
  const { data, headers } = await api.post('/cards', card, { responseType: 'arraybuffer' });
  if (headers['content-type'] !== 'image/png') {
    throw new Error(`expected content-type image/png, received ${headers['content-type']}`);
  }
  const view = new DataView(data);
  const aspectRatio = view.getUint32(PNG_WIDTH_OFFSET) / view.getUint32(PNG_HEIGHT_OFFSET);
  return { bytes: new Uint8Array(data), aspectRatio };
}
