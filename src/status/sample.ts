/** Each of these costs the server more than the summary. Containers are read now and then, and the rest only on request. */
export type Detail = "processes" | "units" | "containers" | "ports";

/** These are a server's figures at one moment. Whatever the server cannot tell is undefined, and never zero. */
export interface Sample {
  /** This is the time on the device's clock, in milliseconds. */
  takenAt: number;
  /** An incomplete sample is a first reading. The rates, and the containers, come with the next one. */
  isComplete: boolean;
  /** This is a name such as "Debian GNU/Linux 12 (bookworm)" or "Darwin 23.1.0". */
  system?: string;
  isRoot: boolean;
  /** This is true if the account is in a group that may read systemd's whole journal. */
  readsJournal?: boolean;
  uptimeSeconds?: number;
  /** These are the load averages over 1, 5 and 15 minutes. */
  load?: [number, number, number];
  cores?: number;
  /** This is the busy share of all cores, from 0 to 1, since the sample before. */
  cpu?: number;
  memory?: Usage;
  swap?: Usage;
  /** These are bytes a second. */
  network?: { received: number; sent: number };
  /** These are bytes a second. */
  diskActivity?: { read: number; written: number };
  /** Those that do not answer come first, and then the fullest. */
  fileSystems?: FileSystem[];
  failedUnits?: Unit[];
  containers?: Containers;
  /** These did not answer in time, so what they run is unknown. */
  stuckDaemons: Daemon[];

  processes?: Process[];
  units?: Unit[];
  ports?: ListeningPort[];
}

/** This counts bytes or inodes. */
export interface Usage {
  total: number;
  used: number;
  available: number;
  /** This runs from 0 to 1. As in `df`, space that is reserved for root does not count. */
  share: number;
}

export interface FileSystem {
  path: string;
  device: string;
  type?: string;
  isReadOnly?: boolean;
  /** A mount that did not answer in time has no figures. */
  isHung: boolean;
  space?: Usage;
  inodes?: Usage;
}

export interface Process {
  pid: number;
  /** This is the clock tick at which the process started. A pid is given out again, but never with the same start. */
  startTick: string;
  /** This names the boot, since pids and ticks both begin again with each one. */
  bootId: string;
  name: string;
  user?: string;
  /** This is true if the process is known to belong to another account than the one that took the sample. */
  isForeign: boolean;
  commandLine?: string;
  /** This is the share of one core since the sample before, so it can pass 1. */
  cpu?: number;
  memoryBytes?: number;
}

export type Health = "failed" | "changing" | "running" | "stopped";

export type Daemon = "systemd" | "Docker" | "Podman";

export type Fault = "failed" | "restarting" | "unhealthy" | "exited" | "outOfMemory" | "notStarted";

interface ServiceState {
  /** These are the daemon's own words, such as "auto-restart" or "Exited (1) 2 hours ago". */
  state: string;
  health: Health;
  /** This says what is wrong if the health is `failed`. */
  fault?: Fault;
}

export interface Unit extends ServiceState {
  name: string;
  description: string;
}

export type ContainerEngine = "docker" | "podman";

export interface Container extends ServiceState {
  engine: ContainerEngine;
  id: string;
  name: string;
  image: string;
  exitCode?: number;
  /** This is true if it exited two days ago or more. */
  exitedLongAgo: boolean;
}

export type Service = Unit | Container;

export interface Containers {
  list: Container[];
  /** This is true if an engine refuses this account, or keeps root's containers apart as Podman does. */
  rootSeesMore: boolean;
  /** This says why an engine did not list its containers. */
  problem?: { kind: "noAnswer" | "stopped" } | { kind: "error"; text: string };
}

export interface ListeningPort {
  protocol: "tcp" | "udp";
  /** This is an IP address without brackets, or `*` for every address. */
  address: string;
  port: number;
  /** Only root is told the programs of other accounts. */
  program?: string;
}
