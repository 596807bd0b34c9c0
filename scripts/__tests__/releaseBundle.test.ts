// The rules that a phone release build enforces.

import path from 'node:path';

import { transformFileAsync } from '@babel/core';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { assertReleaseSettings } from '../../packages/mobile/buildSettings.cjs';
import { MOBILE_DIRECTORY, REPOSITORY_ROOT } from '../reactNativeCli';
import { findUnshippedSources } from '../unshippedSources';

afterEach(() => vi.unstubAllEnvs());

describe('WAYOVER_API_URL', () => {
  test.each(['https://api.example.com', 'https://example.com:8443/api/'])(
    'accepts %s',
    url => {
      expect(() =>
        assertReleaseSettings({ WAYOVER_API_URL: url })
      ).not.toThrow();
    }
  );

  test.each([
    undefined,
    '',
    'http://api.example.com',
    'api.example.com',
    'https://',
    'https://api.example.com ',
    'https://example.com?a=1',
  ])('refuses %j', url => {
    expect(() => assertReleaseSettings({ WAYOVER_API_URL: url })).toThrow(
      'WAYOVER_API_URL'
    );
  });

  test("fails Babel's production transform when it is not HTTPS", async () => {
    vi.stubEnv('WAYOVER_API_URL', 'http://api.example.com');
    await expect(
      transformFileAsync(path.join(MOBILE_DIRECTORY, 'index.js'), {
        cwd: MOBILE_DIRECTORY,
        envName: 'production',
      })
    ).rejects.toThrow('to be an HTTPS URL');
  });
});

describe('findUnshippedSources', () => {
  test.each([
    'dev/stand-ins/app/localBilling.ts',
    'test/support/journey.ts',
    'packages/mobile/src/__tests__/ports.ts',
    'packages/server/src/app.ts',
  ])('reports %s', source => {
    expect(findUnshippedSources([path.join(REPOSITORY_ROOT, source)])).toEqual([
      source,
    ]);
  });

  test.each([
    'packages/mobile/src/device/index.ts',
    'packages/shared/src/index.ts',
    'node_modules/library/dev/index.js',
  ])('accepts %s', source => {
    expect(findUnshippedSources([path.join(REPOSITORY_ROOT, source)])).toEqual(
      []
    );
  });
});
