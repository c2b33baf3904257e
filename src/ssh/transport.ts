import type { AppError } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { Forward, ForwardRequest, ForwardStatus } from "./forward";
import type { KeyTools } from "./keys";
import type { MoshSocket } from "./mosh-socket";
import type { Sftp, SftpOptions } from "./sftp";

/**
 * Everything Whelk asks of SSH. It moves bytes and does cryptography; every decision is the caller's.
 * A `close` never rejects. Every other method rejects with an `AppError`, and none outlives its connection.
 */
export interface SshTransport {
  /** Resolves once the server has shown its host key. Nothing about the user has been sent by then. */
  connect(options: ConnectOptions, signal?: AbortSignal): Promise<SshConnection>;
  /** Takes the key that mosh-server printed. A key must be used only once, since each socket counts its nonces from 0. */
  openMoshSocket(key: Uint8Array): Promise<MoshSocket>;
  readonly keys: KeyTools;
  /** Fires with an `internal` error whose stack is the engine's. Returns the function that unsubscribes. */
  onPanic(listener: (error: AppError) => void): () => void;
}

export interface ConnectOptions {
  host: string;
  port: number;
  username: string;
  /**
   * Bounds each wait for the server while connecting and signing in. Time between calls is not counted.
   * Keyboard-interactive gets four times as long, since a server may be waiting for a push approval.
   */
  timeoutMs: number;
  /** 0 turns keep-alives off. Each one is a `probe(timeoutMs)`. */
  keepAliveSec: number;
  /** The server is asked for these types of key first. It is asked for a certificate only if its type is among them. */
  preferredHostKeyTypes?: string[];
  /** Also offer SHA-1 and CBC. */
  legacyAlgorithms?: boolean;
  /** A signed-in connection to dial through. It stays the caller's to close, and its end loses this connection. */
  via?: SshConnection;
}

export interface SshConnection {
  readonly hostKey: HostKey;
  /** Resolves, and never rejects, with the reason that the connection ended: `closed` after `close()`. */
  readonly ended: Promise<AppError>;
  /** It is true from an unanswered probe until the server sends any byte. Silence alone never ends a connection. */
  readonly stalled: boolean;
  /** Returns the function that unsubscribes. */
  onStallChange(listener: (stalled: boolean) => void): () => void;

  /** Accepts `hostKey` and starts signing in. To refuse the key, `close()`. */
  verifyHostKey(onBanner?: BannerListener): Promise<AuthStep>;
  /** Answers the previous step. A key that cannot be opened rejects, and leaves the step open to another answer. */
  authenticate(answer: AuthAnswer): Promise<AuthStep>;

  /** Offers `agent` to the shells and commands that start from now on. Any of them can use it while the connection lasts. */
  forwardAgent(agent: Agent): Promise<void>;
  openShell(options: ShellOptions): Promise<SshShell>;
  /** Starts a command with no terminal. Aborting `signal` closes it, and `read` then rejects with `cancelled`. */
  run(command: string | Launch, signal?: AbortSignal): Promise<SshCommand>;
  /** Runs a command to its end. Each output is cut at 64 KiB. */
  exec(command: string | Launch, stdin?: string, signal?: AbortSignal): Promise<ExecResult>;
  openSftp(options?: SftpOptions): Promise<Sftp>;
  /** Resolves once listening. `onStatus` fires on change, at most twice a second. */
  forward(request: ForwardRequest, onStatus: (status: ForwardStatus) => void): Promise<Forward>;

  /** Measures one round trip in milliseconds. Rejects with `stalled` if the server sends nothing at all for `timeoutMs`. */
  probe(timeoutMs: number): Promise<number>;
  /**
   * Says whether somebody may be waiting for an echo. While that is so, copies and tunnels keep the link's queue short,
   * at the cost of up to a tenth of their speed. It does nothing unless the connection is signed in.
   */
  setInteractive(interactive: boolean): void;
  details(): Promise<ConnectionDetails>;
  /** Ends everything opened on the connection. It never waits for the server, and may be repeated. */
  close(): Promise<void>;
}

export interface HostKey {
  /** The key's type, such as `ssh-ed25519`. */
  algo: string;
  /** `SHA256:…`, as `ssh-keygen -l` prints it. */
  fingerprint: string;
  /** A server may show a certificate for its key. The engine has checked the signature, and nothing else about it. */
  certificate?: string;
}

