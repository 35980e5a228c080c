import type { ReactElement } from 'react';
import { AppProviders } from './src/app/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/types';

type Props = { services: AppServices };

export function App({ services }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
