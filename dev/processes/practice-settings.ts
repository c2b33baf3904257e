export type KeyType = "ed25519" | "ecdsa" | "rsa";

type AuthMethod = "password" | "publickey" | "keyboard-interactive";

export interface PracticeOptions {
  /** Default: a free one. */
  port?: number;
  /** Default: Ed25519 alone. */
  hostKeyTypes?: KeyType[];
  username?: string;
  /** Default: a random one. */
  password?: string;
  /**
   * The stages of signing in, each with the methods that pass it. The default is `[["password", "publickey"]]`,
   * a key and then a code is `[["publickey"], ["keyboard-interactive"]]`, and `[]` lets anyone in.
   */
  auth?: AuthMethod[][];
  /** What keyboard-interactive asks. Default: the password. */
  rounds?: Round[];
  banner?: string;
  /** False refuses shells and commands. */
  shell?: boolean;
  /** True refuses terminals, as OpenSSH does with `PermitTTY no`. */
  noTerminal?: boolean;
  sftp?: boolean;
  forwarding?: boolean;
  /** Session channels on one connection. Default: 10, as in OpenSSH. */
  maxSessions?: number;
  /** Offer only a SHA-1 key exchange, a CBC cipher and a SHA-1 MAC. */
  legacyOnly?: boolean;
  /** Exchange keys again after this many bytes. */
  rekeyBytes?: number;
  /** Report the bytes that shells and commands are sent. */
  recordInput?: boolean;
  sftpFaults?: {
    /** The disk is full for any file that would grow past this. */
    roomBytes?: number;
    /** Each is given once, in this order, to the next request of its type, such as `READ`. */
    badReplies?: { request: string; kind: "cutShort" | "wrongType" | "unasked" | "oversized" | "exit" }[];
  };
  /** Added to the environment of shells and commands. */
  env?: Record<string, string>;
}

interface Round {
  name?: string;
  instruction?: string;
  questions: { text: string; answer: string; echo?: boolean }[];
}

export type PracticeEvent =
  | { type: "connect" }
  /** Reported once the connection's processes have ended too. */
  | { type: "disconnect" }
  | { type: "auth"; username: string; method: AuthMethod | "none"; result: "accepted" | "partial" | "refused" }
  /** The reply to one keyboard-interactive round. */
  | { type: "answers"; answers: string[] }
  | { type: "pty"; term: string; cols: number; rows: number }
  | { type: "window-change"; cols: number; rows: number }
  | { type: "shell" }
  | { type: "exec"; command: string }
  | { type: "sftp" }
  | { type: "input"; base64: string }
  | { type: "direct-tcpip"; host: string; port: number }
  /** A global request, such as `keepalive@openssh.com` or `tcpip-forward`. */
  | { type: "request"; name: string };
