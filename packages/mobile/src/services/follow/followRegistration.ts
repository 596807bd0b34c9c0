// Tells the server what this device follows, so that it pushes the updates.

import { replaceEqualDeep } from '@tanstack/react-query';

import { ApiError } from '../../helpers/apiError';
import { createSerialRunner } from '../../helpers/serialRunner';
import type { AppServices } from '../appServices';
import { stopFollow } from './followCard';
import { followStore, registeredFollowStore } from './followStore';

const runSerially = createSerialRunner();

/** A transient failure leaves the request to the next call. A refusal ends the follow. */
export function syncFollowRegistration(services: AppServices): Promise<void> {
  const { api, isOnline, session, stores } = services;
  const registeredStore = stores.getStore(registeredFollowStore);

  return runSerially(async () => {
    const registered = registeredStore.getValue();
    const body = stores.getStore(followStore).getValue()?.registration ?? null;
    const isRegistered = replaceEqualDeep(registered, body) === registered;
    if (isRegistered || !session.getValue().token || !isOnline.getValue())
      return;

    await registeredStore.update(() => 'unknown');
    try {
      await (body
        ? api.call('saveFollow', { body })
        : api.call('deleteFollow', {}));
      await registeredStore.update(() => body);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (body && !error.isTransient) await stopFollow(services);
    }
  });
}
