import type { ServerShell } from "./server-shell";

/** This says why the text before a source's `start` can no longer be read. */
export type Gap = "rotated" | "truncated" | "restarted" | "dropped";

/** This says how a source's text came to its end, where that is worth telling. */
export type Ending = { kind: "exited"; exitCode: number | null } | { kind: "damaged" };

/**
 * A source is text that can be read anywhere from `start` to `end`. Both only ever rise, so an offset never comes to mean
 * other text: a file that replaces a rotated one starts beyond the old one's end.
 */
export interface Source {
  readonly start: number;
  readonly end: number;
  readonly gap?: Gap;
  readonly ending?: Ending;
  /** A follower calls `refresh` at this interval. It is undefined if the text cannot grow. */
  readonly refreshMs?: number;

  /** Brings `start` and `end` up to date. */
  refresh?(signal: AbortSignal): Promise<void>;
  /** Gives exactly these bytes, or rejects with `sourceChanged` if they are gone. */
  read(from: number, to: number, signal: AbortSignal): Promise<Uint8Array>;
  /** Resolves with undefined where the server's commands cannot reach the text. */
  onServer?(): Promise<ServerText | undefined>;
  close?(): void;
}

export interface ServerText {
  shell: ServerShell;
  /** Printing costs as much for a short range as for all that comes before it, as in a compressed file. */
  isSequential: boolean;
  /** Gives a pipeline that prints the text from `offset`, which is at or before `from`, up to `to`. */
  print(from: number, to: number): { pipeline: string; offset: number };
}

/**
 * This stage of a pipeline passes its input on, and prints a line that starts with `N bytes` to descriptor 3. Its shell keeps
 * the pipe open until then, so that line comes before anything that later stages print at the end of their input.
 */
export const COUNT_BYTES = "{ dd bs=65536 2>&3; true; }";
