export const FILE_BYTES = 10_000_000;
/** Of each kind, in one import. */
export const MOST_RECORDS = 50_000;

// Of an OpenSSH config.
export const MOST_LINES = 500_000;
export const MOST_WORDS = 1_000_000;
export const MOST_JUMPS = 10;
/** Characters compared and settings visited, for the whole file. 10,000 ordinary hosts need a small part of it. */
export const MOST_STEPS = 20_000_000;
