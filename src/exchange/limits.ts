export const MOST_FILE_BYTES = 10_000_000;
/** One import may hold this many records of each kind. */
export const MOST_RECORDS = 50_000;

// These limits apply to an OpenSSH config.
export const MOST_LINES = 500_000;
export const MOST_WORDS = 1_000_000;
export const MOST_JUMPS = 10;
/** A step is a character compared or a setting visited. 10,000 ordinary hosts need a small part of these. */
export const MOST_STEPS = 20_000_000;
