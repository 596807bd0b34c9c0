// Runs the built server as `npm start` does, with a local SMTP server for its mail.

import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { createApiClient } from './apiClient';

export const SERVER_BUNDLE_PATH = 'packages/server/dist/server.js';

export async function startSmtpServer() {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      messages.push({
        to: session.envelope.rcptTo[0].address,
        source: await text(stream),
      });
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    findLatestCode: email =>
      messages
        .findLast(message => message.to === email)
        .source.match(/code is (\d{6})/)[1],
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}

export function buildProductionEnvironment(
  databaseUrl: string,
  smtpUrl: string
) {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TOKEN_SECRET: 'a-test-secret-of-more-than-32-characters',
    CONTACT_EMAIL: 'support@example.com',
    MAIL_MODULE: 'deploy/dist/smtpMail.js',
    MAIL_FROM: 'Wayover <codes@example.com>',
    SMTP_URL: smtpUrl,
    PHOTO_DIRECTORY: path.join(tmpdir(), `wayover-photos-${randomUUID()}`),
    REFRESH_FEEDS: 'false',
  };
}

export async function startProductionServer(environment) {
  const child = spawn(process.execPath, [SERVER_BUNDLE_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const logLines = [];

  const port = await new Promise((resolve, reject) => {
    closed.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode}`))
    );
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === 'listening') resolve(entry.port);
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logLines,
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}

export async function signInByEmail(serverUrl: string, smtp, email: string) {
  const guest = createApiClient(serverUrl);
  await guest.post('/v1/auth/codes').send({ email }).expect(202);
  const code = smtp.findLatestCode(email);
  const { body } = await guest
    .post('/v1/auth/tokens')
    .send({ email, code })
    .expect(200);
  return { ...body, code, api: createApiClient(serverUrl, body.token) };
}
