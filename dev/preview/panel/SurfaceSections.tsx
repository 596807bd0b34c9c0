// The phone's lock screen and home screen. Like the native code, they only pick
// what is due from the data that the app has written ahead.

import {
  formatTimeInZone,
  getAppUrlPath,
  selectWidgetEntry,
  type FollowDisplay,
  type WaitCard,
} from '@wayover/shared';
import { useEffect, useReducer, type ReactElement } from 'react';

import { FavouritesWidgetView } from '../../../packages/mobile/src/components/widgets/FavouritesWidgetView';
import { SchengenWidgetView } from '../../../packages/mobile/src/components/widgets/SchengenWidgetView';
import { ColorSchemeProvider } from '../../../packages/mobile/src/theme';
import type { DevClockState } from '../../stand-ins/app/devClock';
import {
  browserLockScreen,
  readSurface,
  subscribeToSurfaces,
} from '../../stand-ins/browser/surfaces';
import { FollowCardView } from './FollowCardView';
import { PanelSection } from './PanelSection';
import './surfaces.css';
import { usePolledDevRoute } from './useDevApi';

/** Restarts the framed app at the link, as a tap does when the app is closed. */
function openUrlInPhone(url: string): void {
  document.querySelector('iframe')!.src = getAppUrlPath(url);
}

function selectFollowCard(
  display: FollowDisplay | null,
  nowMs: number
): WaitCard | null {
  if (!display || nowMs >= display.endsAtMs) return null;
  return nowMs >= display.staleAtMs
    ? display.content.staleCard
    : display.content.currentCard;
}

function LockScreenSection({ nowMs }: { nowMs: number }): ReactElement {
  const card = selectFollowCard(readSurface('followCard'), nowMs);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return (
    <PanelSection title="Lock screen" hint="One followed crossing">
      <div
        className="wallpaper lock-screen"
        role="group"
        aria-label="Lock screen"
      >
        <time>{formatTimeInZone(nowMs, timeZone)}</time>
        {card ? (
          <>
            <FollowCardView card={card} onOpenUrl={openUrlInPhone} />
            <button
              className="swipe-button"
              onClick={browserLockScreen.removeCard}
            >
              Swipe away
            </button>
          </>
        ) : (
          <p>Open a crossing and tap “Follow on lock screen”.</p>
        )}
      </div>
    </PanelSection>
  );
}

function HomeScreenSection({ nowMs }: { nowMs: number }): ReactElement {
  const favourites = readSurface('FavouritesWidget');
  const schengen = readSurface('SchengenWidget');
  return (
    <PanelSection title="Home screen" hint="Both widgets">
      <div className="wallpaper" role="group" aria-label="Home screen">
        {favourites && (
          <FavouritesWidgetView
            entry={selectWidgetEntry(favourites, nowMs)}
            onOpenUrl={openUrlInPhone}
          />
        )}
        {schengen && (
          <SchengenWidgetView
            entry={selectWidgetEntry(schengen, nowMs)}
            onOpenUrl={openUrlInPhone}
          />
        )}
      </div>
    </PanelSection>
  );
}

export function SurfaceSections(): ReactElement | null {
  const clock = usePolledDevRoute<DevClockState>('/clock');
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => subscribeToSurfaces(rerender), []);

  if (!clock) return null;
  const nowMs = Date.parse(clock.now);
  return (
    <ColorSchemeProvider scheme="light">
      <div className="panel-surfaces">
        <LockScreenSection nowMs={nowMs} />
        <HomeScreenSection nowMs={nowMs} />
      </div>
    </ColorSchemeProvider>
  );
}
