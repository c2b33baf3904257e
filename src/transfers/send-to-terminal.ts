import { hasCode } from "~/errors/app-error";
import type { FileAccess } from "~/files/file-access";
import { HOME } from "~/files/file-browser";
import { FreeNames } from "~/files/free-names";
import { listEntries } from "~/files/listing";
import { insertPaths } from "~/files/terminal-paths";
import type { PickedFile } from "~/services/device-files";
import type { Session } from "~/session/session";
import { displayPath, joinPath, toRemotePath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";
import { localName } from "./local-name";
import type { UploadQuestions } from "./questions";
import type { Transfers } from "./transfers";

/** The shell's own folder is not used, since it may be a web root or a repository. */
export const SENT_FOLDER = "whelk-uploads";

interface SendRequest {
  session: Session;
  access: FileAccess;
  files: readonly PickedFile[];
  askAboutFile: UploadQuestions["aboutFile"];
  /** This is asked if the terminal has moved on during the upload, so that another program may be reading it. */
  mayInsertLate(paths: RemotePath[]): Promise<boolean | undefined>;
}

/** Uploads files under free names into a private folder of the account, and types their paths into the terminal. */
export async function sendToTerminal(transfers: Transfers, request: SendRequest): Promise<void> {
  const { session, access, files } = request;
  const { shell } = session;
  let hasPressedEnter = false;
  const unsubscribe = session.terminal.typed.subscribe((text) => (hasPressedEnter ||= text.includes("\r")));
  // The connection may have dropped while the picker was in front.
  const lease = access.hold({ purpose: "transfer" });
  try {
    const { folder, names } = await lease
      .whenOpen()
      .then(() => prepareFolder(access))
      .catch((error: unknown) => {
        for (const file of files) void file.release().catch(() => {});
        throw error;
      });
    const renamed = files.map((file) => ({ ...file, name: names.take(localName(toRemotePath(file.name))) }));
    const ids = transfers.upload(access, folder, renamed, request.askAboutFile);
    const ended = await Promise.all(ids.map((id) => transfers.whenEnded(id)));
    const paths = ended.flatMap(({ state, remotePath }) => (state === "done" ? remotePath : []));
    const hasMovedOn = hasPressedEnter || session.shell !== shell;
    if (paths.length > 0 && (!hasMovedOn || (await request.mayInsertLate(paths)))) insertPaths(session, paths);
  } finally {
    unsubscribe();
    lease.release();
  }
}

async function prepareFolder(access: FileAccess): Promise<{ folder: RemotePath; names: FreeNames }> {
  const sftp = await access.sftp();
  const listing = listEntries(sftp, SENT_FOLDER).catch(async (error: unknown) => {
    if (!hasCode(error, "notFound")) throw error;
    await sftp.makeDirectory(SENT_FOLDER, 0o700);
    return [];
  });
  const [home, entries] = await Promise.all([sftp.realPath(HOME), listing]);
  return { folder: joinPath(home, SENT_FOLDER), names: new FreeNames(entries.map(({ name }) => displayPath(name))) };
}
