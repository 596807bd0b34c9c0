import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppState, Linking, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createMemoryPorts } from '../../../test/support/mobile/memoryPorts';
import {
  buildSession,
  STUB_API_URL,
  stubApi,
} from '../../../test/support/mobile/stubApi';
import { App } from '../App';
import { preferencesStore } from '../src/services/preferences';
import { saveSession } from '../src/services/sessionStore';
import { loadStores } from '../src/services/storage/persistentStores';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

async function createOnboardedPorts() {
  const ports = createMemoryPorts();
  const stores = await loadStores(ports.storage);
  await stores
    .getStore(preferencesStore)
    .update(preferences => ({ ...preferences, isOnboarded: true }));
  return ports;
}

function renderApp(ports) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App ports={ports} apiUrl={STUB_API_URL} />
    </SafeAreaProvider>
  );
}

/** Jest computes no layout, and the map renders only once it has a size. */
async function dispatchLayoutEvents() {
  await screen.findByRole('tab', { name: 'Crossings' });
  for (const view of screen.root.findAll(
    node => node.type === 'View' && node.props.onLayout
  ))
    fireEvent(view, 'layout', { nativeEvent: { layout: PHONE_METRICS.frame } });
}

function emitAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([, listener], index) => {
    const isRemoved = results[index].value.remove.mock.calls.length > 0;
    if (!isRemoved) listener(state);
  });
}

/** Jest's Modal does not send the event that iOS sends after it fades out. */
function dispatchModalDismissal() {
  for (const modal of screen.root.findAllByType(Modal))
    fireEvent(modal, 'dismiss');
}

beforeEach(() => {
  jest.useFakeTimers();
  stubApi();
});

test('every tab renders for a guest who has never been online', async () => {
  const user = userEvent.setup();
  renderApp(await createOnboardedPorts());
  await dispatchLayoutEvents();
  expect(await screen.findByText('Into Schengen')).toBeOnTheScreen();

  for (const [tabName, expectedText] of [
    ['Schengen', 'No stays yet'],
    ['Guide', 'Albania'],
    ['Account', 'Travelling as a guest'],
  ]) {
    await user.press(screen.getByRole('tab', { name: tabName }));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

test('a deep link opens its crossing from a cold start', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(
    'wayover://crossings/hu-rs-roszke'
  );

  renderApp(await createOnboardedPorts());

  expect(
    await screen.findByRole('heading', { name: 'Röszke – Horgoš' })
  ).toBeOnTheScreen();
});

test('a failed start can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const ports = await createOnboardedPorts();
  jest
    .spyOn(ports.storage, 'getAllKeys')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  renderApp(ports);

  await userEvent
    .setup()
    .press(await screen.findByRole('button', { name: 'Try again' }));

  expect(
    await screen.findByRole('tab', { name: 'Crossings' })
  ).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('the planner shows no stay length until the account’s stays are loaded', async () => {
  const user = userEvent.setup();
  const entitlement = {
    plan: 'yearly',
    active: true,
    expiresAt: '2100-01-01T00:00:00Z',
  };
  const ports = await createOnboardedPorts();
  ports.createBilling = () => ({
    getPlans: async () => [],
    restore: async () => entitlement,
  });
  stubApi({
    'POST /v1/auth/codes': () => ({ status: 202 }),
    'POST /v1/auth/tokens': () => ({ data: buildSession('ana') }),
    'GET /v1/entitlement': () => ({ data: { entitlement } }),
  });
  renderApp(ports);

  await user.press(await screen.findByRole('tab', { name: 'Schengen' }));
  await user.press(await screen.findByRole('button', { name: /Plan a trip/ }));
  await user.press(screen.getByRole('button', { name: /Restore/ }));
  await user.type(screen.getByLabelText('Email address'), 'ana@example.com', {
    submitEditing: true,
  });
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await screen.findByRole('heading', { name: 'Plan a trip' });
  expect(screen.queryByText('Longest stay')).toBeNull();
});

test('Schengen Home asks a user with stays for the notification permission', async () => {
  const user = userEvent.setup();
  const ports = await createOnboardedPorts();
  ports.push = {
    requestPermission: jest.fn(),
    registerDevice: async () => 'device-token',
    onMessage: () => () => {},
  };
  await saveSession(ports, buildSession('ana'));
  const stay = { id: 'stay', entryDate: '2020-03-01', exitDate: '2020-03-10' };
  stubApi({
    'GET /v1/stays': () => ({ data: { stays: [stay], cursor: 1 } }),
    'PUT /v1/devices/current': () => ({ status: 204 }),
  });
  renderApp(ports);

  await user.press(await screen.findByRole('tab', { name: 'Schengen' }));
  await user.press(await screen.findByRole('button', { name: 'Allow' }));

  expect(ports.push.requestPermission).toHaveBeenCalled();
});

describe('a report that was open when the app was killed', () => {
  let ports;
  let user;

  async function restartApp() {
    await act(async () => emitAppState('background'));
    // Android unmounts the tree first if it destroys only the activity.
    await act(async () => screen.unmount());
    renderApp({ ...ports });
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  const pressButton = async name =>
    user.press(await screen.findByRole('button', { name }));

  beforeEach(async () => {
    user = userEvent.setup();
    ports = await createOnboardedPorts();
    const fileNames = new Set();
    ports.photos = {
      fileNames,
      pickPhotos: () => new Promise(() => {}),
      getPhotoUri: fileName => `file:///${fileName}`,
      listPhotos: async () => [...fileNames],
      deletePhoto: async fileName => fileNames.delete(fileName),
    };
    Linking.getInitialURL.mockResolvedValueOnce(
      'wayover://crossings/hu-rs-roszke'
    );
    renderApp(ports);
    await pressButton('Report wait');
    await pressButton(/Serbia → Hungary$/);
    dispatchModalDismissal();
    await user.press(await screen.findByText('30 min'));
    fireEvent.changeText(await screen.findByLabelText('Comment'), 'One lane');
  });

  test('reopens with its wait and comment after the camera', async () => {
    await pressButton('Take a photo');

    await restartApp();

    expect(await screen.findByDisplayValue('One lane')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '30 min' })).toBeChecked();
  });

  test('has the text typed until the app went to the background', async () => {
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Two lanes');

    await restartApp();

    expect(await screen.findByDisplayValue('Two lanes')).toBeOnTheScreen();
  });

  describe('with a photo', () => {
    beforeEach(async () => {
      ports.photos.pickPhotos = async () => {
        ports.photos.fileNames.add('queue.jpg');
        return { status: 'picked', fileNames: ['queue.jpg'] };
      };
      await pressButton('Take a photo');
      await restartApp();
    });

    test('keeps its file', async () => {
      expect(await ports.photos.listPhotos()).toEqual(['queue.jpg']);
    });

    test('deletes its file once it is discarded', async () => {
      await pressButton('Close');
      await pressButton('Discard');

      expect(await ports.photos.listPhotos()).toEqual([]);
    });
  });

  test('closes onto its crossing', async () => {
    await restartApp();
    await pressButton('Close');
    await pressButton('Discard');

    expect(
      await screen.findByRole('heading', { name: 'Röszke – Horgoš' })
    ).toBeOnTheScreen();
  });

  test('does not reopen once it is discarded', async () => {
    await restartApp();
    await pressButton('Close');
    await pressButton('Discard');

    await restartApp();

    expect(screen.getByRole('tab', { name: 'Crossings' })).toBeOnTheScreen();
  });
});
