import { customAlphabet } from 'nanoid/non-secure';

export const ID_LENGTH = 12;
export const ID_PATTERN = `[A-Za-z0-9]{${ID_LENGTH}}`;

// Identifiers must be unique, not secret, and Hermes has no `crypto`.
export const createId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  ID_LENGTH,
);
