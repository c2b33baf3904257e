import { encode, fromUint8Array } from "js-base64";

import type { ShellOptions, SshShell, TerminalSize } from "../transport";
import type { EngineObject } from "./engine-object";

export async function openShell(connection: EngineObject, options: ShellOptions): Promise<SshShell> {
  const shell = await connection.open("shell.open", options);
  const write = batched((chunks: string[]) => shell.call("shell.write", { chunks }));
  return {
    read: () => shell.call("shell.read"),
    write: (input) => write(typeof input === "string" ? encode(input) : fromUint8Array(input)),
    resize: batched((sizes: TerminalSize[]) => shell.call("shell.resize", sizes.at(-1))),
    close: () => shell.close(),
  };
}

/** The engine runs calls in any order, so one is in flight at a time and the next carries all that queued meanwhile. */
function batched<Item>(send: (items: Item[]) => Promise<void>): (item: Item) => Promise<void> {
  const queued: Item[] = [];
  const flush = (): Promise<void> => send(queued.splice(0));
  let latest = Promise.resolve();
  return (item) => {
    if (queued.push(item) === 1) latest = latest.then(flush, flush);
    return latest;
  };
}
