import type { ForwardRequest, ForwardStatus } from "../forward";
import type { Argon2Settings, GenerateOptions, KeyInfo } from "../keys";
import type {
  CopyCheckpoint,
  CopyRequest,
  OpenFileOptions,
  RemoteEntry,
  RemotePath,
  RemoteStat,
  WriteMode,
} from "../sftp";
import type * as Ssh from "../transport";

type Base64 = string;
type AtPath<More = unknown> = { path: RemotePath } & More;

/** The engine holds something open under this handle. `streams` is never sent: it only names what a read gives. */
export interface Opened<Value = never> {
  handle: number;
  streams?: Value;
}

/** The engine can send one of these at any time. One with a `question` waits for `connection.answer`. */
export type ConnectionEvent =
  | { kind: "hostKey"; data: Ssh.HostKey; question: number }
  | { kind: "choose"; data: Ssh.AuthChoice; question: number }
  | { kind: "challenge"; data: Ssh.Challenge; question: number }
  | { kind: "done"; data: null; question?: undefined }
  | { kind: "banner"; data: string; question: number }
  | { kind: "agent"; data: { channel: number; message: Base64 }; question: number }
  | { kind: "agentClosed"; data: number }
  | { kind: "stalled"; data: boolean };

export interface ProgramOutput {
  stdout?: Base64;
  stderr?: Base64;
  exit?: Ssh.ShellExit;
}

/** These are the engine's methods. Its own table is in core/methods.go, and a test holds the two together. */
export interface Methods {
  reset: () => void;
  cancel: (params: { token: number }) => void;
  read: (params: { handle: number }) => { value: unknown; done: boolean };
  close: (params: { handle: number }) => void;

  connect: (params: Omit<Ssh.ConnectOptions, "via"> & { via?: number }) => Opened<ConnectionEvent[]>;
  "connection.answer": (params: { question?: number; answer: Ssh.AuthAnswer | Base64 | number | null }) => void;
  "connection.forwardAgent": () => void;
  "connection.details": () => Ssh.ConnectionDetails;
  "connection.setInteractive": (params: { interactive: boolean }) => void;
  "connection.probe": (params: { timeoutMs: number }) => number;

  "program.start": (params: {
    command?: string;
    handshake?: Ssh.Launch["handshake"];
    env?: Record<string, string>;
    terminal?: Ssh.TerminalSize;
  }) => Opened<ProgramOutput> & {
    hasTerminal: boolean;
  };
  "program.write": (params: { chunks: Base64[]; end: boolean }) => void;
  "program.resize": (params?: Ssh.TerminalSize) => void;

  "forward.open": (params: ForwardRequest) => Opened<ForwardStatus>;
  "forward.rebind": () => void;

  "mosh.open": (params: { key: Base64 }) => Opened<({ instruction: Base64; roundTripMs?: number } | null)[]>;
  "mosh.dial": (params: { host: string; port: number }) => void;
  "mosh.send": (params: { instructions: Base64[] }) => void;

  "keys.generate": (params: GenerateOptions) => KeyInfo & { privateKey: string };
  "keys.inspect": (params: { privateKey: string; passphrase?: string }) => KeyInfo;
  "keys.sign": (params: { privateKey: string; passphrase?: string; algorithm: string; data: Base64 }) => Base64;
  "keys.encrypt": (params: { privateKey: string; passphrase: string }) => KeyInfo & { privateKey: string };
  "keys.derive": (params: { passphrase: string; salt: Base64 } & Argon2Settings) => Base64;

  "sftp.open": (params: { launch?: Ssh.Launch }) => Opened & { extensions: Record<string, string> };
  "sftp.list": (params: AtPath) => Opened<RemoteEntry[]>;
  "sftp.copy": (params: CopyRequest) => Opened<CopyCheckpoint> | { last: CopyCheckpoint };
  "sftp.realPath": (params: AtPath) => RemotePath;
  "sftp.stat": (params: AtPath) => RemoteStat;
  "sftp.lstat": (params: AtPath) => RemoteStat;
  "sftp.readLink": (params: AtPath) => RemotePath;
  "sftp.canWrite": (params: AtPath) => boolean;
  "sftp.readFile": (params: AtPath<{ limit: number; listed?: boolean }>) => Base64;
  "sftp.writeFile": (params: AtPath<{ bytes: Base64; how: WriteMode }>) => void;
  "sftp.sampleRatio": (params: { localPath: string; length: number }) => number;
  "sftp.hashLocal": (params: { localPath: string; length: number }) => string;
  "sftp.compare": (params: AtPath<{ localPath: string; length: number }>) => void;
  "sftp.expectUpload": (params: { size: number }) => void;
  "sftp.flush": (params: AtPath) => void;
  "sftp.makeDirectory": (params: AtPath<{ mode: number }>) => void;
  "sftp.makeSymlink": (params: AtPath<{ to: RemotePath }>) => void;
  "sftp.removeDirectory": (params: AtPath) => void;
  "sftp.removeFile": (params: AtPath) => void;
  "sftp.rename": (params: AtPath<{ to: RemotePath }>) => void;
  "sftp.replace": (params: AtPath<{ to: RemotePath }>) => void;
  "sftp.copyOnServer": (params: AtPath<{ to: RemotePath; how: WriteMode }>) => void;
  "sftp.chmod": (params: AtPath<{ mode: number }>) => void;
  "sftp.chown": (params: AtPath<{ uid: number; gid: number }>) => void;
  "sftp.setModifiedAt": (params: AtPath<{ modifiedAt: number }>) => void;
  "sftp.openFile": (params: AtPath<OpenFileOptions>) => Opened & { stat: RemoteStat };
  "file.read": (params: { offset: number; length: number }) => { bytes: Base64; stat: RemoteStat };
}
