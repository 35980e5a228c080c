import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DataContext } from '../hooks/useDataStores';
import { useServices } from '../hooks/useServices';
import { DataController } from '../store/DataController';

type Props = { children: ReactNode };

/**
 * An offline call must fail rather than pause, and a paid one must not be repeated. Nothing is
 * cached after unmount, because inputs include passwords and photos.
 */
const ONLINE_CALL_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

/** Renders children once the stores are hydrated. It never waits for the network. */
export function DataProvider({ children }: Props): ReactElement | null {
  const services = useServices();
  const [controller, setController] = useState<DataController | null>(null);
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: ONLINE_CALL_OPTIONS, mutations: ONLINE_CALL_OPTIONS },
      }),
  );

  useEffect(() => {
    let isMounted = true;
    const startup = DataController.start(services);
    void startup.then(startedController => {
      if (isMounted) {
        setController(startedController);
      }
    });
    return () => {
      isMounted = false;
      void startup.then(startedController => startedController.stop());
    };
  }, [services]);

  return (
    controller && (
      <DataContext value={controller}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </DataContext>
    )
  );
}
