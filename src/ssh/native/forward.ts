import type { Forward, ForwardRequest, ForwardStatus } from "../forward";
import type { EngineObject } from "./engine-object";

export async function openForward(
  connection: EngineObject,
  request: ForwardRequest,
  onStatus: (status: ForwardStatus) => void,
): Promise<Forward> {
  const forward = await connection.open("forward.open", request);
  let closed = false;

  async function report(): Promise<void> {
    for (;;) {
      // It fails only once the forward is over, which its owner learns from the connection.
      const status = await forward.call<ForwardStatus>("forward.status").catch(() => undefined);
      if (!status || closed) return;
      onStatus(status);
    }
  }
  void report();

  return {
    rebind: () => forward.call("forward.rebind"),
    close() {
      closed = true;
      return forward.close();
    },
  };
}
