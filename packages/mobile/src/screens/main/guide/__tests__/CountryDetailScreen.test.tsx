import '../../../../i18n';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { shippedCountries } from '@wayover/shared';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '../../../../components';
import { ServicesProvider } from '../../../../context/ServicesContext';
import { ColorSchemeProvider } from '../../../../theme';
import { CountryDetailScreen } from '../CountryDetailScreen';

// No request ever completes, so the screen has only the shipped data.
jest.mock('../../../../services/http/apiClient', () => ({
  createApiClient: () => ({ call: () => new Promise(() => undefined) }),
}));
jest.mock('../../../../services/backgroundSync');

let mockHomeCurrency;
jest.mock('../../../../hooks/usePreferences', () => ({
  usePreferences: () => ({ preferences: { homeCurrency: mockHomeCurrency } }),
}));

const INVALID_TEXT_PATTERN =
  /undefined|null|NaN|Infinity|\{\{|guide\.\w|\[object/;
// A zero alcohol limit is a real limit. Any other zero amount is a missing value.
const FALSE_ZERO_PATTERN =
  /^0$|[€£]0(\.0+)?(?![\d.])|(?<![\d.,])0(\.0+)? ([A-Z]{3}|km\/h|mph)/;
const TAB_SWITCH_DELAY_MS = 50;
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const Stack = createNativeStackNavigator();
const ports = {
  storage: {
    getAllKeys: async () => [],
    getItem: async () => null,
    setItem: async () => undefined,
    removeItem: async () => undefined,
  },
  secrets: { getSecret: async () => null },
  clock: {
    now: () => new Date('2027-01-08T12:00:00Z'),
    getTimeZone: () => 'Europe/Belgrade',
    subscribe: () => jest.fn(),
  },
  appInfo: { locale: 'en-GB' },
};

beforeEach(() => {
  jest.useFakeTimers();
  mockHomeCurrency = 'EUR';
});

async function renderCountry(iso2, tab) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <ServicesProvider ports={ports} apiUrl="">
        <ColorSchemeProvider scheme="light">
          <ToastProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen
                  name="CountryDetail"
                  component={CountryDetailScreen}
                  initialParams={{ iso2, tab }}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </ColorSchemeProvider>
      </ServicesProvider>
    </SafeAreaProvider>
  );
  await screen.findByText(/^Saved offline/);
}

/** Returns every visible string and accessibility label under `node`. */
function collectTexts(node) {
  if (typeof node === 'string') return [node];
  const label = node.props.accessibilityLabel ?? node.props['aria-label'] ?? [];
  return [label, ...(node.children ?? []).map(collectTexts)].flat();
}

test.each(shippedCountries)(
  'renders the four tabs of $name without invalid values',
  async ({ iso2 }) => {
    await renderCountry(iso2, 'fuel');
    for (const [tab, expectedText] of [
      ['Fuel', 'Diesel'],
      ['Vignette', 'Vignette for cars'],
      ['Rules', 'Speed limits'],
      ['Customs', expect.stringMatching(/^(Declare|Explain) cash/)],
    ]) {
      fireEvent.press(screen.getByText(tab));
      await act(() => jest.advanceTimersByTimeAsync(TAB_SWITCH_DELAY_MS));
      const texts = collectTexts(screen.toJSON());
      expect(texts).toContainEqual(expectedText);
      expect(texts.filter(text => INVALID_TEXT_PATTERN.test(text))).toEqual([]);
      expect(texts.filter(text => FALSE_ZERO_PATTERN.test(text))).toEqual([]);
    }
  }
);

test.each([
  ['HU', 'fuel', 'About 641 HUF at the pump'],
  ['RS', 'fuel', 'Petrol, legal maximum'],
  ['RS', 'fuel', '207 RSD at the pump'],
  ['TR', 'fuel', 'We have no source for this price yet.'],
  ['AT', 'vignette', 'Last year’s price'],
  ['BY', 'vignette', '2020 price'],
  ['DE', 'rules', 'Motorway, No general limit'],
  ['MT', 'rules', 'Motorway, No motorways'],
  ['GB', 'rules', 'Motorway, 70 mph'],
  ['XK', 'customs', 'Unconfirmed'],
])('%s, on the %s tab, shows "%s"', async (iso2, tab, expectedText) => {
  await renderCountry(iso2, tab);
  expect(collectTexts(screen.toJSON())).toContain(expectedText);
});

test('marks nothing as unconfirmed in a fully sourced section', async () => {
  await renderCountry('RO', 'rules');
  expect(screen.queryAllByText(/unconfirmed/i)).toEqual([]);
});

test('shows fuel prices in the home currency', async () => {
  mockHomeCurrency = 'USD';
  await renderCountry('HU', 'fuel');
  expect(screen.getByText('1.99 USD per litre')).toBeOnTheScreen();
});

test('falls back to euros when the home currency has no rate', async () => {
  mockHomeCurrency = 'JPY';
  await renderCountry('HU', 'fuel');
  expect(screen.getByText('€1.75 per litre')).toBeOnTheScreen();
  expect(screen.getByText(/^No rate for JPY yet/)).toBeOnTheScreen();
});

test('shows the vignette prices of the chosen emission class', async () => {
  await renderCountry('RO', 'vignette');
  fireEvent.press(screen.getByText('Euro 6'));
  expect(screen.getByText('254 RON')).toBeOnTheScreen();
  expect(screen.queryByText('228 RON')).toBeNull();
});

test.each([
  ['rules', 'Call 112', 'tel:112'],
  ['rules', 'Police 107', 'tel:107'],
  [
    'vignette',
    'Buy from the official seller',
    'https://ematrica.nemzetiutdij.hu/',
  ],
])('on the %s tab, "%s" opens %s', async (tab, label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderCountry('HU', tab);
  fireEvent.press(screen.getByText(label));
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('shows the number to dial when the device cannot call', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
  await renderCountry('HU', 'rules');
  fireEvent.press(screen.getByText('Call 112'));
  expect(await screen.findByText(/Dial 112 from a phone/)).toBeOnTheScreen();
});
