import WebSocket from "ws";
import { createNativeTransport } from "~/ssh/native/transport";
import { connectEngine, engineUrl } from "../../dev/processes/engine-client";
import { type EngineHostOptions, startEngineHost } from "../../dev/processes/engine-host";

export type Engine = Awaited<ReturnType<typeof startEngine>>;

interface EngineStats {
  goroutines: number;
  descriptors: number;
  /** In use after collecting garbage. */
  heapBytes: number;
  /** The most that Go has ever taken from the system. */
  peakBytes: number;
}

/** Starts the real engine, behind the same transport that the app uses. */
export async function startEngine(options?: EngineHostOptions) {
  const host = await startEngineHost(options);
  const openClient = () => connectEngine(host.address, WebSocket);
  const client = openClient();
  const { call } = client;
  return {
    ...host,
    call,
    client,
    /** Opens another engine with the same scratch folder, as a new launch of the app does. */
    openClient,
    transport: createNativeTransport(call),
    stats: async (): Promise<EngineStats> => (await fetch(engineUrl(host.address, "stats"))).json(),
  };
}
