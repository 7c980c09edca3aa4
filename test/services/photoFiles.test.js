import { Directory, File, Paths } from 'expo-file-system';

import { photoFiles } from '../../services/photoFiles';
import { nativeModules } from '../support/nativeModules';

const PHOTO_PATH = '2027-01/Run000000001-Photo0000001.jpg';
const THUMBNAIL_PATH = '2027-01/Run000000001-Photo0000001-thumbnail.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 7, 0xff, 0xd9);

function createCacheFile(directoryName, name, bytes) {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

/** Mocks the native manipulator for a capture of `captureSize`. Returns what it was asked to do. */
function mockManipulator(captureSize, encodedBytes = JPEG_BYTES) {
  const log = { resizes: [], saveOptions: [], openObjectCount: 0 };

  function createSharedObject(members) {
    log.openObjectCount += 1;
    return { ...members, release: () => (log.openObjectCount -= 1) };
  }

  async function saveAsync(options) {
    log.saveOptions.push(options);
    return {
      uri: createCacheFile('ImageManipulator', `${log.saveOptions.length}.jpg`, encodedBytes).uri,
    };
  }

  nativeModules.ExpoImageManipulator.manipulate.mockImplementation(() =>
    createSharedObject({
      resize: (size) => log.resizes.push(size),
      renderAsync: async () => createSharedObject({ ...captureSize, saveAsync }),
    }),
  );
  return log;
}

const savePhoto = () => photoFiles.savePhoto('file:///mock/cache/Camera/shot.jpg', PHOTO_PATH);

beforeEach(() => photoFiles.deleteAll());

test.each([
  [{ width: 3024, height: 4032 }, [{ height: 1600 }, { height: 320 }]],
  [{ width: 4032, height: 3024 }, [{ width: 1600 }, { width: 320 }]],
  [{ width: 1200, height: 1600 }, [{ height: 320 }]],
])('resizes only the long edge of %j, and never upscales', async (captureSize, expectedResizes) => {
  const log = mockManipulator(captureSize);

  await savePhoto();

  expect(log.resizes).toEqual(expectedResizes);
});

test('encodes JPEG at quality 0.7', async () => {
  const log = mockManipulator({ width: 3024, height: 4032 });

  await savePhoto();

  expect(log.saveOptions).toEqual(Array(2).fill({ format: 'jpeg', compress: 0.7 }));
});

test('stores the photo and its thumbnail in the private document directory', async () => {
  mockManipulator({ width: 3024, height: 4032 });

  await savePhoto();

  expect(photoFiles.getUri(PHOTO_PATH)).toBe(`${Paths.document.uri}photos/${PHOTO_PATH}`);
  expect(await photoFiles.listFiles('2027-01')).toEqual([
    { path: PHOTO_PATH, size: 5 },
    { path: THUMBNAIL_PATH, size: 5 },
  ]);
});

test('rejects a truncated JPEG and stores nothing', async () => {
  mockManipulator({ width: 3024, height: 4032 }, JPEG_BYTES.subarray(0, 3));

  await expect(savePhoto()).rejects.toThrow('end marker');
  expect(photoFiles.hasFile(PHOTO_PATH)).toBe(false);
});

test('releases every native object after a failure', async () => {
  const log = mockManipulator({ width: 3024, height: 4032 }, new Uint8Array(0));

  await savePhoto().catch(() => {});

  expect(log.saveOptions).toHaveLength(1);
  expect(log.openObjectCount).toBe(0);
});

test('reads back the bytes that it wrote', async () => {
  await photoFiles.writeFile(PHOTO_PATH, JPEG_BYTES);

  expect(await photoFiles.readFile(PHOTO_PATH)).toEqual(JPEG_BYTES);
});

test('lists the month directories', async () => {
  await photoFiles.writeFile(PHOTO_PATH, JPEG_BYTES);

  expect(await photoFiles.listMonths()).toEqual(['2027-01']);
});

test('deleting a file twice is not an error', async () => {
  await photoFiles.writeFile(PHOTO_PATH, JPEG_BYTES);

  await photoFiles.deleteFile(PHOTO_PATH);
  await photoFiles.deleteFile(PHOTO_PATH);

  expect(photoFiles.hasFile(PHOTO_PATH)).toBe(false);
});

test('deleteAll empties the photo directory and keeps it', async () => {
  await photoFiles.writeFile(PHOTO_PATH, JPEG_BYTES);

  await photoFiles.deleteAll();

  expect(new Directory(Paths.document, 'photos').list()).toEqual([]);
});

test.each(['Camera', 'ImageManipulator'])(
  'clearCache deletes the copies in %s',
  async (directoryName) => {
    const file = createCacheFile(directoryName, 'copy.jpg', JPEG_BYTES);

    await photoFiles.clearCache();

    expect(file.exists).toBe(false);
  },
);
