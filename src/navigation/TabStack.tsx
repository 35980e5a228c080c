import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { APP_ROUTES } from './routes';
import { TABS, type TabName } from './tabs';

type Props = { route: { name: TabName } };

const Stack = createNativeStackNavigator();

/** Every route is registered in every tab, so a screen opens in the current tab and Back returns there. */
export function TabStack({ route }: Props): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].rootRouteName}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {Object.entries(APP_ROUTES).map(([name, getScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={getScreen as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
