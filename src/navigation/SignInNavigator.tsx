import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import type { SignInMode } from '../features/credentials';
import { SignInScreen } from '../screens/auth/SignInScreen';

const MODES: SignInMode[] = ['signIn', 'register', 'reset'];

const Stack = createNativeStackNavigator<Record<SignInMode, undefined>>();

/** Each mode is a route, so that Back returns to sign-in. The routes share the typed values. */
export function SignInNavigator(): ReactElement {
  const [values, setValues] = useState({ email: '', password: '', referralCode: '' });
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {MODES.map(mode => (
        <Stack.Screen key={mode} name={mode}>
          {({ navigation }) => (
            <SignInScreen
              mode={mode}
              values={values}
              onChangeValues={changes => setValues(previous => ({ ...previous, ...changes }))}
              onChangeMode={nextMode => navigation.navigate(nextMode, undefined, { pop: true })}
            />
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
