import {createContext, useContext, type PropsWithChildren} from 'react';

import type {Services} from './Services';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({services, children}: PropsWithChildren<{services: Services}>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
