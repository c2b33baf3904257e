import { fromUint8Array, toUint8Array } from "js-base64";

import type { MoshSocket } from "../mosh-socket";
import type { EngineObject } from "./engine-object";

export async function openMoshSocket(engine: EngineObject, key: Uint8Array): Promise<MoshSocket> {
  const socket = engine.at(await engine.call("mosh.open", { key: fromUint8Array(key) }));
  return {
    dial: (host, port) => socket.call("mosh.dial", { host, port }),
    send: (instructions) =>
      socket.call("mosh.send", { instructions: instructions.map((each) => fromUint8Array(each)) }),
    async receive() {
      const messages = (await socket.read()) ?? [];
      return messages.flatMap((each) => (each ? [{ ...each, instruction: toUint8Array(each.instruction) }] : []));
    },
    close: () => socket.close(),
  };
}
