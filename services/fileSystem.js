import { Directory, Paths } from 'expo-file-system';

/** `delete` throws for a path that does not exist. */
export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

export function createDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
}

export function listDirectory(directory) {
  return directory.exists ? directory.list() : [];
}

export function deleteCacheDirectories(names) {
  names.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}
