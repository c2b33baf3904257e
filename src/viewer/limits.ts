/** A command's output, or a file that is unpacked on the device, keeps at most this much of its end. */
export const MOST_BUFFERED_BYTES = 32_000_000;
export const MOST_PICTURE_BYTES = 10_000_000;
/** Android passes copied and shared text through a buffer of 1 MB, at two bytes a character. */
export const MOST_SELECTED_BYTES = 200_000;
export const MOST_MATCHES = 5000;
/** A search's steps overlap by more than a match of this length can take. */
export const MOST_QUERY_CHARACTERS = 300;
