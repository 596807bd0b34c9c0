// A MAIL_MODULE that sends through the SMTP server at SMTP_URL, from MAIL_FROM.

import { createTransport } from 'nodemailer';

import type { Environment } from '../packages/server/src/config/settings';
import type { Mail } from '../packages/server/src/ports/mail';

/** Below the app's 15 s request timeout, so that the driver sees the refusal. */
const SMTP_TIMEOUT_MS = 10_000;

export default function createSmtpMail({
  SMTP_URL,
  MAIL_FROM,
}: Environment): Mail {
  if (!SMTP_URL) throw new Error('SMTP_URL is not set');
  if (!MAIL_FROM) throw new Error('MAIL_FROM is not set');

  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMessage({ to, subject, text }) {
      // An address object, unlike a string, is never parsed as a list.
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
