import type { Connections } from "~/connections/connections";
import { AppError } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import type { Files } from "~/files/files";
import type { PickedFile, PickedFolder } from "~/services/device-files";
import { joinPath, toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { ifStorable } from "~/store";
import { type TransferRecord, transferRecordSchema } from "~/store/transfers";
import { takingTurns } from "~/utils/taking-turns";
import { downloadJob, type RemoteFile } from "./download";
import { accountOf } from "./entry";
import type { UploadQuestions } from "./questions";
import { TransferQueue } from "./queue";
import { StoredTransfer } from "./stored-transfer";
import { abandonPartialUploads, type UploadContext, uploadJob } from "./upload";

/** A launch brings back a finished download or a failed transfer for this long. */
const KEEP_ENDED_MS = 24 * 60 * 60 * 1000;
/** A picked file is copied ahead of its turn only if that leaves this much of the device's storage free. */
const SPARE_BYTES = 1024 ** 3;

interface TransfersContext extends UploadContext {
  connections: Connections;
  files: Files;
  newId: () => string;
}

type Request = Pick<TransferRecord, "direction" | "remotePath" | "isFolder" | "size" | "cachedId">;

/** This makes the questions of one request. With `several` files, an answer can be given for all of them. */
type NewQuestions = (hostId: string, several: boolean) => UploadQuestions;

const nobodyToAsk = (): Promise<never> => Promise.reject(new AppError("alreadyExists"));

/** This is the one queue of uploads and downloads, for all hosts. It outlasts the app. */
export class Transfers extends TransferQueue {
  private newQuestions: NewQuestions = () => ({ aboutFile: nobodyToAsk, aboutExisting: nobodyToAsk });
  private lastRequest: number;

  constructor(private readonly context: TransfersContext) {
    super((access) => context.files.forRetry(access));
    this.lastRequest = context.store.transfers.all().reduce((last, { request }) => Math.max(last, request), 0);
    this.sweep();
  }

  download(access: FileAccess, files: readonly RemoteFile[]): void {
    const requests = files.map(({ path, size, isFolder = false }): Request => {
      return { direction: "down", remotePath: path, isFolder, size: isFolder ? null : size };
    });
    const jobs = this.record(access, requests).map((stored) => downloadJob(this.context.device, stored));
    void this.add(access, jobs);
  }

  /** Queues the files, and gives the id of each one's transfer. */
  upload(
    access: FileAccess,
    folder: RemotePath,
    files: readonly PickedFile[],
    ask: UploadQuestions["aboutFile"],
  ): string[] {
    const requests = files.map(({ name, size }): Request => {
      return { direction: "up", remotePath: uploadPath(folder, name), isFolder: false, size };
    });
    const records = this.record(access, requests);
    const questions = { aboutFile: ask, aboutExisting: nobodyToAsk };
    const jobs = records.map((stored, index) => uploadJob(this.context, stored, questions, files[index]));
    void this.add(access, jobs).then(() => this.copyAhead(records, files));
    return records.map(({ record }) => record.id);
  }

  uploadFolder(access: FileAccess, parent: RemotePath, folder: PickedFolder, questions: UploadQuestions): void {
    const { name, entries, copy } = folder;
    const size = entries.reduce((sum, entry) => sum + entry.size, 0);
    const remotePath = uploadPath(parent, name);
    const stored = this.record(access, [{ direction: "up", remotePath, isFolder: true, size, cachedId: copy.id }])[0]!;
    stored.setPlan(entries.map(({ path, ...entry }) => ({ ...entry, from: path, to: toRemotePath(path) })));
    void this.add(access, [uploadJob(this.context, stored, questions)]);
  }

  /** Brings back the transfers of earlier launches, and goes on with them. Call it once App lock has been passed. */
  restore(): void {
    const { store, connections, files, device } = this.context;
    const questionsByRequest = new Map<number, UploadQuestions>();
    const oldestFirst = [...store.transfers.all()].sort((a, b) => a.request - b.request || a.index - b.index);

    for (const record of oldestFirst) {
      const host = store.hosts.get(record.hostId);
      if (!host) continue;
      const access = files.on(connections.of(host))[record.asRoot ? "root" : "user"];
      // Parsing makes the copy that is changed in place.
      const stored = new StoredTransfer(store, transferRecordSchema.parse(record));
      if (!record.ended && record.address !== accountOf(access).address) {
        stored.save({ ended: { at: Date.now(), error: "otherServer" } });
      }
      const questions = questionsByRequest.get(record.request) ?? this.questionsOfRestored(record);
      questionsByRequest.set(record.request, questions);
      const job = record.direction === "up" ? uploadJob(this.context, stored, questions) : downloadJob(device, stored);
      this.addRestored(access, job);
    }
  }

  /** Says how the uploads of an earlier launch reach the user. */
  setQuestionsOfRestored(newQuestions: NewQuestions): void {
    this.newQuestions = newQuestions;
  }

  /** The questions are made when the first is asked, since transfers are restored before any screen is drawn. */
  private questionsOfRestored({ hostId, alone, isFolder }: TransferRecord): UploadQuestions {
    let made: UploadQuestions | undefined;
    const questions = (): UploadQuestions => (made ??= this.newQuestions(hostId, isFolder || !alone));
    return {
      aboutFile: (...question) => questions().aboutFile(...question),
      aboutExisting: (...question) => questions().aboutExisting(...question),
    };
  }

  private record(access: FileAccess, requests: readonly Request[]): StoredTransfer[] {
    const { store, newId } = this.context;
    const { hostKey } = access.connection;
    const common = { ...accountOf(access), hostKey, request: ++this.lastRequest, alone: requests.length === 1 };
    return requests.map((request, index) => {
      const shown = { bytesDone: 0, bytesTotal: request.size ?? 0 };
      return new StoredTransfer(store, { ...common, ...request, id: newId(), index, shown });
    });
  }

  /** Android lends a picked file only until the app ends, so those that wait their turn are copied meanwhile. */
  private async copyAhead(records: readonly StoredTransfer[], files: readonly PickedFile[]): Promise<void> {
    const giveWay = takingTurns();
    for (const [index, stored] of records.entries()) {
      await giveWay();
      if (this.stateOf(stored.record.id) !== "queued") continue;
      // The file's own turn tries again, and reports the failure.
      const cachedId = await files[index]!.keep(SPARE_BYTES).catch(() => undefined);
      if (cachedId && !stored.record.cachedId) stored.save({ cachedId });
    }
  }

  /** Deletes old records, and then all that belongs to no record: plans, files on the device, and partial uploads. */
  private sweep(): void {
    const { store, device } = this.context;
    const { transfers, transferPlans, hosts } = store;
    const isOld = ({ ended }: TransferRecord): boolean => Math.abs(Date.now() - (ended?.at ?? NaN)) > KEEP_ENDED_MS;
    const lacksHost = ({ hostId }: TransferRecord): boolean => !hosts.get(hostId) && hosts.unreadableCount === 0;
    ifStorable(() => {
      transfers.removeWhere((record) => isOld(record) || lacksHost(record));
      for (const id of transferPlans.ids()) if (!transfers.get(id)) transferPlans.of(id).remove();
      abandonPartialUploads(this.context, (id) => !transfers.get(id));
    });
    device.sweep(transfers.all().flatMap(({ cachedId }) => cachedId ?? []));
  }
}

/** On Android a picked name is whatever another app says it is. */
function uploadPath(folder: RemotePath, name: string): RemotePath {
  return joinPath(folder, toRemotePath(name.replace(/[/\0]/g, "_").replace(/^\.{0,2}$/, "_")));
}
