import type { AppError } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { ForwardRequest, ForwardStatus } from "~/ssh/forward";
import type { Sftp, SftpOptions } from "~/ssh/sftp";
import type { AuthAnswer, Challenge, ExecResult, HostKey } from "~/ssh/transport";

import type { FakeCommand } from "./transport-command";
import type { FakeConnection } from "./transport-connection";
import type { FakeShell } from "./transport-shell";

/** One stage of signing in, passed by any one of the ways that it names. */
export interface SignInStage {
  /** A `publicKey` from `transport.keys.generate`. */
  publicKey?: string;
  password?: string;
  /** Keyboard-interactive: each round's challenge and its right responses. */
  rounds?: { challenge: Challenge; responses: string[] }[];
}

export interface ServerScript {
  hostKey: HostKey;
  /** Every stage must be passed, in order. With none, the server lets anybody in. */
  signIn: SignInStage[];
  /** The server hangs up at this many refusals. */
  maxAuthTries: number;
  banner?: string;
  /** After its banner, the server says nothing until this resolves. */
  approval?: Promise<void>;
  /** Connecting fails with this at once. */
  connectError?: ErrorCode;
  /** Connecting needs `legacyAlgorithms`. */
  legacyOnly?: boolean;
  /** Nothing gets through: connecting times out, and calls on open connections wait until this is false again. */
  silent?: boolean;
  /** Past this many shells, commands and SFTP clients on one connection, the next is `noChannel`. */
  maxSessions?: number;
  /** The device has this address in the network through which it reaches the server. */
  deviceAddress?: string;
  refuseShell?: boolean;
  refuseTerminal?: boolean;
  onShell?: (shell: FakeShell) => void;
  /** Plays a command step by step, in place of `exec`. */
  onCommand?: (command: FakeCommand) => void;
  /** Gives a command's whole result, once its input has ended. */
  exec?: (command: string, stdin: string) => Partial<ExecResult> | Promise<Partial<ExecResult>>;
  sftp?: (options: SftpOptions, ended: Promise<AppError>) => Sftp | Promise<Sftp>;
}

/** A scripted server, with a record of what it has seen. Its script can be changed at any time. */
export class FakeServer {
  readonly script: ServerScript;
  /** The connections that are still open. */
  readonly connections = new Set<FakeConnection>();
  /** The forwards that are listening. Call `report` to play traffic, and replace `onRebind` to watch for it. */
  readonly forwards = new Set<{ request: ForwardRequest; report: (status: ForwardStatus) => void; onRebind(): void }>();
  /** Accepting the host key starts with a `none` attempt, as it does on the wire. */
  readonly authAttempts: (AuthAnswer | { kind: "none" })[] = [];
  readonly shells: FakeShell[] = [];
  readonly commands: { command: string; stdin: string }[] = [];
  readonly busyPorts = new Set<number>();

  constructor(script: Partial<ServerScript>) {
    const hostKey = { algo: "ssh-ed25519", fingerprint: `SHA256:${"A".repeat(43)}` };
    this.script = new Proxy<ServerScript>(
      { hostKey, signIn: [], maxAuthTries: 6, ...script },
      {
        set: (target, name, value) => {
          Reflect.set(target, name, value);
          if (name === "silent") for (const connection of this.connections) connection.deliverReplies();
          return true;
        },
      },
    );
  }

  /** The shell opened last. */
  get shell(): FakeShell {
    const shell = this.shells.at(-1);
    if (!shell) throw new Error("No shell has been opened");
    return shell;
  }

  dropLinks(): void {
    for (const connection of this.connections) connection.end("connectionLost");
  }
}
