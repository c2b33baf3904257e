import { createStore } from "zustand/vanilla";
import type { HostConnection } from "~/connections/host-connection";
import type { Lease } from "~/connections/lease";
import { collectOutput, stoppable } from "~/ssh/commands";
import { baseName, displayPath, parentPath, toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { Store } from "~/store";
import type { FileCheckRecord } from "~/store/file-checks";
import type { FileAccess } from "../file-access";
import type { Files } from "../files";
import { findLineNumber, readableOutput } from "./check-output";

export const CHECK_TIMEOUT_MINUTES = 2;

/** Servers such as nginx and sshd live in sbin, which is not on every account's PATH. */
const SCRIPT = [
  'cd "$folder" || exit',
  'export FILE whelk_check PATH="$PATH:/usr/local/sbin:/usr/sbin:/sbin"',
  stoppable('exec 2>&1; eval "$whelk_check"'),
].join("; ");

export type CheckCommand = Pick<FileCheckRecord, "command" | "asRoot">;

type Outcome =
  | { is: "running" | "noCommands" | "timedOut" }
  /** `line` is the line of the file that the output names. A command that a signal ended has no `exitCode`. */
  | { is: "passed" | "failed"; output: string; exitCode: number | null; line: number | undefined }
  | { is: "notRun"; error: unknown };

export type CheckRun = CheckCommand & Outcome;

/** This class keeps and runs the command with which the user checks one file. */
export class FileCheck {
  readonly state = createStore<{ run?: CheckRun }>(() => ({}));
  /** The editor shows the red bar while this is true. */
  readonly holdsRoot = createStore(() => false);

  private running: AbortController | undefined;
  /** This keeps root unlocked while the file is open, so that sudo asks once and not after every save. */
  private rootLease: Lease | undefined;
  private isClosed = false;

  constructor(
    private readonly context: { stored: Store["fileChecks"]; files: Files; newId: () => string },
    private readonly hostId: string,
    private readonly path: RemotePath,
  ) {}

  get saved(): FileCheckRecord | undefined {
    return this.context.stored.all().find(({ hostId, path }) => hostId === this.hostId && path === this.path);
  }

  /** Stores the file's command. With undefined, the file has none. */
  set(check: CheckCommand | undefined): void {
    const { saved, hostId, path, context } = this;
    if (check) context.stored.put({ ...check, id: saved?.id ?? context.newId(), hostId, path });
    else if (saved) context.stored.remove(saved.id);
    if (!check?.asRoot) this.rootLease?.release();
    this.dismiss();
  }

  /** Runs the command, in place of any earlier run. It resolves with undefined if there is none or it was dismissed. */
  async run(connection: HostConnection): Promise<CheckRun | undefined> {
    const { saved } = this;
    if (!saved) return undefined;
    const { command, asRoot } = saved;
    const access = this.context.files.on(connection)[asRoot ? "root" : "user"];

    this.running?.abort();
    const running = (this.running = new AbortController());
    this.state.setState({ run: { command, asRoot, is: "running" } });
    const timer = setTimeout(() => running.abort(), CHECK_TIMEOUT_MINUTES * 60_000);
    const lease = access.hold({ purpose: "job", connect: "never" });
    this.rootLease?.release();
    if (asRoot && !this.isClosed) this.holdRoot(access);

    const outcome = await this.execute(access, command, running.signal).catch((error: unknown): Outcome =>
      running.signal.aborted ? { is: "timedOut" } : { is: "notRun", error },
    );
    clearTimeout(timer);
    lease.release();
    if (this.running !== running) return undefined;
    const run = { command, asRoot, ...outcome };
    this.state.setState({ run });
    return run;
  }

  /** Stops the command if it is running, and forgets its outcome. */
  dismiss(): void {
    this.running?.abort();
    this.running = undefined;
    this.state.setState({ run: undefined });
  }

  /** A command that is running is left to finish, since it may go on to reload a service. */
  close(): void {
    this.isClosed = true;
    this.rootLease?.release();
  }

  private holdRoot(root: FileAccess): void {
    const { signal } = (this.rootLease = root.hold({ purpose: "files", connect: "never" }));
    this.holdsRoot.setState(!signal.aborted);
    signal.addEventListener("abort", () => this.holdsRoot.setState(false));
  }

  private async execute(access: FileAccess, check: string, signal: AbortSignal): Promise<Outcome> {
    const { path } = this;
    const commands = access.connection.allowsShell ? await access.commandsFor(path) : undefined;
    if (!commands) return { is: "noCommands" };

    const variables = { FILE: path, folder: parentPath(path), whelk_check: toRemotePath(check) };
    const command = commands.commandLine(SCRIPT, variables);
    const started = await access.connection.withChannel((ssh) => ssh.run(command, signal));
    // The input stays open, because its end stops the script.
    const { stdout, stderr, exitCode } = await access.connection.prober.watch(collectOutput(started));
    const output = readableOutput(stdout + stderr);
    const line = findLineNumber(output, displayPath(baseName(path)));
    return { is: exitCode === 0 ? "passed" : "failed", output, exitCode, line };
  }
}