/** This takes a server's text as it arrives. It may return how many milliseconds to wait for the next step. */
export type BannerListener = (text: string) => number | undefined;

/** This answers one message of the agent protocol, and never rejects. `signal` aborts when nobody waits for the reply. */
export type Agent = (message: Uint8Array, signal: AbortSignal) => Promise<Uint8Array>;

/** A step is what the server wants next. */
export type AuthStep = { kind: "done" } | ({ kind: "choose" } & AuthChoice) | ({ kind: "challenge" } & Challenge);

export interface AuthChoice {
  /** These are the server's method names, such as `password`. */
  methods: string[];
  /** It says how the previous answer fared, and is absent on the first step. `partial` is accepted, with more to come. */
  previous?: "refused" | "partial";
}

/** One keyboard-interactive round. It has at least one question. */
export interface Challenge {
  name: string;
  instruction: string;
  questions: { text: string; echo: boolean }[];
}

export type AuthAnswer =
  | { kind: "password"; password: string }
  | { kind: "publickey"; privateKey: string; passphrase?: string; certificate?: string }
  | { kind: "keyboard-interactive" }
  | { kind: "responses"; responses: string[] };

export interface TerminalSize {
  cols: number;
  rows: number;
}

export interface ShellOptions extends TerminalSize {
  /** Runs in the terminal in place of the login shell. */
  command?: string;
  /** The server is asked to set these variables, and may ignore any of them. */
  env?: Record<string, string>;
}

export interface SshShell {
  /** It is false if the server refused a terminal. The shell then runs without one, so it neither prompts nor echoes. */
  readonly hasTerminal: boolean;
  /**
   * Waits for output and returns all that has arrived. The server is held back once 256 KiB are unread.
   * Rejects with `connectionLost`, after the last output, when the connection ends before the shell does.
   */
  read(): Promise<{ base64: string } | ShellExit>;
  /** Calls arrive in the order made, whether or not they are awaited. A string is sent as UTF-8. */
  write(input: string | Uint8Array): Promise<void>;
  resize(size: TerminalSize): Promise<void>;
  close(): Promise<void>;
}

/** A launch is a command that counts as started only once its handshake, if it has one, is over. `sudo.ts` makes them. */
export interface Launch {
  command: string;
  handshake?: Handshake;
}

/** A handshake is held on the command's stderr, and lasts until the command is ready or has ended. */
interface Handshake {
  /** When the command prints this it is sent `secret` and a newline. If it asks again, it is killed as `secretRefused`. */
  prompt: string;
  secret?: string;
  /** Until the command prints this, it is sent nothing but the secret. What it said before is dropped. */
  ready: string;
  /** A command that ends before it is ready fails with the first of these that matches. If none does, it has simply run. */
  refusals: LaunchRefusal[];
}

export interface LaunchRefusal {
  /** This regular expression is in Go's syntax. */
  pattern: string;
  code: ErrorCode;
}

/** A command reads and writes as a shell does, but keeps its two outputs apart. */
export interface SshCommand extends Pick<SshShell, "write"> {
  read(): Promise<CommandOutput | ShellExit>;
  /** Closes the command's stdin, after all that has been written. */
  endInput(): Promise<void>;
  /**
   * Asks the server to send the command SIGTERM, and two seconds later SIGKILL. Waits at most three seconds for its end.
   * Not every server does so: see `runScript`.
   */
  close(): Promise<void>;
}

/** Either part may be empty, and may end in the middle of a character. */
export interface CommandOutput {
  stdout: Uint8Array;
  stderr: Uint8Array;
}

export interface ShellExit {
  /** Null when the shell was ended by a signal, or the server gave no status. */
  exitCode: number | null;
}

export interface ExecResult extends ShellExit {
  stdout: string;
  stderr: string;
}

export interface ConnectionDetails {
  serverVersion: string;
  keyExchange: string;
  cipher: string;
  hostKeyAlgorithm: string;
  /** This is the IP address that the host's name led to. It is unknown behind a jump host. */
  address?: string;
  /** This is the device's own address on the way there. */
  localAddress?: string;
}
