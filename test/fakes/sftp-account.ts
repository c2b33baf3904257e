import { AppError } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import { baseName, joinPath, parentPath, pathNames } from "~/ssh/remote-path";
import type { RemoteEntry, RemotePath, RemoteStat } from "~/ssh/sftp";

import { type DiskNode, FAKE_HOME, type FakeDisk } from "./sftp-disk";

const [READ, WRITE, SEARCH] = [4, 2, 1];
const UMASK = 0o022;

function check(condition: unknown, otherwise: ErrorCode): asserts condition {
  if (!condition) throw new AppError(otherwise);
}

export function statOf({ kind, mode, uid, gid, modifiedAt, bytes, target }: DiskNode): RemoteStat {
  return { kind, mode, uid, gid, modifiedAt, size: (target ?? bytes).length };
}

/** The disk as one user meets it, with POSIX's rules and the errors that the engine makes of OpenSSH's. */
export class FakeAccount {
  constructor(
    private readonly disk: FakeDisk,
    private readonly user: { uid: number; gid: number },
  ) {}

  /** The last name need not exist. */
  realPath(path: RemotePath, followLast = true): RemotePath {
    const names = pathNames(path);
    let here = path.startsWith("/") ? "/" : FAKE_HOME;
    for (let links = 0, name; (name = names.shift());) {
      this.folderAt(here, SEARCH);
      const next = name === ".." ? parentPath(here) : name === "." ? here : joinPath(here, name);
      const target = followLast || names.length > 0 ? this.disk.find(next)?.target : undefined;
      if (target) names.unshift(...pathNames(target));
      check(!target || ++links <= 40, "notFound");
      here = !target ? next : target.startsWith("/") ? "/" : here;
    }
    return here;
  }

  stat(path: RemotePath, followLast: boolean): RemoteStat {
    return statOf(this.node(path, followLast));
  }

  readLink(path: RemotePath): RemotePath {
    const { target } = this.node(path, false);
    check(target, "remoteFailure");
    return target;
  }

  list(path: RemotePath): RemoteEntry[] {
    return [...this.folderAt(this.realPath(path), READ).children].map(([name, node]) => ({ name, ...statOf(node) }));
  }

  create(path: RemotePath, kind: "file" | "directory" | "symlink", mode: number): DiskNode {
    const { existing, folder, name } = this.place(path);
    check(!existing, "alreadyExists");
    this.allow(folder, WRITE);
    const node = this.disk.newNode(kind, { ...this.user, mode: mode & ~UMASK });
    folder.children.set(name, node);
    return node;
  }

  open(path: RemotePath, purpose: "read" | "write"): DiskNode {
    return this.allow(this.regularFile(path), purpose === "read" ? READ : WRITE);
  }

  canWrite(path: RemotePath): boolean {
    return this.may(this.regularFile(path), WRITE);
  }

  /** Writes from the start without cutting, and on a full disk leaves what fitted. */
  write(node: DiskNode, bytes: Uint8Array): void {
    const fitting = bytes.subarray(0, node.bytes.length + Math.max(this.disk.freeBytes(), 0));
    const result = new Uint8Array(Math.max(node.bytes.length, fitting.length));
    result.set(node.bytes);
    result.set(fitting);
    Object.assign(node, { bytes: result, modifiedAt: ++this.disk.clock });
    check(fitting.length === bytes.length, "remoteDiskFull");
  }

  remove(path: RemotePath, asFolder: boolean): void {
    const { node, detach } = this.removable(path);
    check((node.kind === "directory") === asFolder, asFolder ? "notFound" : "remoteFailure");
    check(node.children.size === 0, "directoryNotEmpty");
    detach();
  }

  move(from: RemotePath, to: RemotePath, replace: boolean): void {
    const { existing, folder, name } = this.place(to);
    check(replace || !existing, "alreadyExists");
    const { node, detach } = this.removable(from);
    this.allow(folder, WRITE);
    check(!this.realPath(to, false).startsWith(`${this.realPath(from, false)}/`), "remoteFailure");
    if (existing) {
      this.removable(to);
      const alike = (existing.kind === "directory") === (node.kind === "directory");
      check(alike && existing.children.size === 0, "remoteFailure");
    }
    detach();
    folder.children.set(name, node);
  }

  chmod(path: RemotePath, mode: number): void {
    const node = this.node(path);
    check(this.owns(node), "permissionDenied");
    node.mode = mode & 0o7777;
  }

  setModifiedAt(path: RemotePath, seconds: number): void {
    const node = this.node(path);
    check(this.owns(node), "permissionDenied");
    node.modifiedAt = seconds;
  }

  chown(path: RemotePath, uid: number, gid: number): void {
    const node = this.node(path);
    const staysOwn = this.owns(node) && uid === node.uid && [node.gid, this.user.gid].includes(gid);
    check(this.user.uid === 0 || staysOwn, "permissionDenied");
    Object.assign(node, { uid, gid });
    if (node.kind === "file") node.mode &= node.mode & 0o010 ? ~0o6000 : ~0o4000;
  }

  private node(path: RemotePath, followLast = true): DiskNode {
    const node = this.disk.find(this.realPath(path, followLast));
    check(node, "notFound");
    return node;
  }

  private regularFile(path: RemotePath): DiskNode {
    const node = this.node(path);
    check(node.kind === "file", "notRegularFile");
    return node;
  }

  private folderAt(realPath: RemotePath, access: number): DiskNode {
    const node = this.disk.find(realPath);
    check(node?.kind === "directory", "notFound");
    return this.allow(node, access);
  }

  private place(path: RemotePath) {
    const real = this.realPath(path, false);
    return { existing: this.disk.find(real), folder: this.folderAt(parentPath(real), SEARCH), name: baseName(real) };
  }

  private removable(path: RemotePath) {
    const { existing: node, folder, name } = this.place(path);
    check(node, "notFound");
    this.allow(folder, WRITE);
    check(!(folder.mode & 0o1000) || this.owns(node) || this.owns(folder), "permissionDenied");
    check(!node.mounted, "remoteFailure");
    return { node, detach: () => folder.children.delete(name) };
  }

  private owns(node: DiskNode): boolean {
    return this.user.uid === 0 || this.user.uid === node.uid;
  }

  private may(node: DiskNode, access: number): boolean {
    const shift = this.user.uid === node.uid ? 6 : this.user.gid === node.gid ? 3 : 0;
    return this.user.uid === 0 || ((node.mode >> shift) & access) !== 0;
  }

  private allow(node: DiskNode, access: number): DiskNode {
    check(this.may(node, access), "permissionDenied");
    return node;
  }
}
