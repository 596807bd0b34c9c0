// The Android widgets through the real library, down to the view tree that it
// passes to its native module.

import { AppRegistry, NativeModules } from 'react-native';

import { stubApi } from '../../../../../test/support/mobile/stubApi';
import {
  addHoursToNow,
  buildEstimate,
  cacheResponse,
  loadSubscriberServices,
  NOW,
} from '../../../../../test/support/mobile/surfaces';
import { buildDeviceTimeline } from '../../services/widgets';
import { androidWidgets, registerWidgetTask } from '../widgets/androidWidgets';

jest.mock('react-native-android-widget', () => {
  // The library selects its native module when it is imported.
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const { drawWidgetById, getWidgetInfo } = NativeModules.AndroidWidget;
const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation(() => {});

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  drawWidgetById.mockClear();
  stubApi();
  services = await loadSubscriberServices();
});

function runWidgetTask(widgetName, height = 170) {
  registerWidgetTask(async () => services);
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()({
    widgetAction: 'WIDGET_UPDATE',
    widgetName,
    widgetId: 1,
    height,
  });
}

const flattenProps = ({ props, children }) => [
  props,
  ...children.flatMap(flattenProps),
];
const listDrawnProps = () =>
  flattenProps(drawWidgetById.mock.lastCall[0].light);
const listDrawnTexts = () =>
  listDrawnProps().flatMap(props => props.text ?? []);

test('a published timeline is drawn on the placed widget', async () => {
  getWidgetInfo.mockResolvedValue([{ widgetId: 1, height: 170 }]);
  await androidWidgets.publishTimeline(
    'FavouritesWidget',
    buildDeviceTimeline(services, 'FavouritesWidget')
  );
  await jest.advanceTimersByTimeAsync(0);
  expect(listDrawnTexts()).toEqual([
    'Röszke – Horgoš',
    'Serbia → Hungary · 14:20',
    '48 min',
  ]);
});

test('nothing is drawn when no widget is placed', async () => {
  getWidgetInfo.mockResolvedValue([]);
  await androidWidgets.publishTimeline(
    'FavouritesWidget',
    buildDeviceTimeline(services, 'FavouritesWidget')
  );
  await jest.advanceTimersByTimeAsync(0);
  expect(drawWidgetById).not.toHaveBeenCalled();
});

test('a row is a labelled link to its crossing', async () => {
  await runWidgetTask('FavouritesWidget');
  expect(listDrawnProps()).toContainEqual(
    expect.objectContaining({
      clickAction: 'OPEN_URI',
      clickActionData: {
        uri: 'wayover://crossings/hu-rs-roszke?direction=BtoA&vehicle=car',
      },
      accessibilityLabel: expect.stringContaining('48 min'),
    })
  );
});

test('a short widget draws only the rows that fit', async () => {
  const favourites = ['hu-rs-roszke', 'hu-rs-tompa', 'hr-rs-bajakovo'].map(
    crossingId => ({ crossingId })
  );
  cacheResponse(services, 'listFavourites', { favourites });
  await runWidgetTask('FavouritesWidget', 120);
  expect(drawWidgetById.mock.lastCall[0].light.children).toHaveLength(2);
});

test('a periodic update fetches the waits', async () => {
  jest.setSystemTime(addHoursToNow(0.5));
  stubApi({
    'GET /v1/estimates/changes': () => ({
      data: { isFullList: true, estimates: [buildEstimate({ minutes: 12 })] },
    }),
  });
  await runWidgetTask('FavouritesWidget');
  expect(listDrawnTexts()).toContain('12 min');
});

test.each([
  [4, 'No recent data'],
  [72, 'Your plan has ended. Tap to renew.'],
])('an offline update after %d h draws "%s"', async (hours, expectedText) => {
  jest.setSystemTime(addHoursToNow(hours));
  await runWidgetTask('FavouritesWidget');
  expect(listDrawnTexts()).toContain(expectedText);
});

test("the midnight update draws the new day's balance", async () => {
  cacheResponse(services, 'listStays', {
    stays: [{ id: 'stay-1', entryDate: '2027-07-07', exitDate: null }],
  });
  jest.setSystemTime(new Date('2027-07-18T00:00'));
  await runWidgetTask('SchengenWidget');
  expect(listDrawnTexts()).toEqual([
    'Schengen',
    '78',
    'days left',
    'Leave by 4 Oct',
    'A planning aid',
  ]);
});
