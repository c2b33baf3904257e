import { startChild, type Child } from "./child";
import type { EngineAddress } from "./engine-client";

export interface EngineHost extends Child {
  readonly address: EngineAddress;
  /** The only folder whose files the engine may use. It is deleted when the host ends. */
  readonly scratch: string;
}

/** Starts the engine on a free loopback port. Of web pages, only those from `origins` may call it. */
export async function startEngineHost({ origins = [] }: { origins?: string[] } = {}): Promise<EngineHost> {
  const { child, ready } = await startChild<EngineAddress>("engine-host", { origins });
  const { url, token, scratch } = ready;
  return { ...child, address: { url, token, scratch }, scratch };
}
