// The root stack: onboarding until it is done, then the tabs and every screen
// above them.

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCOUNT_DELETED_CODE } from '@wayover/shared';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useToast } from '../components';
import { useServices } from '../context/ServicesContext';
import { usePreferences } from '../hooks/usePreferences';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { useColors, useScheme } from '../theme';
import { linking } from './linking';
import { stackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme(): Theme {
  const colors = useColors();
  const scheme = useScheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colors, scheme]
  );
}

export function RootNavigator(): ReactNode {
  const { accessError } = useServices();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const theme = useNavigationTheme();
  const showToast = useToast();
  const { isOnboarded } = usePreferences().preferences;

  useEffect(
    () =>
      accessError.subscribe(() => {
        const error = accessError.getValue();
        if (error?.code === ACCOUNT_DELETED_CODE)
          showToast({ message: error.message });
        else if (navigationRef.isReady())
          navigationRef.navigate(error?.status === 401 ? 'SignIn' : 'Plans');
      }),
    [accessError, navigationRef, showToast]
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(stackRoutes).map(([name, route]) => (
              <Stack.Screen
                key={name}
                name={name as keyof StackParams}
                {...route}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
