import { useNetInfo } from '@react-native-community/netinfo';
import axios, { AxiosError } from 'axios';
import { WEATHER_ROUTES } from './weather-routes.js';

/** A route handler that replies with `status` and the server's error `body`. */
export function replyWithError(status, body) {
  return (config) => {
    throw new AxiosError('request failed', undefined, config, null, {
      status,
      headers: {},
      data: JSON.stringify(body),
    });
  };
}

/** A route handler that sends nothing until the client's timeout. */
export function stallUntilTimeout(config) {
  return new Promise((_resolve, reject) => {
    setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), config.timeout);
  });
}

/**
 * Routes every axios request to `network.routes`, which maps "METHOD /path" to a handler. A request
 * without a route, or while `network.isOffline`, fails as unreachable.
 */
export function installFakeNetwork({ routes, isOffline = false }) {
  const network = { routes: { ...WEATHER_ROUTES, ...routes }, isOffline, requests: [] };

  useNetInfo.mockImplementation(() => ({ isConnected: !network.isOffline }));
  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    network.requests.push({
      route,
      params: config.params,
      headers: config.headers,
      body: config.data && JSON.parse(config.data),
    });
    if (network.isOffline || !network.routes[route]) {
      throw new AxiosError('unreachable', AxiosError.ERR_NETWORK);
    }

    const reply = await network.routes[route](config);
    return reply instanceof ArrayBuffer
      ? { status: 200, headers: { 'content-type': 'image/png' }, data: reply }
      : {
          status: 200,
          headers: {},
          data: typeof reply === 'string' ? reply : JSON.stringify(reply),
        };
  };
  return network;
}
