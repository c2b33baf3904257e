import { createStore } from "zustand/vanilla";
import { formatAddress } from "~/addresses/address";
import { hasCode } from "~/errors/app-error";
import type { Session } from "~/session/session";
import { joinPath, parentPath } from "~/ssh/remote-path";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import type { Store } from "~/store";
import type { Collection } from "~/store/collection";
import type { StagingRecord } from "~/store/staging-folders";
import type { FileAccess } from "../file-access";
import { both, ifMissing, isAllowed } from "../refusals";
import { rollBack } from "./roll-back";
import { stagedPaths, Staging } from "./staging";

/** Every staging folder that may exist on a server. It is stored, so that a later launch can finish a rollback. */
export class StagingLog {
  /** The saves whose backup still matters, and that nothing is seeing to at present. */
  readonly interrupted = createStore<readonly StagingRecord[]>(() => []);

  private readonly records: Collection<StagingRecord>;
  private readonly inUse = new Set<string>();
  private readonly clearing = new Map<string, Promise<void>>();

  constructor(
    { stagingFolders, hosts }: Store,
    private readonly newId: () => string,
  ) {
    this.records = stagingFolders;
    hosts.state.subscribe(() =>
      this.records.removeWhere(({ id, hostId }) => !hosts.get(hostId) && !this.inUse.has(id)),
    );
    this.publish();
  }

  /** Names a folder that is the caller's to create, and then to `release`. */
  reserve({ session, isRoot }: FileAccess, parent: RemotePath): Staging {
    const id = this.newId();
    const folder = joinPath(parent, `.whelk-${id.slice(-12)}`);
    this.inUse.add(id);
    return new Staging(this.records, {
      id,
      hostId: session.host.id,
      origin: originOf(session),
      asRoot: isRoot,
      folder,
    });
  }

  /** Rolls back if need be, and removes the folder. What cannot be done now is left for `recover`. */
  release(access: FileAccess, { record }: Staging): Promise<void> {
    this.inUse.delete(record.id);
    return this.clear(access, record.id);
  }

  /** Finishes what earlier saves by this account left undone. It waits for rollbacks alone, and never rejects. */
  async recover(access: FileAccess): Promise<void> {
    const rollbacks: Promise<void>[] = [];
    for (const { id, hostId, asRoot, folder, atRisk } of this.records.all()) {
      if (hostId !== access.session.host.id || asRoot !== access.isRoot || this.inUse.has(id)) continue;
      if (!atRisk && this.clearing.has(id)) continue;
      const cleared = this.clear(access, id).then(() => {
        if (!this.records.get(id)) access.folderChanged(parentPath(atRisk?.target ?? folder));
      });
      if (atRisk) rollbacks.push(cleared);
    }
    await Promise.all(rollbacks);
  }

  /** Leaves a folder, and the backup in it, to the user. */
  forget(id: string): void {
    this.records.remove(id);
    this.publish();
  }

  /** Two tabs of one host take turns. */
  private clear(access: FileAccess, id: string): Promise<void> {
    const turn = (this.clearing.get(id) ?? Promise.resolve())
      .then(() => this.rollBackAndRemove(access, id))
      // The record stays for the next connection.
      .catch(() => {})
      .then(() => {
        if (this.clearing.get(id) === turn) this.clearing.delete(id);
        this.publish();
      });
    this.clearing.set(id, turn);
    this.publish();
    return turn;
  }

  private async rollBackAndRemove(access: FileAccess, id: string): Promise<void> {
    const record = this.records.get(id);
    if (!record || record.atRisk?.how === "superseded") return;
    const moved = record.origin !== originOf(access.session);
    const sftp = await access.sftp();
    // Elsewhere, a missing folder does not mean that all is well. One that can be entered shows that this is the place.
    if (moved) await sftp.lstat(`${record.folder}/.`);
    if (record.atRisk) {
      const superseded = (await rollBack(sftp, record.folder, record.atRisk)) === "superseded";
      this.records.update(id, { atRisk: superseded ? { ...record.atRisk, how: "superseded" } : undefined });
      if (superseded) return;
    }
    // A refusal would only come again.
    await isAllowed(removeFolder(sftp, record.folder));
    this.records.remove(id);
  }

  private publish(): void {
    const waiting = this.records
      .all()
      .filter(({ id, atRisk }) => atRisk && !this.inUse.has(id) && !this.clearing.has(id));
    if (waiting.length + this.interrupted.getState().length > 0) this.interrupted.setState(waiting, true);
  }
}

function originOf({ host, hostKey }: Session): string {
  return `${formatAddress(host)} ${hostKey}`;
}

async function removeFolder(sftp: Sftp, folder: RemotePath): Promise<void> {
  try {
    await sftp.removeDirectory(folder);
  } catch (error) {
    if (!hasCode(error, "directoryNotEmpty", "remoteFailure")) throw error;
    const { fresh, backup } = stagedPaths(folder);
    await both(sftp.removeFile(fresh).catch(ifMissing), sftp.removeFile(backup).catch(ifMissing));
    await sftp.removeDirectory(folder);
  }
}
