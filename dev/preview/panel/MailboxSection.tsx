// Shows the latest emails that the server has sent, with their sign-in codes.

import type { ReactElement } from 'react';

import type { MailMessage } from '../../../packages/server/src/ports/mail';
import { PanelSection } from './PanelSection';
import { usePolledDevRoute } from './useDevApi';

const MAX_VISIBLE_MESSAGES = 2;

export function MailboxSection(): ReactElement {
  const mailbox = usePolledDevRoute<{ messages: MailMessage[] }>('/mail');
  const messages =
    mailbox?.messages.slice(-MAX_VISIBLE_MESSAGES).reverse() ?? [];

  return (
    <PanelSection title="Mailbox" hint="No email leaves this computer">
      {messages.length === 0 && (
        <p className="panel-item">
          Sign in with any address and its code appears here.
        </p>
      )}
      {messages.map(({ to, text }) => (
        <p key={text} className="panel-item" title={text}>
          <span>{to}</span>
          <strong>{text.match(/\d{6}/)?.[0]}</strong>
        </p>
      ))}
    </PanelSection>
  );
}
