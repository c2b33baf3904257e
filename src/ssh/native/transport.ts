import type { SshTransport } from "../transport";
import { connect } from "./connection";
import { type EngineCall, EngineObject } from "./engine-object";
import { createKeyTools } from "./keys";

export type { EngineCall };

/** The engine outlives a JavaScript reload, so a new transport first has it drop all that an earlier one left open. */
export function createNativeTransport(call: EngineCall): SshTransport {
  // If the engine cannot be reached, each later call says so itself.
  const reset = new EngineObject(call).call("reset").catch(() => {});
  const engine = new EngineObject((request) => reset.then(() => call(request)));
  return {
    connect: (options, signal) => connect(engine, options, signal),
    keys: createKeyTools(engine),
  };
}
