// Loads the app's services once and provides them, with the ports, to the tree.

import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';

import type { AppPorts } from '../ports';
import { getAppServices, type AppServices } from '../services/appServices';
import { startBackgroundSync } from '../services/backgroundSync';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  ports: AppPorts;
  apiUrl: string;
  children: ReactNode;
}

export function ServicesProvider({
  ports,
  apiUrl,
  children,
}: ServicesProviderProps): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    let isCurrent = true;
    getAppServices(ports, apiUrl).then(loadedServices => {
      if (isCurrent) setServices(loadedServices);
    }, setLoadError);
    return () => {
      isCurrent = false;
    };
  }, [ports, apiUrl]);

  useEffect(
    () => (services ? startBackgroundSync(services) : undefined),
    [services]
  );

  if (loadError) throw loadError;
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.cache.queryClient}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesProvider.');
  return services;
}

export function usePorts(): AppPorts {
  return useServices().ports;
}
