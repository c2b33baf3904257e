import { PbfReader, PbfWriter } from "pbf";
import type { TerminalSize } from "~/ssh/transport";

const PROTOCOL_VERSION = 2;
const MAX_SIDE = 2000;
const MAX_PADDING = 16;

/** Either side asks to end the session by sending this state number, which is 2^64 - 1 on the wire. */
export const SHUTDOWN = -1;

/** An instruction tells the peer how to get from one numbered state of the sender to another. */
export interface Instruction<Diff> {
  oldState: number;
  newState: number;
  /** This is the newest of the peer's states that the sender has. */
  acknowledged: number;
  /** The sender will name no state of its own that is older than this. */
  oldestNeeded: number;
  diff: Diff;
}

/** An event with neither member changes nothing, and makes the server reply at once. */
export interface InputEvent {
  keys?: Uint8Array;
  size?: TerminalSize;
}

export interface ScreenDiff {
  /** These escape sequences turn the old screen into the new one. */
  output: string;
  size?: TerminalSize;
}

/** A protocol buffer is written as a list of field numbers and values. */
type Fields = [field: number, value: number | Uint8Array][];

export function encodeFields(fields: Fields): Uint8Array {
  const writer = new PbfWriter();
  for (const [field, value] of fields) {
    if (typeof value === "number") writer.writeVarintField(field, value);
    else writer.writeBytesField(field, value);
  }
  return writer.finish();
}

export class Message {
  private readonly fields: Fields = [];

  constructor(bytes: Uint8Array) {
    new PbfReader(bytes).readFields((field, fields, reader) => {
      if (reader.type === 0) fields.push([field, reader.readVarint(true)]);
      if (reader.type === 2) fields.push([field, reader.readBytes()]);
    }, this.fields);
  }

  number(wanted: number): number {
    const value = this.fields.find(([field]) => field === wanted)?.[1];
    return typeof value === "number" ? value : 0;
  }

  byteStrings(wanted: number): Uint8Array[] {
    return this.fields.flatMap(([field, value]) => (field === wanted && typeof value !== "number" ? [value] : []));
  }

  messages(wanted: number): Message[] {
    return this.byteStrings(wanted).map((bytes) => new Message(bytes));
  }
}

export function encodeInstruction(instruction: Instruction<InputEvent[]>): Uint8Array {
  // The padding makes a datagram's length say less about the keys in it.
  const padding = Uint8Array.from({ length: Math.random() * MAX_PADDING }, () => Math.random() * 256);
  return encodeFields([
    [1, PROTOCOL_VERSION],
    [2, instruction.oldState],
    [3, instruction.newState],
    [4, instruction.acknowledged],
    [5, instruction.oldestNeeded],
    [6, encodeFields(instruction.diff.map((event) => [1, encodeEvent(event)]))],
    [7, padding],
  ]);
}

function encodeEvent({ keys, size }: InputEvent): Uint8Array {
  if (keys) return encodeFields([[2, encodeFields([[4, keys]])]]);
  if (!size) return encodeFields([]);
  const sides: Fields = [
    [5, size.cols],
    [6, size.rows],
  ];
  return encodeFields([[3, encodeFields(sides)]]);
}

/** Gives undefined for an instruction that is malformed, or of another version of the protocol. */
export function decodeInstruction(bytes: Uint8Array): Instruction<ScreenDiff> | undefined {
  try {
    const message = new Message(bytes);
    const diff: ScreenDiff = { output: "" };
    const decoder = new TextDecoder("utf-8", { ignoreBOM: true });
    for (const event of message.messages(6).flatMap((events) => events.messages(1))) {
      for (const text of event.messages(2).flatMap((output) => output.byteStrings(4)))
        diff.output += decoder.decode(text);
      for (const size of event.messages(3)) diff.size = { cols: size.number(5), rows: size.number(6) };
    }
    const sides = diff.size ? [diff.size.cols, diff.size.rows] : [];
    if (message.number(1) !== PROTOCOL_VERSION || sides.some((side) => side < 1 || side > MAX_SIDE)) return undefined;
    return {
      oldState: message.number(2),
      newState: message.number(3),
      acknowledged: message.number(4),
      oldestNeeded: message.number(5),
      diff,
    };
  } catch {
    return undefined;
  }
}
