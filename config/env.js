/** The Dewsplit server's URL, inlined at build time and validated in app.config.js. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;
