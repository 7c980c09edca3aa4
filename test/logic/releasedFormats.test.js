// The files under fixtures/version-1 stand for users' data. Never regenerate them: a new format
// gets a migration and a fixture directory of its own.
import fs from 'node:fs';
import path from 'node:path';

import { createDevice } from '../fakes/createDevice';
import expectedData from '../fixtures/version-1/expected.json';
import storedData from '../fixtures/version-1/storage.json';
import { launchSession, readUserData } from '../support/session';

function toMap(object, convertValue) {
  return new Map(Object.entries(object).map(([key, value]) => [key, convertValue(value)]));
}

test('opens stored data of schema version 1 whole', async () => {
  const device = createDevice({
    values: toMap(storedData.values, JSON.stringify),
    photos: toMap(storedData.photos, (hex) => Buffer.from(hex, 'hex')),
  });

  expect(await readUserData(await launchSession(device))).toEqual(expectedData);
});

test('restores a backup of format version 1 whole', async () => {
  const session = await launchSession();

  await session.restoreBytes(
    fs.readFileSync(path.join(__dirname, '../fixtures/version-1/backup.zip')),
  );

  expect(await readUserData(session)).toEqual(expectedData);
});
