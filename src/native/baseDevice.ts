import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { BaseDevice } from '@/types/device';
import { clock } from './clock';
import { database } from './database';
import { files } from './files';
import { keyValues } from './keyValues';
import { watchLifecycle } from './lifecycle';
import { permissions } from './permissions';
import { systemUi } from './systemUi';
import { vaults } from './vaults';

export const createBaseDevice = (): BaseDevice => ({
  vaults,
  files,
  database,
  keyValues,
  clock,
  permissions,
  systemUi,
  lifecycle: watchLifecycle(),
  newId: randomUUID,
  locale() {
    const [{ languageTag, currencyCode }] = getLocales();
    // Android adds regional preferences, as in `en-GB-u-fw-mon`, which no recogniser knows.
    return { language: languageTag.replace(/-\w-.*/, ''), currency: currencyCode };
  },
});
