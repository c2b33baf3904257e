import { fromUint8Array, toUint8Array } from "js-base64";

import { hasCode } from "~/errors/app-error";
import type { Sftp, SftpExtensions, SftpOptions } from "../sftp";
import type { SshConnection } from "../transport";
import type { EngineObject } from "./engine-object";
import type { Opened } from "./methods";

export async function openSftp(
  connection: EngineObject,
  { launch, spareConnection }: SftpOptions,
  objectOf: (connection: SshConnection) => EngineObject,
): Promise<Sftp> {
  const open = async (spare?: SshConnection): Promise<Sftp> => {
    const params = { launch, spare: spare && objectOf(spare).handle };
    const opened = await connection.call("sftp.open", params);
    return createSftp(connection.at(opened), opened);
  };

  try {
    return await open();
  } catch (error) {
    if (!spareConnection || !hasCode(error, "noChannel")) throw error;
  }
  const spare = await spareConnection();
  try {
    return await open(spare);
  } catch (error) {
    await spare.close();
    throw error;
  }
}

function createSftp(sftp: EngineObject, { canReplace, canCopyOnServer }: SftpExtensions): Sftp {
  /** Reads a long job's results until it is over. Closing it waits for it to stop. */
  async function runJob<Result>(
    starting: Promise<Opened<Result>>,
    onResult: (result: Result) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    const job = sftp.at(await starting);
    await job.readEach(onResult, signal).finally(() => job.close());
  }

  return {
    canReplace,
    canCopyOnServer,
    realPath: (path) => sftp.call("sftp.realPath", { path }),
    stat: (path) => sftp.call("sftp.stat", { path }),
    lstat: (path) => sftp.call("sftp.lstat", { path }),
    readLink: (path) => sftp.call("sftp.readLink", { path }),
    list: (path, onEntries, signal) => runJob(sftp.call("sftp.list", { path }, signal), onEntries, signal),
    makeDirectory: (path, mode = 0o777) => sftp.call("sftp.makeDirectory", { path, mode }),
    removeDirectory: (path) => sftp.call("sftp.removeDirectory", { path }),
    removeFile: (path) => sftp.call("sftp.removeFile", { path }),
    rename: (path, to) => sftp.call("sftp.rename", { path, to }),
    replace: (path, to) => sftp.call("sftp.replace", { path, to }),
    flush: (path, signal) => sftp.call("sftp.flush", { path }, signal),
    copyOnServer: (path, to) => sftp.call("sftp.copyOnServer", { path, to }),
    chmod: (path, mode) => sftp.call("sftp.chmod", { path, mode }),
    chown: (path, uid, gid) => sftp.call("sftp.chown", { path, uid, gid }),
    canWrite: (path) => sftp.call("sftp.canWrite", { path }),
    readFile: async (path, limit, signal) => toUint8Array(await sftp.call("sftp.readFile", { path, limit }, signal)),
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
        write: (offset, bytes, signal) => file.call("file.write", { offset, bytes: fromUint8Array(bytes) }, signal),
        close: () => file.close(),
      };
    },
    copy: (request, onProgress, signal) => runJob(sftp.call("sftp.copy", request, signal), onProgress, signal),
    expectUpload: (size) => sftp.call("sftp.expectUpload", { size }),
    close: () => sftp.close(),
  };
}
