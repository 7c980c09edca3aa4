import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Calls `handleDirectory(directory, runCommand)` with `bytes` as backup.zip in a temporary directory. */
export function withBackupOnDisk(bytes, handleDirectory) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'listalma-'));
  const runCommand = (command, ...commandArguments) =>
    execFileSync(command, commandArguments, { cwd: directory, encoding: 'utf8' });
  try {
    fs.writeFileSync(path.join(directory, 'backup.zip'), bytes);
    return handleDirectory(directory, runCommand);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

/** Unzips `bytes` into a directory and zips that again with the system's tools, as a desktop does. */
export function zipAgain(bytes, zipOptions) {
  return withBackupOnDisk(bytes, (directory, runCommand) => {
    runCommand('unzip', '-q', 'backup.zip', '-d', 'Mi copia ñ');
    fs.mkdirSync(path.join(directory, '__MACOSX'));
    fs.writeFileSync(path.join(directory, '__MACOSX/._manifest.json'), 'resource fork');
    fs.writeFileSync(path.join(directory, 'Mi copia ñ/photos/.DS_Store'), 'finder data');
    runCommand('zip', '-qr', ...zipOptions, 'again.zip', '__MACOSX', 'Mi copia ñ');
    return fs.readFileSync(path.join(directory, 'again.zip'));
  });
}

/** Returns a copy of the ZIP file `bytes` after `editEntries` has changed its `{ name: bytes }`. */
export function editZip(bytes, editEntries) {
  const entries = unzipSync(bytes);
  editEntries(entries);
  return zipSync(entries);
}

export function editZipJson(bytes, name, editValue) {
  return editZip(bytes, (entries) => {
    const value = JSON.parse(strFromU8(entries[name]));
    editValue(value);
    entries[name] = strToU8(JSON.stringify(value));
  });
}
