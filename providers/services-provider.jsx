import { createContext, useContext, useMemo } from 'react';
import { createApiClient } from '../services/api-client.js';

const ServicesContext = createContext(null);

export function ServicesProvider({ apiUrl, device, children }) {
  const services = useMemo(() => ({ api: createApiClient(apiUrl), device }), [apiUrl, device]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {import('axios').AxiosInstance} */
export function useApi() {
  return useContext(ServicesContext).api;
}

/** @returns {typeof import('../services/device/index.js').nativeDevice} */
export function useDevice() {
  return useContext(ServicesContext).device;
}
