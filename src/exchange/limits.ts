/** The files of one import may hold this much together, once unpacked. */
export const MOST_FILE_BYTES = 10_000_000;
/** This counts folders too. */
export const MOST_FILES = 2000;
/** One import may hold this many records of each kind. */
export const MOST_RECORDS = 50_000;

// These limits apply to an OpenSSH config, together with the files that it includes.
export const MOST_LINES = 500_000;
export const MOST_WORDS = 1_000_000;
export const MOST_JUMPS = 10;
/** A step is a setting visited or a few characters compared. 10,000 ordinary hosts need a small part of these. */
export const MOST_STEPS = 20_000_000;
