import { customAlphabet } from 'nanoid/non-secure';

/** Creates a record id that is also a safe file name. It is unique, not secret. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
