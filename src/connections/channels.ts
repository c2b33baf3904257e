import { AppError, hasCode } from "~/errors/app-error";
import type { SshConnection } from "~/ssh/transport";
import { CONNECT_TIMEOUT_MS } from "./dialer";

/** A spare is given up when it stays silent for this long, and the first connection answers. */
const SILENT_SPARE_MS = 30_000;

/**
 * A server allows only so many shells, commands and SFTP servers on one connection. This class finds room for another:
 * on the first connection, on a spare one, or on a spare that it dials. The spares last as long as the first does.
 */
export class Channels {
  /** This counts the requests on each connection that were not turned away for want of room. */
  private readonly accepted: Map<SshConnection, { count: number }>;
  private readonly closed = new AbortController();
  private interactive = false;
  private dialling: Promise<void> | undefined;

  constructor(
    private readonly first: SshConnection,
    private readonly dial: (signal: AbortSignal) => Promise<SshConnection>,
  ) {
    this.accepted = new Map([[first, { count: 0 }]]);
  }

  get connections(): SshConnection[] {
    return [...this.accepted.keys()];
  }

  async open<Result>(request: (ssh: SshConnection) => Promise<Result>): Promise<Result> {
    const full = new Set<SshConnection>();
    while (!this.closed.signal.aborted) {
      const [ssh, accepted] = [...this.accepted].find(([candidate]) => !full.has(candidate)) ?? [];
      if (!ssh || !accepted) {
        await (this.dialling ??= this.addSpare().finally(() => (this.dialling = undefined)));
        continue;
      }
      try {
        accepted.count++;
        return await request(ssh);
      } catch (error) {
        // A server that has no room on an unused connection would have none on a new one.
        if (!hasCode(error, "noChannel") || --accepted.count === 0) throw error;
        full.add(ssh);
      }
    }
    throw new AppError("connectionLost");
  }

  setInteractive(interactive: boolean): void {
    if (interactive === this.interactive) return;
    this.interactive = interactive;
    for (const ssh of this.connections) ssh.setInteractive(interactive);
  }

  close(): void {
    this.closed.abort();
    for (const ssh of this.connections) void ssh.close();
  }

  private async addSpare(): Promise<void> {
    const spare = await this.dial(this.closed.signal).catch(async (cause: unknown) => {
      // The server's limit is to blame only if the first connection still works.
      const works = await this.first.probe(CONNECT_TIMEOUT_MS).then(
        () => true,
        () => false,
      );
      throw new AppError(works ? "noChannel" : "connectionLost", { cause });
    });
    if (this.closed.signal.aborted) return spare.close();

    let givingUp: ReturnType<typeof setInterval> | undefined;
    spare.onStallChange((stalled) => {
      clearInterval(givingUp);
      if (stalled) givingUp = setInterval(() => this.first.stalled || void spare.close(), SILENT_SPARE_MS);
    });
    if (this.interactive) spare.setInteractive(true);
    this.accepted.set(spare, { count: 0 });
    void spare.ended.then(() => {
      clearInterval(givingUp);
      this.accepted.delete(spare);
    });
  }
}
