import { createHash } from "node:crypto";
import { crc32 } from "node:zlib";

import { AppError } from "~/errors/app-error";
import { isWithin } from "~/ssh/remote-path";
import type { CopyRequest, RemotePath, Sftp, SftpExtensions } from "~/ssh/sftp";

import { type FakeAccount, statOf } from "./sftp-account";

const PAGE = 1000;
const MAX_RANGE = 4 * 1024 * 1024;
const NEW_FILE_MODES = { create: 0o666, createPrivate: 0o600 };

export interface Step {
  method: Exclude<keyof Sftp, keyof SftpExtensions | "close">;
  /** For a rename, the old path. */
  path: RemotePath;
}

type TakeStep = <Result>(step: Step, effect: () => Result, signal?: AbortSignal) => Promise<Result>;

/** Splits each method into the steps between which a real link could fail. */
export function createFakeClient(
  account: FakeAccount,
  step: TakeStep,
  { canReplace, canCopyOnServer, device }: SftpExtensions & { device: Map<string, Uint8Array> },
): Omit<Sftp, "close"> {
  const once =
    <Rest extends unknown[], Result>(method: Step["method"], effect: (path: RemotePath, ...rest: Rest) => Result) =>
    (path: RemotePath, ...rest: Rest) =>
      step({ method, path }, () => effect(path, ...rest));

  /** Opens both ends of a copy. The device's files have no times, so a checksum stands in for one. */
  function startCopy({ direction, remotePath, localPath, how = "create", resume, within }: CopyRequest) {
    if (direction === "down") {
      if (device.has(localPath) !== Boolean(resume)) throw new AppError(resume ? "sourceChanged" : "localFileFailed");
      if (!resume) device.set(localPath, new Uint8Array());
      const node = account.open(remotePath, "read");
      if (within && !isWithin(within, account.realPath(remotePath))) throw new AppError("symlinkNotFollowed");
      const write = (bytes: Uint8Array) => void device.set(localPath, bytes.slice());
      return { source: () => node.bytes, sourceModifiedAt: node.modifiedAt, partial: device.get(localPath)!, write };
    }
    if (!device.has(localPath)) throw new AppError("localFileFailed");
    const source = () => device.get(localPath)!;
    const node = resume ? openPartial(remotePath) : account.create(remotePath, "file", NEW_FILE_MODES[how]);
    const write = (bytes: Uint8Array) => account.write(node, bytes);
    return { source, sourceModifiedAt: crc32(source()), partial: node.bytes, write };
  }

  function startOf(localPath: string, length: number) {
    const bytes = device.get(localPath);
    if (!bytes || bytes.length < length) throw new AppError(bytes ? "sourceChanged" : "localFileFailed");
    return bytes.subarray(0, length);
  }

  function openPartial(path: RemotePath) {
    try {
      return account.open(path, "write");
    } catch {
      throw new AppError("sourceChanged");
    }
  }

  return {
    canReplace,
    canCopyOnServer,
    statesLimits: false,
    realPath: once("realPath", (path) => account.realPath(path)),
    stat: once("stat", (path) => account.stat(path, true)),
    lstat: once("lstat", (path) => account.stat(path, false)),
    readLink: once("readLink", (path) => account.readLink(path)),
    makeDirectory: once(
      "makeDirectory",
      (path, mode?: number) => void account.create(path, "directory", mode ?? 0o777),
    ),
    makeSymlink: once("makeSymlink", (path, target: RemotePath) => {
      account.create(path, "symlink", 0o777).target = target;
    }),
    removeDirectory: once("removeDirectory", (path) => account.remove(path, true)),
    removeFile: once("removeFile", (path) => account.remove(path, false)),
    rename: once("rename", (from, to: RemotePath) => account.move(from, to, false)),
    replace: once("replace", (from, to: RemotePath) => {
      if (!canReplace) throw new AppError("remoteFailure");
      account.move(from, to, true);
    }),
    flush: (path, signal) => step({ method: "flush", path }, () => void account.open(path, "write"), signal),
    chmod: once("chmod", (path, mode: number) => account.chmod(path, mode)),
    chown: once("chown", (path, uid: number, gid: number) => account.chown(path, uid, gid)),
    setModifiedAt: once("setModifiedAt", (path, seconds: number) => account.setModifiedAt(path, seconds)),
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

    async writeFile(path, bytes, how, signal) {
      const next = <Result>(effect: () => Result) => step({ method: "writeFile", path }, effect, signal);
      const node = await next(() =>
        how === "overwrite" ? account.open(path, "write") : account.create(path, "file", NEW_FILE_MODES[how]),
      );
      await next(() => account.write(node, bytes.subarray(0, bytes.length >> 1)));
      await next(() => account.write(node, bytes));
      if (how === "overwrite") await next(() => (node.bytes = node.bytes.slice(0, bytes.length)));
    },

    async copyOnServer(path, to, how, signal) {
      const next = <Result>(effect: () => Result) => step({ method: "copyOnServer", path }, effect, signal);
      const { bytes } = await next(() => account.open(path, "read"));
      const node = await next(() =>
        how === "overwrite"
          ? Object.assign(account.open(to, "write"), { bytes: new Uint8Array() })
          : account.create(to, "file", NEW_FILE_MODES[how]),
      );
      if (!canCopyOnServer) await next(() => account.write(node, bytes.subarray(0, (bytes.length >> 13) << 12)));
      await next(() => account.write(node, bytes));
    },

    async expectUpload() {},

    async compare(path, localPath, length, signal) {
      const { bytes } = await step({ method: "compare", path }, () => account.open(path, "read"), signal);
      if (!startsWith(bytes, startOf(localPath, length))) throw new AppError("sourceChanged");
    },

    hashLocal: async (localPath, length) => createHash("sha256").update(startOf(localPath, length)).digest("hex"),

    /** Nothing shrinks here, since the fake has no compressor to run. */
    sampleRatio: async () => 1,

    async openFile(path, _options, signal) {
      let closed = false;
      const next = async <Result>(effect: () => Result, signal?: AbortSignal) => {
        if (closed) throw new AppError("closed");
        return step({ method: "openFile", path }, effect, signal);
      };
      const node = await next(() => account.open(path, "read"), signal);
      return {
        stat: statOf(node),
        read: (offset, length, signal) =>
          next(() => {
            if (offset < 0 || length > MAX_RANGE) throw new AppError("badRequest");
            return { bytes: node.bytes.slice(offset, offset + length), stat: statOf(node) };
          }, signal),
        close: async () => void (closed = true),
      };
    },

    async copy(request, onProgress, signal) {
      const next = <Result>(effect: () => Result) => step({ method: "copy", path: request.remotePath }, effect, signal);
      const { source, sourceModifiedAt, partial, write } = await next(() => startCopy(request));
      const bytes = source();
      const { bytesDone: offset = 0, bytesTotal = 0, sourceModifiedAt: earlier } = request.resume ?? {};
      const unchanged = earlier === sourceModifiedAt || (request.direction === "down" && bytes.length > bytesTotal);
      if (request.resume && !(unchanged && startsWith(partial, bytes.subarray(0, offset)))) {
        throw new AppError("sourceChanged");
      }
      for (const bytesDone of [(offset + bytes.length) >> 1, bytes.length]) {
        await next(() => write(bytes.subarray(0, bytesDone)));
        if (!startsWith(source(), bytes)) throw new AppError("sourceChanged");
        onProgress({ bytesDone, bytesTotal: bytes.length, sourceModifiedAt });
      }
    },
  };
}

const startsWith = (bytes: Uint8Array, start: Uint8Array) =>
  Buffer.compare(bytes.subarray(0, start.length), start) === 0;
