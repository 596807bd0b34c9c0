import { chooseInitialCamera, isInView } from '../mapCamera';
import { buildEstimate, buildItems, crossings, ROSZKE } from './fixtures';

const MAP_SIZE = { width: 390, height: 420 };
const BELGRADE = { lat: 44.8, lng: 20.47 };
const NEW_YORK = { lat: 40.7, lng: -74 };

function isCrossingInFirstView(crossingId, focus) {
  const camera = chooseInitialCamera(
    focus,
    buildItems({ estimates: [buildEstimate({ crossingId })] }),
    MAP_SIZE
  );
  return isInView(
    crossings.find(crossing => crossing.id === crossingId),
    camera,
    MAP_SIZE
  );
}

it('opens on the only wait, however far it is from the default view', () => {
  const { id } = crossings.find(crossing => crossing.countryB === 'MA');
  expect(isCrossingInFirstView(id, null)).toBe(true);
});

it('includes the nearest wait in the view around the device', () => {
  expect(isCrossingInFirstView(ROSZKE, BELGRADE)).toBe(true);
});

it('ignores a device that is far from every crossing', () => {
  expect(isCrossingInFirstView(ROSZKE, NEW_YORK)).toBe(true);
});
