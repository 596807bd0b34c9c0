// Builds ports from the settings, importing the modules that they name. A
// module's default export takes the environment and returns the port.

import { pathToFileURL } from 'node:url';

import { createDiskPhotoStore } from '../adapters/diskPhotoStore';
import { createHttpFeedClient } from '../adapters/httpFeedClient';
import { systemClock } from '../adapters/systemClock';
import type { ServerPorts } from '../ports';
import type { PhotoStore } from '../ports/photoStore';
import type { BaseSettings, Environment } from './settings';
import { SetupError } from './setupError';

/** Resolves with undefined when `settingName` is not set. */
export async function loadPortModule<Port>(
  environment: Environment,
  settingName: string,
  methodNames: (keyof Port & string)[]
): Promise<Port | undefined> {
  const modulePath = environment[settingName];
  if (!modulePath) return undefined;

  try {
    const { default: createPort } = await import(
      pathToFileURL(modulePath).href
    );
    if (typeof createPort !== 'function')
      throw new Error('its default export is not a function');

    const port = await createPort(environment);
    const missingMethod = methodNames.find(
      name => typeof port?.[name] !== 'function'
    );
    if (missingMethod) throw new Error(`the port lacks ${missingMethod}()`);
    return port;
  } catch (error) {
    throw new SetupError(
      `${settingName}=${modulePath} could not be loaded: ${(error as Error).message}`
    );
  }
}

/** The ports that both the server and the operator commands need. */
export async function loadBasePorts(
  settings: BaseSettings,
  environment: Environment
): Promise<ServerPorts> {
  const photoStore = await loadPortModule<PhotoStore>(
    environment,
    'PHOTO_STORE_MODULE',
    ['writePhoto', 'readPhoto', 'deletePhoto']
  );
  return {
    clock: systemClock,
    feedClient: createHttpFeedClient(),
    photoStore: photoStore ?? createDiskPhotoStore(settings.PHOTO_DIRECTORY),
  };
}
