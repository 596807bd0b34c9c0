// Restarts the app as a test user, or as a fresh install.

import type { Session } from '@wayover/shared';
import type { ReactElement } from 'react';

import { saveLaunchState, type LaunchState } from '../launchState';
import { PanelSection } from './PanelSection';
import { useDevRequest } from './useDevApi';

const TEST_LOGINS = {
  Driver: { email: 'driver@example.com' },
  Subscriber: { email: 'subscriber@example.com', plan: 'yearly' },
  Moderator: { email: 'moderator@example.com', role: 'moderator' },
};

function restartApp(state: LaunchState): void {
  saveLaunchState(state);
  document.querySelector('iframe')?.contentWindow?.location.replace('/');
}

export function LoginsSection(): ReactElement {
  const { sendRequest, error } = useDevRequest<Session>();

  const signIn = async (login: object): Promise<void> => {
    const session = await sendRequest({
      method: 'post',
      url: '/logins',
      data: login,
    });
    if (session) restartApp({ session, skipOnboarding: true });
  };

  return (
    <PanelSection
      title="Test logins"
      hint="Each one clears the phone’s data"
      error={error}
    >
      <div className="panel-row">
        {Object.entries(TEST_LOGINS).map(([name, login]) => (
          <button key={name} onClick={() => signIn(login)}>
            {name}
          </button>
        ))}
        <button
          className="panel-quiet"
          onClick={() => restartApp({ session: null, skipOnboarding: false })}
        >
          Reinstall
        </button>
      </div>
    </PanelSection>
  );
}
