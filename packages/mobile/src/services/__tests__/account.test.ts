import { createMemoryPorts } from '../../../../../test/support/mobile/memoryPorts';
import {
  buildErrorResponse,
  buildSession,
  STUB_API_URL,
  stubApi,
} from '../../../../../test/support/mobile/stubApi';
import { getAppServices, loadAppServices } from '../appServices';
import { favouriteQueueKind } from '../favourites';
import { hasActivePlan } from '../plans';
import { preferencesStore } from '../preferences';
import { queueTimerStore } from '../queueTimer';
import { saveSession } from '../sessionStore';
import { revokePendingTokens } from '../tokenRevocation';

const FAVOURITE_ROUTE = 'PUT /v1/favourites/hu-rs-roszke';
const FAVOURITE = { crossingId: 'hu-rs-roszke' };

let ports;
let services;

const stubFavourite = () =>
  stubApi({ [FAVOURITE_ROUTE]: () => ({ data: { favourite: FAVOURITE } }) });
const getHomeCurrency = () =>
  services.stores.getStore(preferencesStore).getValue().homeCurrency;

async function enqueueFavourite() {
  await services.queue.enqueue(favouriteQueueKind, {
    ...FAVOURITE,
    settings: {},
  });
  await services.queue.flush();
}

async function signIn(userId, profile = {}) {
  await services.account.startSession(buildSession(userId, profile));
  await services.queue.flush();
}

beforeEach(async () => {
  jest.useFakeTimers();
  stubApi();
  ports = createMemoryPorts();
  services = await loadAppServices(ports, STUB_API_URL);
  services.queue.start();
});

afterEach(() => jest.useRealTimers());

test('a guest’s item is sent once, under the token of the next sign-in', async () => {
  const requests = stubFavourite();
  await enqueueFavourite();

  await signIn('ana');

  expect(requests).toMatchObject([{ authorization: 'Bearer token-ana' }]);
});

test('a subscriber’s plan applies from sign-in, with no further request', async () => {
  const entitlement = {
    plan: 'yearly',
    expiresAt: '2099-01-01T00:00:00.000Z',
    active: true,
  };
  stubApi({
    'POST /v1/auth/tokens': () => ({
      data: { ...buildSession('ana'), entitlement },
    }),
  });

  await services.account.signIn('ana@example.com', '123456');

  expect(hasActivePlan(services)).toBe(true);
});

test('the session survives a restart', async () => {
  await signIn('ana');

  const restarted = await loadAppServices(ports, STUB_API_URL);

  expect(restarted.session.getValue()).toEqual(buildSession('ana'));
});

describe('after a 401', () => {
  beforeEach(async () => {
    await signIn('ana');
    stubApi({
      [FAVOURITE_ROUTE]: () => buildErrorResponse(401, 'sign_in_required'),
    });
    await enqueueFavourite();
  });

  test('the token is dropped', () => {
    expect(services.session.getValue().token).toBeNull();
  });

  test('another user’s sign-in deletes the exported data', async () => {
    jest.spyOn(ports.fileExport, 'deleteFiles');

    await signIn('boris');

    expect(ports.fileExport.deleteFiles).toHaveBeenCalled();
  });

  test('a preference changed meanwhile survives the next sign-in', async () => {
    await services.account.updatePreferences({ homeCurrency: 'CHF' });

    await signIn('ana');

    expect(getHomeCurrency()).toBe('CHF');
  });

  test('the item is not sent under another user’s token', async () => {
    const requests = stubFavourite();

    await signIn('boris');

    expect(requests).toEqual([]);
  });

  test('the item is sent when its owner signs in after another user', async () => {
    const requests = stubFavourite();
    await signIn('boris');
    await services.account.signOut();

    await signIn('ana');

    expect(requests).toMatchObject([{ authorization: 'Bearer token-ana' }]);
  });
});

