import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../components/organisms/ConfirmProvider';
import { GlossaryProvider } from '../components/organisms/GlossaryProvider';
import { usePreferences } from '../hooks/usePreferences';
import { ServicesContext } from '../hooks/useServices';
import type { AppServices } from '../services/types';
import { DataProvider } from './DataProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { PresentationProvider } from './PresentationProvider';

type Props = { services: AppServices; children: ReactNode };

function PreferredPresentation({ children }: { children: ReactNode }): ReactElement {
  const { language, theme } = usePreferences();
  return (
    <PresentationProvider language={language} themePreference={theme}>
      {children}
    </PresentationProvider>
  );
}

export function AppProviders({ services, children }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
          <DataProvider>
            <PreferredPresentation>
              <ErrorBoundary onError={services.hideSplash}>
                <ConfirmProvider>
                  <GlossaryProvider>{children}</GlossaryProvider>
                </ConfirmProvider>
              </ErrorBoundary>
            </PreferredPresentation>
          </DataProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
