import { AppError } from "~/errors/app-error";
import { baseName, joinPath, parentPath, pathNames } from "~/ssh/remote-path";
import type { RemotePath, RemoteStat } from "~/ssh/sftp";

export const FAKE_HOME = "/home/demo";
export const FAKE_USER = { uid: 1000, gid: 1000 };
export const ROOT_USER = { uid: 0, gid: 0 };

export interface DiskNode extends Omit<RemoteStat, "size"> {
  bytes: Uint8Array;
  children: Map<RemotePath, DiskNode>;
  target?: RemotePath;
  /** A bind mount: it can be written, but not renamed, replaced or removed. */
  mounted?: boolean;
}

type Traits = Partial<Pick<DiskNode, "mode" | "uid" | "gid" | "modifiedAt" | "mounted">>;

/** A server's files, as a test sets and inspects them: by absolute path, through no symlink, with no permission check. */
export class FakeDisk {
  /** Ticks at every change, so that no two changes share a time. */
  clock = 1_700_000_000;
  /** The bytes of file content that fit. */
  capacity = Infinity;
  readonly root = this.newNode("directory", ROOT_USER);

  constructor() {
    this.folder("/home", ROOT_USER).folder(FAKE_HOME);
  }

  /** Like the next three, it makes any missing folders above, and everything belongs to `FAKE_USER` by default. */
  file(path: RemotePath, content: string | Uint8Array, traits?: Traits): this {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : Uint8Array.from(content);
    return this.put(path, this.newNode("file", { bytes, ...traits }));
  }

  folder(path: RemotePath, traits?: Traits): this {
    return this.put(path, Object.assign(this.find(path) ?? this.newNode("directory"), traits));
  }

  symlink(path: RemotePath, target: RemotePath): this {
    return this.put(path, this.newNode("symlink", { target, mode: 0o777 }));
  }

  fifo(path: RemotePath): this {
    return this.put(path, this.newNode("special"));
  }

  find(path: RemotePath): DiskNode | undefined {
    return pathNames(path).reduce<DiskNode | undefined>((node, name) => node?.children.get(name), this.root);
  }

  text(path: RemotePath): string | undefined {
    const node = this.find(path);
    return node && new TextDecoder("utf-8", { ignoreBOM: true }).decode(node.bytes);
  }

  /** Every path under `folder`, sorted. */
  paths(folder: RemotePath = "/"): RemotePath[] {
    const names = [...(this.find(folder)?.children.keys() ?? [])].sort();
    return names.map((name) => joinPath(folder, name)).flatMap((path) => [path, ...this.paths(path)]);
  }

  freeBytes(): number {
    if (this.capacity === Infinity) return Infinity;
    return this.paths().reduce((free, path) => free - this.find(path)!.bytes.length, this.capacity);
  }

  newNode(kind: DiskNode["kind"], traits?: Partial<DiskNode>): DiskNode {
    const mode = kind === "directory" ? 0o755 : 0o644;
    const empty = { bytes: new Uint8Array(), children: new Map() };
    return { kind, mode, modifiedAt: ++this.clock, ...FAKE_USER, ...empty, ...traits };
  }

  private put(path: RemotePath, node: DiskNode): this {
    if (!path.startsWith("/")) throw new AppError("badRequest");
    if (!this.find(parentPath(path))) this.folder(parentPath(path));
    this.find(parentPath(path))!.children.set(baseName(path), node);
    return this;
  }
}
