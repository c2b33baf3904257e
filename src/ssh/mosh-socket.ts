/** The engine's share of Mosh carries instructions over encrypted UDP. They may be lost, or arrive out of order. */
export interface MoshSocket {
  /** Takes a new source port, on the network that is now in use. It has to come before the first `send`. */
  dial(host: string, port: number): Promise<void>;
  /** Rejects with `unreachable` if the system would not send them, as after a change of network. */
  send(instructions: Uint8Array[]): Promise<void>;
  /** Gives an empty list after four seconds of silence, so that the caller runs even while its timers do not. */
  receive(): Promise<MoshMessage[]>;
  close(): Promise<void>;
}

export interface MoshMessage {
  instruction: Uint8Array;
  /** This is set if the server had just heard from the client when it sent the instruction. */
  roundTripMs?: number;
}
