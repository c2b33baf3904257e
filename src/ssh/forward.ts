import type { ForwardErrorCode } from "~/errors/codes";

/** Every kind listens on 127.0.0.1: `remote` on the server's, the others on the device's. */
export type ForwardRequest =
  | {
      type: "local" | "remote";
      bindPort: number;
      destHost: string;
      destPort: number;
      /** If the server refuses the port, connects to it once, so that it notices a dead link that still holds it. */
      reclaim?: boolean;
    }
  /** SOCKS5, with names resolved by the server. */
  | { type: "dynamic"; bindPort: number };

export interface Forward {
  /** Listens afresh on the device's port, if it has one, and keeps its connections. After a failure, `close()`. */
  rebind(): Promise<void>;
  /** Stops listening and ends its connections. A port on the device is free once this resolves. */
  close(): Promise<void>;
}

export interface ForwardStatus {
  connections: number;
  /** Bytes from the device to the server. */
  bytesSent: number;
  bytesReceived: number;
  /** This says why the latest connection could not be passed on, or was reset. The next one that opens clears it. */
  lastError?: ForwardErrorCode;
}
