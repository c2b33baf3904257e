import { createStore } from "zustand/vanilla";
import { formatAddress } from "~/addresses/address";
import type { HostConnection } from "~/connections/host-connection";
import { parentPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import type { Store } from "~/store";
import type { Collection } from "~/store/collection";
import type { FileAtRisk, StagingRecord } from "~/store/staging-records";
import type { FileAccess } from "../file-access";
import { ifRefused } from "../refusals";
import { findStagedFiles } from "./find-staged";
import { removeStagedFiles, rollBack } from "./roll-back";

/** After this long, the file under an incomplete upload's name may be somebody else's, so the user has to decide. */
const REMOVE_INCOMPLETE_WITHIN_MS = 5 * 60_000;

/** Lists what saves may have left on a server. It is stored, so that a later launch can finish a rollback. */
export class StagingLog {
  /** These saves may have left a file that is not whole, and nothing is seeing to them at present. */
  readonly interrupted = createStore<readonly StagingRecord[]>(() => []);

  private readonly records: Collection<StagingRecord>;
  private readonly inUse = new Set<string>();
  private readonly cleaning = new Map<string, Promise<void>>();
  /** This holds the time until which each incomplete file may be removed. */
  private readonly removableUntil = new Map<string, number>();

  constructor(
    { stagingFolders, hosts }: Store,
    readonly newId: () => string,
  ) {
    this.records = stagingFolders;
    hosts.state.subscribe(() => {
      // A record with a file at risk outlives its host, since it alone says where the backup is.
      if (hosts.unreadableCount > 0) return;
      this.records.removeWhere(({ id, hostId, atRisk }) => !atRisk && !hosts.get(hostId) && !this.inUse.has(id));
    });
    this.publish();
  }

  /** Names a temporary file and a backup whose paths begin with `start`. The caller must `release` or `forget` them. */
  add({ connection, isRoot }: FileAccess, start: RemotePath, resumeKey?: string): StagingRecord {
    const id = this.newId();
    const paths = { temporary: `${start}${id.slice(-12)}.new`, backup: `${start}${id.slice(-12)}.old` };
    const record = {
      id,
      hostId: connection.host.id,
      origin: originOf(connection),
      asRoot: isRoot,
      resumeKey,
      ...paths,
    };
    this.records.put(record);
    this.inUse.add(id);
    return record;
  }

  /** Hands over the record that an interrupted save by this account kept under `resumeKey`, as `add` would. */
  takeUp({ connection, isRoot }: FileAccess, resumeKey: string | undefined): StagingRecord | undefined {
    const origin = originOf(connection);
    const kept = this.keptUnder(resumeKey).find((record) => record.origin === origin && record.asRoot === isRoot);
    if (kept) this.inUse.add(kept.id);
    this.abandon(resumeKey);
    return kept;
  }

  /** Gives up the temporary files that were kept under `resumeKey`. The next `recover` removes them. */
  abandon(resumeKey: string | undefined): void {
    for (const { id } of this.keptUnder(resumeKey)) this.records.update(id, { resumeKey: undefined });
  }

  setAtRisk(id: string, atRisk: FileAtRisk | undefined): void {
    this.records.update(id, { atRisk, resumeKey: undefined });
  }

  /**
   * Rolls back if need be, and removes the files. What cannot be done now is left for `recover`.
   * `interrupted` keeps a file that can be resumed. `written` says that the file may have been made, wherever it is now.
   */
  async release(access: FileAccess, id: string, save: { interrupted: boolean; written: boolean }): Promise<void> {
    this.inUse.delete(id);
    const resumeKey = this.records.get(id)?.resumeKey;
    if (resumeKey && save.interrupted) return;
    this.abandon(resumeKey);
    await this.finish(access, id, save.written);
  }

  /** Cleans up after one save. Unlike `recover`, it removes an incomplete file of any age. */
  finish(access: FileAccess, id: string, written = false): Promise<void> {
    if (this.records.get(id)?.atRisk?.how === "incomplete") {
      this.removableUntil.set(id, Date.now() + REMOVE_INCOMPLETE_WITHIN_MS);
    }
    return this.cleanUpInTurn(access, id, written);
  }

  /** Finishes what earlier saves by this account left undone. It waits for rollbacks alone, and never rejects. */
  async recover(access: FileAccess): Promise<void> {
    const rollbacks: Promise<void>[] = [];
    for (const record of this.records.all()) {
      const { id, asRoot, temporary, atRisk, resumeKey } = record;
      if (this.inUse.has(id) || resumeKey || asRoot !== access.isRoot || !wasMadeOn(record, access.connection))
        continue;
      if (!atRisk && this.cleaning.has(id)) continue;
      const cleaned = this.cleanUpInTurn(access, id, false).then(() => {
        if (!this.records.get(id)) access.folderChanged(parentPath(atRisk?.target ?? temporary));
      });
      if (atRisk) rollbacks.push(cleaned);
    }
    await Promise.all(rollbacks);
  }

  /** Drops a record, and leaves whatever it names where it is. */
  forget(id: string): void {
    this.inUse.delete(id);
    this.removableUntil.delete(id);
    this.records.remove(id);
    this.publish();
  }

  /** Two tabs of one host take turns. */
  private cleanUpInTurn(access: FileAccess, id: string, written: boolean): Promise<void> {
    const turn = (this.cleaning.get(id) ?? Promise.resolve())
      .then(() => this.cleanUp(access, id, written))
      // The record stays for the next connection.
      .catch(() => {})
      .then(() => {
        if (this.cleaning.get(id) === turn) this.cleaning.delete(id);
        this.publish();
      });
    this.cleaning.set(id, turn);
    this.publish();
    return turn;
  }

  private async cleanUp(access: FileAccess, id: string, written: boolean): Promise<void> {
    const record = this.records.get(id);
    if (!record || record.atRisk?.how === "superseded") return;
    // The host may have been edited to lead to another server, where a missing file does not mean that all is well.
    const sameOrigin = record.origin === originOf(access.connection);
    const sftp = await access.sftp();

    if (record.atRisk?.how === "incomplete") {
      const { target } = record.atRisk;
      if (!sameOrigin) return;
      if (await sftp.lstat(target).catch(ifRefused)) {
        if (Date.now() > (this.removableUntil.get(id) ?? 0)) return;
        await sftp.removeFile(target);
      }
      return this.forget(id);
    }

    if (sameOrigin && written && !record.atRisk && (await removeStagedFiles(sftp, record))) return this.forget(id);

    const search = !sameOrigin ? "never" : written || record.atRisk ? "always" : "ifFolderMissing";
    const found = await findStagedFiles(sftp, record, search);
    if (found?.atRisk) {
      const superseded = (await rollBack(sftp, found, found.atRisk)) === "superseded";
      this.records.update(id, { ...found, atRisk: superseded ? { ...found.atRisk, how: "superseded" } : undefined });
      if (superseded) return;
    }
    if (found) await removeStagedFiles(sftp, found);
    else if (!sameOrigin) return;
    // A refusal would only come again.
    if (record.folder) await sftp.removeDirectory(parentPath((found ?? record).temporary)).catch(ifRefused);
    this.forget(id);
  }

  private keptUnder(resumeKey: string | undefined): StagingRecord[] {
    if (resumeKey === undefined) return [];
    return this.records.all().filter((record) => record.resumeKey === resumeKey && !this.inUse.has(record.id));
  }

  private publish(): void {
    const waiting = this.records
      .all()
      .filter(({ id, atRisk }) => atRisk && !this.inUse.has(id) && !this.cleaning.has(id));
    if (waiting.length + this.interrupted.getState().length > 0) this.interrupted.setState(waiting, true);
  }
}

/** A host that was deleted and added again has another id, and the same origin. */
export function wasMadeOn({ hostId, origin }: StagingRecord, connection: HostConnection): boolean {
  return hostId === connection.host.id || origin === originOf(connection);
}

/** Gives the account and address that a record was made under. */
export function addressOf({ origin }: StagingRecord): string {
  return origin.slice(0, origin.lastIndexOf(" "));
}

function originOf({ host, hostKey }: HostConnection): string {
  return `${formatAddress(host)} ${hostKey}`;
}
