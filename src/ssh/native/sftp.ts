import { fromUint8Array, toUint8Array } from "js-base64";

import { AppError, hasCode } from "~/errors/app-error";
import type { RemotePath, Sftp, SftpOptions } from "../sftp";
import type { EngineObject } from "./engine-object";
import type { Opened } from "./methods";

export async function openSftp(connection: EngineObject, { launch }: SftpOptions): Promise<Sftp> {
  const { handle, extensions } = await connection.call("sftp.open", { launch });
  const sftp = connection.at({ handle });

  /** Reads a long job's results until it is over. Closing it waits for it to stop. */
  async function runJob<Result>(
    started: Opened<Result>,
    onResult: (result: Result) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    const job = sftp.at(started);
    await job.readEach(onResult, signal).finally(() => job.close());
  }

  const list: Sftp["list"] = async (path, onEntries, signal) =>
    runJob(await sftp.call("sftp.list", { path }, signal), onEntries, signal);

  /** Version 3 of the protocol gives no cause for a failure, so the folder is listed as far as its first entry. */
  async function removeDirectory(path: RemotePath): Promise<void> {
    try {
      await sftp.call("sftp.removeDirectory", { path });
    } catch (cause) {
      const found = new AbortController();
      if (hasCode(cause, "remoteFailure")) await list(path, () => found.abort(), found.signal).catch(() => {});
      throw found.signal.aborted ? new AppError("directoryNotEmpty", { cause }) : cause;
    }
  }

  return {
    canReplace: extensions["posix-rename@openssh.com"] === "1",
    canCopyOnServer: extensions["copy-data"] === "1",
    statesLimits: extensions["limits@openssh.com"] === "1",
    realPath: (path) => sftp.call("sftp.realPath", { path }),
    stat: (path) => sftp.call("sftp.stat", { path }),
    lstat: (path) => sftp.call("sftp.lstat", { path }),
    readLink: (path) => sftp.call("sftp.readLink", { path }),
    list,
    makeDirectory: (path, mode = 0o777) => sftp.call("sftp.makeDirectory", { path, mode }),
    makeSymlink: (path, to) => sftp.call("sftp.makeSymlink", { path, to }),
    removeDirectory,
    removeFile: (path) => sftp.call("sftp.removeFile", { path }),
    rename: (path, to) => sftp.call("sftp.rename", { path, to }),
    replace: (path, to) => sftp.call("sftp.replace", { path, to }),
    flush: (path, signal) => sftp.call("sftp.flush", { path }, signal),
    copyOnServer: (path, to, how, signal) => sftp.call("sftp.copyOnServer", { path, to, how }, signal),
    chmod: (path, mode) => sftp.call("sftp.chmod", { path, mode }),
    chown: (path, uid, gid) => sftp.call("sftp.chown", { path, uid, gid }),
    setModifiedAt: (path, modifiedAt) => sftp.call("sftp.setModifiedAt", { path, modifiedAt }),
    canWrite: (path) => sftp.call("sftp.canWrite", { path }),
    readFile: async (path, limit, signal, options) =>
      toUint8Array(await sftp.call("sftp.readFile", { path, limit, ...options }, signal)),
    writeFile: (path, bytes, how, signal) =>
      sftp.call("sftp.writeFile", { path, bytes: fromUint8Array(bytes), how }, signal),
    async openFile(path, options, signal) {
      const opened = await sftp.call("sftp.openFile", { path, ...options }, signal);
      const file = sftp.at(opened);
      return {
        stat: opened.stat,
        async read(offset, length, signal) {
          const { bytes, stat } = await file.call("file.read", { offset, length }, signal);
          return { bytes: toUint8Array(bytes), stat };
        },
        close: () => file.close(),
      };
    },
    async copy(request, onProgress, signal) {
      const started = await sftp.call("sftp.copy", request, signal);
      if ("last" in started) onProgress(started.last);
      else await runJob(started, onProgress, signal);
    },
    compare: (path, localPath, length, signal) => sftp.call("sftp.compare", { path, localPath, length }, signal),
    hashLocal: (localPath, length, signal) => sftp.call("sftp.hashLocal", { localPath, length }, signal),
    sampleRatio: (localPath, length) => sftp.call("sftp.sampleRatio", { localPath, length }),
    expectUpload: (size) => sftp.call("sftp.expectUpload", { size }),
    close: () => sftp.close(),
  };
}
