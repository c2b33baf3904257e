import { fromUint8Array, toUint8Array } from "js-base64";

import type { AppError } from "~/errors/app-error";
import { Emitter } from "~/utils/emitter";
import type { SshTransport } from "../transport";
import { connect } from "./connection";
import { type EngineCall, EngineObject } from "./engine-object";
import { openMoshSocket } from "./mosh-socket";

export type { EngineCall };

/** The engine outlives a JavaScript reload, so a new transport first has it drop all that an earlier one left open. */
export function createNativeTransport(call: EngineCall): SshTransport {
  const panics = new Emitter<AppError>();
  let lastStack: string | undefined;
  function onPanic(error: AppError): void {
    // Every later call on an object that a panic ended fails with the same stack.
    if (error.stack !== lastStack) panics.emit(error);
    lastStack = error.stack;
  }

  // If the engine cannot be reached, each later call says so itself.
  const reset = new EngineObject({ call, onPanic }).call("reset").catch(() => {});
  const engine = new EngineObject({ call: (request) => reset.then(() => call(request)), onPanic });
  return {
    connect: (options, signal) => connect(engine, options, signal),
    openMoshSocket: (key) => openMoshSocket(engine, key),
    onPanic: (listener) => panics.subscribe(listener),
    keys: {
      generate: (options) => engine.call("keys.generate", options),
      inspect: (privateKey, passphrase) => engine.call("keys.inspect", { privateKey, passphrase }),
      sign: async ({ privateKey, passphrase }, algorithm, data) =>
        toUint8Array(await engine.call("keys.sign", { privateKey, passphrase, algorithm, data: fromUint8Array(data) })),
      encrypt: (privateKey, passphrase) => engine.call("keys.encrypt", { privateKey, passphrase }),
      derive: async (passphrase, salt, settings) =>
        toUint8Array(await engine.call("keys.derive", { ...settings, passphrase, salt: fromUint8Array(salt) })),
    },
  };
}
