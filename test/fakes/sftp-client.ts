import { AppError } from "~/errors/app-error";
import type { CreateMode, RemotePath, Sftp } from "~/ssh/sftp";

import type { FakeAccount } from "./sftp-account";

const PAGE = 1000;
const NEW_FILE_MODES = { create: 0o666, createPrivate: 0o600 };

export interface Step {
  method: Exclude<keyof Sftp, "canReplace" | "close">;
  /** For a rename, the old path. */
  path: RemotePath;
}

type TakeStep = <Result>(step: Step, effect: () => Result, signal?: AbortSignal) => Promise<Result>;

/** Splits each method into the steps between which a real link could fail. */
export function createFakeClient(
  account: FakeAccount,
  step: TakeStep,
  { canReplace, device }: { canReplace: boolean; device: Map<string, Uint8Array> },
): Omit<Sftp, "close"> {
  const once =
    <Rest extends unknown[], Result>(method: Step["method"], effect: (path: RemotePath, ...rest: Rest) => Result) =>
    (path: RemotePath, ...rest: Rest) =>
      step({ method, path }, () => effect(path, ...rest));

  function startDownload(remotePath: RemotePath, localPath: string) {
    if (device.has(localPath)) throw new AppError("localFileFailed");
    device.set(localPath, new Uint8Array());
    const node = account.open(remotePath, "read");
    return { source: () => node.bytes, write: (bytes: Uint8Array) => void device.set(localPath, bytes.slice()) };
  }

  function startUpload(remotePath: RemotePath, localPath: string, how: CreateMode) {
    if (!device.has(localPath)) throw new AppError("localFileFailed");
    const node = account.create(remotePath, "file", NEW_FILE_MODES[how]);
    return { source: () => device.get(localPath)!, write: (bytes: Uint8Array) => account.write(node, bytes) };
  }

  return {
    canReplace,
    realPath: once("realPath", (path) => account.realPath(path)),
    stat: once("stat", (path) => account.stat(path, true)),
    lstat: once("lstat", (path) => account.stat(path, false)),
    readLink: once("readLink", (path) => account.readLink(path)),
    makeDirectory: once(
      "makeDirectory",
      (path, mode?: number) => void account.create(path, "directory", mode ?? 0o777),
    ),
    removeDirectory: once("removeDirectory", (path) => account.remove(path, true)),
    removeFile: once("removeFile", (path) => account.remove(path, false)),
    rename: once("rename", (from, to: RemotePath) => account.move(from, to, false)),
    replace: once("replace", (from, to: RemotePath) => {
      if (!canReplace) throw new AppError("remoteFailure");
      account.move(from, to, true);
    }),
    flush: once("flush", (path) => void account.open(path, "write")),
    chmod: once("chmod", (path, mode: number) => account.chmod(path, mode)),
    chown: once("chown", (path, uid: number, gid: number) => account.chown(path, uid, gid)),
    canWrite: once("canWrite", (path) => account.canWrite(path)),

    async list(path, onEntries, signal) {
      const entries = await step({ method: "list", path }, () => account.list(path), signal);
      while (entries.length > 0) onEntries(await step({ method: "list", path }, () => entries.splice(0, PAGE), signal));
    },

    async readFile(path, limit, signal) {
      const { bytes } = await step({ method: "readFile", path }, () => account.open(path, "read"), signal);
      if (bytes.length > limit) throw new AppError("tooLarge");
      return bytes.slice();
    },

    async writeFile(path, bytes, how) {
      const next = <Result>(effect: () => Result) => step({ method: "writeFile", path }, effect);
      const node = await next(() =>
        how === "overwrite" ? account.open(path, "write") : account.create(path, "file", NEW_FILE_MODES[how]),
      );
      await next(() => account.write(node, bytes.subarray(0, bytes.length >> 1)));
      await next(() => account.write(node, bytes));
      if (how === "overwrite") await next(() => (node.bytes = node.bytes.slice(0, bytes.length)));
    },

    async expectUpload() {},

    async copy({ direction, remotePath: path, localPath, how = "create" }, onProgress, signal) {
      const next = <Result>(effect: () => Result) => step({ method: "copy", path }, effect, signal);
      const { source, write } = await next(() =>
        (direction === "up" ? startUpload : startDownload)(path, localPath, how),
      );
      const bytes = source();
      for (const bytesDone of [bytes.length >> 1, bytes.length]) {
        await next(() => write(bytes.subarray(0, bytesDone)));
        if (source() !== bytes) throw new AppError("sourceChanged");
        onProgress({ bytesDone, bytesTotal: bytes.length });
      }
    },
  };
}
