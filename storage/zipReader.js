import CRC32 from 'crc-32';
import { Inflate } from 'fflate/browser';

import { AppError } from '../utils/AppError';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  METHOD_DEFLATE,
  METHOD_STORED,
  ZIP64_END_LOCATOR,
  ZIP64_END_RECORD,
} from './zipFormat';

// `file` is `{ size, read(offset, length) }`.

const MAX_DIRECTORY_SIZE = 32_000_000;
const INFLATE_CHUNK_SIZE = 16_384;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_FIELD_ID = 1;

async function readRange(file, offset, length) {
  if (offset < 0 || offset + length > file.size) throw new AppError('backupDamaged');
  const bytes = length === 0 ? new Uint8Array(0) : await file.read(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const getUint32 = (index) => view.getUint32(index, true);
  return {
    bytes,
    getUint16: (index) => view.getUint16(index, true),
    getUint32,
    getUint64: (index) => getUint32(index) + getUint32(index + 4) * 2 ** 32,
  };
}

async function readRecord(file, offset, { signature, size }) {
  const record = await readRange(file, offset, size);
  if (record.getUint32(0) !== signature) throw new AppError('backupDamaged');
  return record;
}

/** The end record is last, apart from a comment of up to 65,535 bytes. */
async function findEndRecordOffset(file) {
  const tailOffset = Math.max(0, file.size - END_RECORD.size - MAX_UINT16);
  const tail = await readRange(file, tailOffset, file.size - tailOffset);
  for (let index = tail.bytes.length - END_RECORD.size; index >= 0; index -= 1) {
    if (tail.getUint32(index) === END_RECORD.signature) return tailOffset + index;
  }
  const startsAsZip =
    file.size >= 4 && (await readRange(file, 0, 4)).getUint32(0) === LOCAL_HEADER.signature;
  throw new AppError(startsAsZip ? 'backupTruncated' : 'backupUnrelated');
}

async function locateDirectory(file) {
  const endOffset = await findEndRecordOffset(file);
  const endRecord = await readRecord(file, endOffset, END_RECORD);
  const directory = { size: endRecord.getUint32(12), offset: endRecord.getUint32(16) };
  if (directory.size !== MAX_UINT32 && directory.offset !== MAX_UINT32) return directory;

  const locator = await readRecord(file, endOffset - ZIP64_END_LOCATOR.size, ZIP64_END_LOCATOR);
  const zip64Record = await readRecord(file, locator.getUint64(8), ZIP64_END_RECORD);
  return { size: zip64Record.getUint64(40), offset: zip64Record.getUint64(48) };
}

/** A field that holds MAX_UINT32 has its real value in the ZIP64 extra field, in a fixed order. */
function applyZip64Fields(entry, directory, extraIndex, extraEndIndex) {
  for (let index = extraIndex; index < extraEndIndex; index += 4 + directory.getUint16(index + 2)) {
    if (directory.getUint16(index) !== ZIP64_EXTRA_FIELD_ID) continue;
    ['size', 'compressedSize', 'headerOffset']
      .filter((fieldName) => entry[fieldName] === MAX_UINT32)
      .forEach((fieldName, fieldIndex) => {
        entry[fieldName] = directory.getUint64(index + 4 + fieldIndex * 8);
      });
  }
}

function parseCentralHeader(directory, index) {
  if (directory.getUint32(index) !== CENTRAL_HEADER.signature) throw new AppError('backupDamaged');
  const nameIndex = index + CENTRAL_HEADER.size;
  const extraIndex = nameIndex + directory.getUint16(index + 28);
  const commentIndex = extraIndex + directory.getUint16(index + 30);
  const entry = {
    isEncrypted: (directory.getUint16(index + 8) & ENCRYPTED_FLAG) !== 0,
    method: directory.getUint16(index + 10),
    crc: directory.getUint32(index + 16),
    compressedSize: directory.getUint32(index + 20),
    size: directory.getUint32(index + 24),
    headerOffset: directory.getUint32(index + 42),
  };
  applyZip64Fields(entry, directory, extraIndex, commentIndex);
  // Some Windows tools write backslashes.
  const name = new TextDecoder()
    .decode(directory.bytes.subarray(nameIndex, extraIndex))
    .replace(/\\/g, '/');
  return { name, entry, nextIndex: commentIndex + directory.getUint16(index + 32) };
}

/** Reads the central directory. Resolves to a Map from name to the entry for `readZipEntry`. */
export async function listZipEntries(file) {
  const { offset, size } = await locateDirectory(file);
  if (size > MAX_DIRECTORY_SIZE) throw new AppError('backupTooLarge');
  const directory = await readRange(file, offset, size);
  const entries = new Map();
  for (let index = 0; index < size;) {
    const { name, entry, nextIndex } = parseCentralHeader(directory, index);
    entries.set(name, entry);
    index = nextIndex;
    await yieldToEventLoop();
  }
  return entries;
}

/** Inflates in chunks, and stops as soon as the output exceeds the declared `size`. */
async function inflateContent(compressedBytes, size) {
  const content = new Uint8Array(size);
  let contentLength = 0;
  const inflater = new Inflate((chunk) => {
    // `set` throws a RangeError for a chunk that does not fit.
    content.set(chunk, contentLength);
    contentLength += chunk.length;
  });
  for (let index = 0; index < compressedBytes.length; index += INFLATE_CHUNK_SIZE) {
    const endIndex = index + INFLATE_CHUNK_SIZE;
    try {
      inflater.push(compressedBytes.subarray(index, endIndex), endIndex >= compressedBytes.length);
    } catch (error) {
      throw new AppError('backupDamaged', {}, error);
    }
    await yieldToEventLoop();
  }
  return content;
}

/** Resolves to the content of `entry` after verifying its CRC-32. */
export async function readZipEntry(file, entry, maxSize) {
  if (entry.isEncrypted || ![METHOD_STORED, METHOD_DEFLATE].includes(entry.method)) {
    throw new AppError('backupUnsupportedZip');
  }
  if (Math.max(entry.size, entry.compressedSize) > maxSize) throw new AppError('backupTooLarge');

  const header = await readRecord(file, entry.headerOffset, LOCAL_HEADER);
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28);
  const { bytes } = await readRange(file, dataOffset, entry.compressedSize);
  const content = entry.method === METHOD_DEFLATE ? await inflateContent(bytes, entry.size) : bytes;
  if (CRC32.buf(content) >>> 0 !== entry.crc) throw new AppError('backupDamaged');
  return content;
}
