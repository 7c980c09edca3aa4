import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, PHOTO_LONG_EDGE, THUMBNAIL_LONG_EDGE } from '../constants/limits';
import { getThumbnailPath } from '../utils/photoPaths';
import {
  createDirectory,
  deleteCacheDirectories,
  deleteIfExists,
  listDirectory,
} from './fileSystem';

// plugins/withPhotoBackupExclusion.js names the same directory.
const PHOTO_DIRECTORY_NAME = 'photos';
const STAGING_DIRECTORY_NAME = 'PhotoStaging';
// expo-camera keeps every shot, and expo-image-manipulator every result.
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', STAGING_DIRECTORY_NAME];
const JPEG_END_MARKER = [0xff, 0xd9];

function getPhotoDirectory() {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getFile(filePath) {
  return new File(getPhotoDirectory(), filePath);
}

/** A move is atomic, so the photo directory never holds a partly written file. */
async function moveToPhotoDirectory(sourceFile, filePath) {
  const destinationFile = getFile(filePath);
  createDirectory(destinationFile.parentDirectory);
  await sourceFile.move(destinationFile);
}

/** Renders `source`, resized to `size` if given, and releases the native image after `handleImage`. */
async function withRenderedImage(source, size, handleImage) {
  const context = ImageManipulator.manipulate(source);
  let image;
  try {
    if (size) context.resize(size);
    image = await context.renderAsync();
    return await handleImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Returns the `resize` argument for an upright image, or null if it fits: `resize` upscales. */
function getReducedSize({ width, height }, longEdge) {
  if (Math.max(width, height) <= longEdge) return null;
  return width >= height ? { width: longEdge } : { height: longEdge };
}

async function saveJpeg(uprightImage, longEdge, filePath) {
  const { uri } = await withRenderedImage(
    uprightImage,
    getReducedSize(uprightImage, longEdge),
    (image) => image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
  );
  const encodedFile = new File(uri);
  // On a full disk, Android reports success for a truncated file.
  const lastBytes = (await encodedFile.bytes()).slice(-JPEG_END_MARKER.length);
  if (lastBytes.join() !== JPEG_END_MARKER.join()) {
    throw new Error(`The JPEG for filePath ${filePath} has no end marker.`);
  }
  await moveToPhotoDirectory(encodedFile, filePath);
}

/** Every `filePath` and `photoPath` is relative to the app's private photo directory. */
export const photoFiles = {
  savePhoto(captureUri, photoPath) {
    return withRenderedImage(captureUri, null, async (uprightImage) => {
      await saveJpeg(uprightImage, PHOTO_LONG_EDGE, photoPath);
      await saveJpeg(uprightImage, THUMBNAIL_LONG_EDGE, getThumbnailPath(photoPath));
    });
  },

  getUri: (filePath) => getFile(filePath).uri,

  hasFile: (filePath) => getFile(filePath).exists,

  readFile: (filePath) => getFile(filePath).bytes(),

  async writeFile(filePath, bytes) {
    const stagingFile = new File(Paths.cache, STAGING_DIRECTORY_NAME, 'photo.jpg');
    stagingFile.create({ intermediates: true, overwrite: true });
    stagingFile.write(bytes);
    await moveToPhotoDirectory(stagingFile, filePath);
  },

  async deleteFile(filePath) {
    deleteIfExists(getFile(filePath));
  },

  async listMonths() {
    return listDirectory(getPhotoDirectory())
      .filter((entry) => entry instanceof Directory)
      .map((directory) => directory.name);
  },

  async listFiles(month) {
    return listDirectory(new Directory(getPhotoDirectory(), month)).map((file) => ({
      path: `${month}/${file.name}`,
      size: file.size,
    }));
  },

  /** Keeps the directory itself, which carries the iCloud backup exclusion. */
  async deleteAll() {
    listDirectory(getPhotoDirectory()).forEach((entry) => entry.delete());
  },

  async clearCache() {
    deleteCacheDirectories(CACHE_DIRECTORY_NAMES);
  },
};
