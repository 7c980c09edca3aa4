import CRC32 from 'crc-32';

import { AppError } from '../utils/AppError';
import {
  CENTRAL_HEADER,
  END_RECORD,
  LOCAL_HEADER,
  MAX_UINT16,
  MAX_UINT32,
  METHOD_STORED,
} from './zipFormat';

const ZIP_VERSION = 20;

function encodeUint16(value) {
  return [value & 0xff, (value >>> 8) & 0xff];
}

function encodeUint32(value) {
  return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

function encodeDosTime(date) {
  const time = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  const day = ((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  return [...encodeUint16(time), ...encodeUint16(day)];
}

/** Writes uncompressed entries with ASCII names to `file`, which has `write(bytes)`. */
export function createZipWriter(file) {
  const modificationTime = encodeDosTime(new Date());
  const centralHeaders = [];
  let offset = 0;

  async function writeBytes(bytes) {
    offset += bytes.length;
    if (offset >= MAX_UINT32) throw new AppError('backupTooLarge');
    await file.write(bytes);
  }

  async function addEntry(name, content) {
    if (centralHeaders.length + 1 >= MAX_UINT16) throw new AppError('backupTooLarge');
    const nameBytes = new TextEncoder().encode(name);
    const sharedFields = [
      ...encodeUint16(ZIP_VERSION), // version needed to extract
      ...encodeUint16(0), // flags
      ...encodeUint16(METHOD_STORED),
      ...modificationTime,
      ...encodeUint32(CRC32.buf(content)),
      ...encodeUint32(content.length), // compressed size
      ...encodeUint32(content.length), // uncompressed size
      ...encodeUint16(nameBytes.length),
      ...encodeUint16(0), // extra field length
    ];
    centralHeaders.push(
      Uint8Array.from([
        ...encodeUint32(CENTRAL_HEADER.signature),
        ...encodeUint16(ZIP_VERSION), // version made by
        ...sharedFields,
        ...encodeUint16(0), // comment length
        ...encodeUint16(0), // disk number
        ...encodeUint16(0), // internal attributes
        ...encodeUint32(0), // external attributes
        ...encodeUint32(offset),
        ...nameBytes,
      ]),
    );
    await writeBytes(
      Uint8Array.from([...encodeUint32(LOCAL_HEADER.signature), ...sharedFields, ...nameBytes]),
    );
    await writeBytes(content);
  }

  async function writeCentralDirectory() {
    const directoryOffset = offset;
    for (const header of centralHeaders) await writeBytes(header);
    await writeBytes(
      Uint8Array.from([
        ...encodeUint32(END_RECORD.signature),
        ...encodeUint16(0), // disk number
        ...encodeUint16(0), // disk of the central directory
        ...encodeUint16(centralHeaders.length), // entries on this disk
        ...encodeUint16(centralHeaders.length), // entries in total
        ...encodeUint32(offset - directoryOffset),
        ...encodeUint32(directoryOffset),
        ...encodeUint16(0), // comment length
      ]),
    );
  }

  return { addEntry, writeCentralDirectory };
}
