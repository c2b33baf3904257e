import type { RemotePath, RemoteStat, Sftp } from "~/ssh/sftp";
import type { FileCommands } from "../commands";
import type { FileAccess } from "../file-access";
import { Conflicts } from "./conflicts";
import { canWriteInPlace } from "./in-place";
import type { SaveRequest } from "./request";
import type { StagingLog } from "./staging-log";

/** The steps of one save share this. It puts each question to the server once, so a step can ask ahead for a later one. */
export class SaveContext {
  readonly conflicts: Conflicts;

  private readonly commandsByPath = new Map<RemotePath, Promise<FileCommands | undefined>>();
  private readonly inPlaceAnswers = new Map<RemoteStat, Promise<boolean>>();

  constructor(
    readonly log: StagingLog,
    readonly access: FileAccess,
    readonly sftp: Sftp,
    readonly request: SaveRequest,
  ) {
    this.conflicts = new Conflicts(sftp, request);
  }

  commandsFor(path: RemotePath): Promise<FileCommands | undefined> {
    if (!this.commandsByPath.has(path)) this.commandsByPath.set(path, this.access.commandsFor(path));
    return this.commandsByPath.get(path)!;
  }

  canWriteInPlace(path: RemotePath, stat: RemoteStat): Promise<boolean> {
    if (!this.inPlaceAnswers.has(stat)) this.inPlaceAnswers.set(stat, canWriteInPlace(this.sftp, path, stat.mode));
    return this.inPlaceAnswers.get(stat)!;
  }
}
