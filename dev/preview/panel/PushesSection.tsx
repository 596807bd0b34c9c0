// Shows the latest pushes that the server has sent, and sets the phone's permission.

import type { PushMessage } from '@wayover/shared';
import { useReducer, type ReactElement } from 'react';

import {
  areNotificationsAllowed,
  NOTIFICATION_PERMISSION_KEY,
} from '../../stand-ins/browser/notifications';
import { PanelSection } from './PanelSection';
import { usePolledDevRoute } from './useDevApi';

const MAX_VISIBLE_PUSHES = 2;

export function PushesSection(): ReactElement {
  const relay = usePolledDevRoute<{
    pushes: (PushMessage & { deviceToken: string })[];
  }>('/pushes');
  const pushes = relay?.pushes.slice(-MAX_VISIBLE_PUSHES).reverse() ?? [];
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  return (
    <PanelSection title="Pushes" hint="Relayed without a push service">
      <select
        aria-label="Notification permission"
        value={areNotificationsAllowed() ? 'granted' : 'denied'}
        onChange={({ target }) => {
          localStorage.setItem(NOTIFICATION_PERMISSION_KEY, target.value);
          rerender();
        }}
      >
        <option value="granted">Notifications allowed</option>
        <option value="denied">Permission denied</option>
      </select>
      {pushes.length === 0 && (
        <p className="panel-item">
          Turn an alert on, then report a wait above its threshold.
        </p>
      )}
      {pushes.map(({ id, deviceToken, title, body }) => (
        <p key={id + deviceToken} className="panel-item" title={title}>
          {body}
        </p>
      ))}
    </PanelSection>
  );
}
