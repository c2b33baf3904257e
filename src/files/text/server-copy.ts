import type { Cipher } from "~/services/security";
import type { RemotePath } from "~/ssh/sftp";
import type { FileAccess } from "../file-access";
import { ifMissing, wentUnanswered } from "../refusals";
import { type Permissions, readPermissions } from "../save/attributes";
import { sameBytes } from "../save/in-place";
import { contentsOf, type SaveRequest } from "../save/request";
import type { Saves } from "../save/saves";
import { encodeText } from "./codec";
import type { Draft, DraftContents } from "./drafts";
import type { Encoding } from "./encodings";
import { readText, type Refusal, type Revision } from "./read-text";

/** This class reads and writes the server's copy of an edited file, and knows what that copy should hold. */
export class ServerCopy {
  /** The server held this when Whelk last heard. It is undefined for a draft until the server has been asked. */
  lastSeen: Revision | undefined;
  /** The last write replaced this. It is undefined if the user overwrote something that was never read as text. */
  replaced: Revision | undefined;
  /** A write may or may not have taken effect. */
  isUncertain = false;

  /** The server holds one of these unless somebody else has written to it. A draft keeps only their hashes. */
  private expected: { contents: Uint8Array[]; sha256: string[] } = { contents: [], sha256: [] };
  /** This is the key of the server that the text came from. */
  private hostKey: string | undefined;
  /** The file is given these if it has to be created again. */
  private permissions: Permissions | undefined;
  private readingPermissions: Promise<unknown> | undefined;
  private readonly encodingDraft: Promise<unknown> | undefined;

  constructor(
    private readonly saves: Saves,
    private readonly cipher: Cipher,
    readonly path: RemotePath,
    draft?: Draft,
  ) {
    if (!draft) return;
    const { contents } = (this.expected = { contents: [] as Uint8Array[], sha256: draft.expectedSha256 });
    // A save may have arrived just before the app ended.
    this.encodingDraft = encodeText(draft).then((bytes) => "character" in bytes || contents.push(bytes));
    this.hostKey = draft.hostKey;
    this.permissions = draft.permissions;
  }

  async toDraft(): Promise<Pick<DraftContents, "hostKey" | "permissions" | "expectedSha256">> {
    await this.encodingDraft;
    const { hostKey, permissions, expected } = this;
    const hashed = await Promise.all(expected.contents.map((bytes) => this.cipher.sha256(bytes)));
    return { hostKey, permissions, expectedSha256: [...new Set([...expected.sha256, ...hashed])] };
  }

  /** Reads the file and its permissions from wherever `access` leads. Pass the result to `startFrom` to edit it. */
  async open(access: FileAccess, encoding: Encoding, listed: boolean): Promise<Revision | Refusal> {
    const sftp = await access.sftp();
    await this.saves.log.recover(access);
    this.readingPermissions = readPermissions(access, this.path).then(
      (permissions) => (this.permissions = permissions),
      () => {},
    );
    return readText(sftp, this.path, encoding, listed);
  }

  startFrom(revision: Revision, hostKey: string | undefined): void {
    const isSame =
      hostKey === this.hostKey &&
      this.lastSeen?.text === revision.text &&
      sameBytes(this.lastSeen.bytes, revision.bytes);
    // Undoing a save that somebody else has since built on would drop their changes without a question.
    if (!isSame) this.replaced = undefined;
    this.hostKey = hostKey;
    this.expectOnly(revision);
  }

  /** Reads what the file holds now on the server that it came from. It resolves with undefined if the file is gone. */
  async read(access: FileAccess, encoding: Encoding): Promise<Revision | Refusal | undefined> {
    const sftp = await access.sftp();
    access.requireServer(this.hostKey);
    await this.saves.log.recover(access);
    return readText(sftp, this.path, encoding).catch(ifMissing);
  }

  /** Tells whether a write would replace `revision` without a question. */
  async expects({ bytes }: Revision): Promise<boolean> {
    await this.encodingDraft;
    const { contents, sha256 } = this.expected;
    if (contents.some((each) => sameBytes(each, bytes))) return true;
    return sha256.length > 0 && sha256.includes(await this.cipher.sha256(bytes));
  }

  /** Writes `revision`. The user has agreed to lose `overwriting`, so only some other change raises a question. */
  async write(
    access: FileAccess,
    revision: Revision,
    {
      ask,
      signal,
      onCommit,
      overwriting,
    }: Pick<SaveRequest, "ask" | "signal" | "onCommit"> & { overwriting?: Revision },
  ): Promise<void> {
    await access.sftp();
    access.requireServer(this.hostKey);
    await Promise.all([
      this.readingPermissions,
      this.encodingDraft,
      this.recogniseByHash(access, revision.format.encoding),
    ]);

    let replaced = overwriting ?? this.lastSeen;
    let committed = false;
    try {
      await this.saves.write(access, {
        path: this.path,
        contents: contentsOf(revision.bytes),
        expected: overwriting ? [overwriting.bytes] : this.expected.contents,
        permissions: this.permissions,
        signal,
        ask(question) {
          if (question === "changed") replaced = undefined;
          return ask(question);
        },
        onCommit() {
          committed = true;
          onCommit?.();
        },
      });
    } catch (error) {
      if (committed && wentUnanswered(error)) {
        this.expected.contents.push(revision.bytes);
        this.lastSeen = replaced;
        this.isUncertain = true;
      }
      throw error;
    }
    this.replaced = replaced;
    this.expectOnly(revision);
  }

  /** Expects what the server holds, if that is what the draft was made from. */
  private async recogniseByHash(access: FileAccess, encoding: Encoding): Promise<void> {
    if (this.expected.sha256.length === 0) return;
    const found = await this.read(access, encoding);
    if (typeof found !== "object" || !this.expected.sha256.includes(await this.cipher.sha256(found.bytes))) return;
    this.expected.contents.push(found.bytes);
    this.lastSeen = found;
  }

  private expectOnly(revision: Revision): void {
    this.lastSeen = revision;
    this.expected = { contents: [revision.bytes], sha256: [] };
    this.isUncertain = false;
  }
}
