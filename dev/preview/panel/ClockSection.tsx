// Holds, advances and releases the clock that the server and the app share.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wayover/shared';
import { useState, type FormEvent, type ReactElement } from 'react';

import type { DevClockState } from '../../stand-ins/app/devClock';
import { formatLocalDateTime } from '../../stand-ins/browser/zonedTime';
import { PanelSection } from './PanelSection';
import { useDevRequest, usePolledDevRoute } from './useDevApi';

const STEPS = {
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+4 h': 4 * HOUR_MS,
  '+1 day': DAY_MS,
};
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

export function ClockSection(): ReactElement | null {
  const clock = usePolledDevRoute<DevClockState>('/clock');
  const { sendRequest, error } = useDevRequest<DevClockState>();
  const [draft, setDraft] = useState<string | null>(null);
  if (!clock) return null;

  const inputValue =
    draft ?? formatLocalDateTime(new Date(clock.now), timeZone);

  const setClock = async (now: Date | null): Promise<void> => {
    await sendRequest({ method: 'put', url: '/clock', data: { now } });
    setDraft(null);
  };

  const advanceClock = async (durationMs: number): Promise<void> => {
    // `clock` may predate the previous click by up to one poll interval.
    const latest = await sendRequest({ url: '/clock' });
    if (latest) await setClock(new Date(Date.parse(latest.now) + durationMs));
  };

  const handleSubmit = (event: FormEvent): void => {
    event.preventDefault();
    setClock(new Date(inputValue));
  };

  return (
    <PanelSection
      title="Clock"
      hint={
        clock.isHeld
          ? 'Held, on the server and the phone'
          : 'Running in real time'
      }
      error={error}
    >
      <form className="panel-row" onSubmit={handleSubmit}>
        <input
          required
          type="datetime-local"
          aria-label="Date and time"
          value={inputValue}
          onChange={event => setDraft(event.target.value)}
        />
        <button>Hold</button>
        <button
          type="button"
          disabled={!clock.isHeld}
          onClick={() => setClock(null)}
        >
          Release
        </button>
      </form>
      <div className="panel-row">
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <button
            key={label}
            className="panel-quiet"
            onClick={() => advanceClock(durationMs)}
          >
            {label}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
