// The Guide tab's own stack, which keeps the tab bar under a country. The root
// stack registers Country Detail too, for the link from a crossing.

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CountriesScreen } from '../screens/main/guide/CountriesScreen';
import { CountryDetailScreen } from '../screens/main/guide/CountryDetailScreen';
import type { GuideStackParams } from './types';

const Stack = createNativeStackNavigator<GuideStackParams>();

export function GuideNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Countries" component={CountriesScreen} />
      <Stack.Screen name="CountryDetail" component={CountryDetailScreen} />
    </Stack.Navigator>
  );
}