describe('after a launch with an unreadable keychain', () => {
  const getTimer = () => services.stores.getStore(queueTimerStore).getValue();

  beforeEach(async () => {
    await signIn('ana');
    await enqueueFavourite();
    await services.stores
      .getStore(queueTimerStore)
      .update(() => ({ series: FAVOURITE }));
    jest.spyOn(ports.secrets, 'getSecret').mockResolvedValueOnce(null);
    services = await loadAppServices(ports, STUB_API_URL);
    services.queue.start();
  });

  test('the user is signed out and still owns the data', () => {
    expect(services.session.getValue()).toMatchObject({
      user: { id: 'ana' },
      token: null,
    });
  });

  test.each([
    ['ana', 1],
    ['boris', 0],
  ])('a sign-in by %s sends %i items', async (userId, expectedCount) => {
    const requests = stubFavourite();

    await signIn(userId);

    expect(requests).toHaveLength(expectedCount);
  });

  test.each([
    ['ana', { series: FAVOURITE }],
    ['boris', null],
  ])('a sign-in by %s leaves the timer %j', async (userId, expectedTimer) => {
    await signIn(userId);

    expect(getTimer()).toEqual(expectedTimer);
  });
});

test('an interrupted sign-in does not give its token to the previous user', async () => {
  await signIn('ana');
  const storage = { setItem: () => Promise.reject(new Error('SQLITE_FULL')) };
  await saveSession({ ...ports, storage }, buildSession('boris')).catch(
    () => {}
  );

  const restarted = await loadAppServices(ports, STUB_API_URL);

  expect(restarted.session.getValue().token).toBeNull();
});

test('a 401 for a deleted account removes the user’s data from the device', async () => {
  await signIn('ana');
  await enqueueFavourite();
  stubApi({
    'GET /v1/account': () => buildErrorResponse(401, 'account_deleted'),
  });

  await services.account.refreshSession();
  await jest.runOnlyPendingTimersAsync();

  expect([...ports.storage.entries.values()].join()).not.toContain('roszke');
  expect(await ports.secrets.getSecret('session')).toBeNull();
});

describe('signing out', () => {
  test('revokes the token', async () => {
    await signIn('ana');
    const requests = stubApi({
      'DELETE /v1/auth/tokens/current': () => ({ status: 204 }),
    });

    await services.account.signOut();
    await jest.runAllTimersAsync();

    expect(requests).toMatchObject([{ authorization: 'Bearer token-ana' }]);
  });

  test('offline revokes the token once, after reconnecting', async () => {
    await signIn('ana');
    await services.account.signOut();
    await jest.runAllTimersAsync();
    const requests = stubApi({
      'DELETE /v1/auth/tokens/current': () => ({ status: 204 }),
    });

    await revokePendingTokens(services.api, ports.secrets);
    await revokePendingTokens(services.api, ports.secrets);

    expect(requests).toMatchObject([{ authorization: 'Bearer token-ana' }]);
  });

  test('removes the user’s queue, stores and responses from the device', async () => {
    await signIn('ana');
    await enqueueFavourite();
    await services.cache.setResponse('listFavourites', {}, () => ({
      favourites: [FAVOURITE],
    }));
    await services.stores
      .getStore(queueTimerStore)
      .update(() => ({ series: FAVOURITE }));
    const restarted = await loadAppServices(ports, STUB_API_URL);

    await restarted.account.signOut();

    expect([...ports.storage.entries.values()].join()).not.toContain('roszke');
    expect(await ports.secrets.getSecret('session')).toBeNull();
  });
});

describe('preferences', () => {
  test('take the account’s profile at sign-in', async () => {
    await signIn('ana', { homeCurrency: 'RSD' });

    expect(getHomeCurrency()).toBe('RSD');
  });

  test('keep an unsent change when the profile is refreshed', async () => {
    await signIn('ana');
    await services.account.updatePreferences({ homeCurrency: 'CHF' });
    stubApi({ 'GET /v1/account': () => ({ data: buildSession('ana') }) });

    await services.account.refreshSession();

    expect(getHomeCurrency()).toBe('CHF');
  });

  test('send the device’s time zone when the profile has another', async () => {
    const requests = stubApi({ 'PATCH /v1/account': () => ({ data: {} }) });

    await signIn('ana', { timeZone: 'UTC' });

    expect(requests).toMatchObject([{ body: { timeZone: 'Europe/Belgrade' } }]);
  });
});

test('the app and a widget’s task share one session', async () => {
  const [app, widgetTask] = await Promise.all([
    getAppServices(ports, STUB_API_URL),
    getAppServices(ports, STUB_API_URL),
  ]);

  await app.account.startSession(buildSession('ana'));

  expect(widgetTask.session.getValue().user.id).toBe('ana');
});
