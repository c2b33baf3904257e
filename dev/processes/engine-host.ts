import { startChild, type Child } from "./child";
import type { EngineAddress } from "./engine-client";

export interface EngineHost extends Child {
  readonly address: EngineAddress;
  /** The only folder whose files the engine may use. It is deleted when the host ends. */
  readonly scratch: string;
}

export interface EngineHostOptions {
  /** Of web pages, only those from these origins may call. */
  origins?: string[];
  /** The disk is full for any file that would grow past this. */
  roomBytes?: number;
}

/** Starts the engine on a free loopback port. */
export async function startEngineHost(options: EngineHostOptions = {}): Promise<EngineHost> {
  const { child, ready } = await startChild<EngineAddress>("engine-host", options);
  const { url, token, scratch } = ready;
  return { ...child, address: { url, token, scratch }, scratch };
}
