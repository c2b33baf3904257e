import { fromUint8Array, toUint8Array } from "js-base64";

import type { KeyTools } from "../keys";
import type { EngineObject } from "./engine-object";

export function createKeyTools(engine: EngineObject): KeyTools {
  return {
    generate: (options) => engine.call("keys.generate", options),
    inspect: (privateKey, passphrase) => engine.call("keys.inspect", { privateKey, passphrase }),
    derive: async (passphrase, salt) =>
      toUint8Array(await engine.call<string>("keys.derive", { passphrase, salt: fromUint8Array(salt) })),
  };
}
