import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useLanguageStore } from '../i18n/language';
import { BiometricsScreen } from '../screens/Auth/BiometricsScreen';
import { CodeScreen } from '../screens/Auth/CodeScreen';
import { PhoneScreen } from '../screens/Auth/PhoneScreen';
import { SetPinScreen } from '../screens/Auth/SetPinScreen';
import { UnlockScreen } from '../screens/Auth/UnlockScreen';
import { WelcomeScreen } from '../screens/Auth/WelcomeScreen';
import type { SessionStage } from '../storage/session';
import { Navigator } from './Navigator';
import type { SignInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignInRoutes>();

/** It has no links of its own, so the link that opened the app waits until its owner is in. */
export function SignInStack({ stage }: { stage: SessionStage }): ReactNode {
  const pastWelcome = stage === 'signedOut' && useLanguageStore.getState().chosen;
  const initialState = pastWelcome
    ? { routes: [{ name: 'Welcome' }, { name: 'Phone' }] }
    : undefined;
  return (
    <Navigator key={stage} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'signedOut' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Phone" component={PhoneScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </>
        )}
        {stage === 'needsPin' && <Stack.Screen name="SetPin" component={SetPinScreen} />}
        {stage === 'offerBiometrics' && (
          <Stack.Screen name="Biometrics" component={BiometricsScreen} />
        )}
        {stage === 'locked' && <Stack.Screen name="Unlock" component={UnlockScreen} />}
      </Stack.Navigator>
    </Navigator>
  );
}
