import { createStore } from "zustand/vanilla";
import { hasCode } from "~/errors/app-error";
import type { Cipher } from "~/services/security";
import type { RemotePath, Sftp } from "~/ssh/sftp";
import { Emitter } from "~/utils/emitter";
import type { FileAccess } from "../file-access";
import { ifMissing, wentUnanswered } from "../refusals";
import { type Permissions, readPermissions } from "../save/attributes";
import { contentsOf, type SaveRequest } from "../save/request";
import type { Saves } from "../save/saves";
import { encodeText, type TextFormat } from "./codec";
import type { Draft, DraftContents } from "./drafts";
import type { Edit } from "./protocol";
import { readText, type Refusal } from "./read-text";

interface TextFileState {
  access: FileAccess;
  /** This counts how often the text has been loaded. At 0 there is none yet. */
  version: number;
  dirty: boolean;
  busy?: "load" | "save";
  failure?: { of: "load" | "save"; error: unknown };
  refusal?: Refusal;
}

interface RunningSave {
  stop: AbortController;
  /** A step that changes the file has been sent, and cannot be called back. */
  committed: boolean;
}

/** This class is a file in the editor. The text lives here, so it outlasts the web view, the screen and the connection. */
export class TextFile {
  readonly id: string;
  readonly state;
  /** This fires after each edit, load and save. Unlike `state`, it fires for every key. */
  readonly changed = new Emitter<void>();
  text = "";
  /** This is where the last edit ended. */
  cursor = 0;

  private format: TextFormat = { bom: false, lineEnding: "\n" };
  /** This is undefined for a draft, and after a save that may or may not have taken effect. */
  private savedText: string | undefined = "";
  /** The server holds one of these unless somebody else has written to it. A draft keeps only their hashes. */
  private expected: { contents: Uint8Array[]; sha256: string[] } = { contents: [], sha256: [] };
  private saveWentUnanswered = false;
  /** This is the key of the server that the text came from. */
  private hostKey: string | undefined;
  /** The file is given these if it has to be created again. */
  private permissions: Permissions | undefined;
  private readingPermissions: Promise<unknown> | undefined;
  private saving: RunningSave | undefined;

  constructor(
    private readonly saves: Saves,
    private readonly cipher: Cipher,
    access: FileAccess,
    readonly path: RemotePath,
    draft?: Draft,
  ) {
    this.id = draft?.id ?? cipher.randomId();
    this.state = createStore<TextFileState>(() => ({ access, version: draft ? 1 : 0, dirty: Boolean(draft) }));
    if (!draft) return;
    this.text = draft.text;
    this.cursor = draft.cursor;
    this.format = draft.format;
    this.savedText = undefined;
    // A save may have arrived just before the app ended.
    this.expected = { contents: [encodeText(draft)], sha256: draft.expectedSha256 };
    this.hostKey = draft.hostKey;
    this.permissions = draft.permissions;
  }

  async toDraft(): Promise<DraftContents> {
    const { path, text, cursor, format, hostKey, permissions, expected } = this;
    const { connection, isRoot: asRoot } = this.state.getState().access;
    const hashed = await Promise.all(expected.contents.map((bytes) => this.cipher.sha256(bytes)));
    const expectedSha256 = [...new Set([...expected.sha256, ...hashed])];
    return { hostId: connection.host.id, hostKey, asRoot, path, text, cursor, format, expectedSha256, permissions };
  }

  actAs(access: FileAccess): void {
    this.state.setState({ access });
  }

  /** Takes the server's text in place of the user's, which stays if that fails or they type meanwhile. */
  load(): Promise<boolean> {
    return this.attempt("load", async (access) => {
      const abandoned = this.text;
      const { hostKey } = access.connection;
      const sftp = await access.sftp();
      await this.saves.log.recover(access);
      this.readingPermissions = readPermissions(access, this.path).then(
        (permissions) => (this.permissions = permissions),
        () => {},
      );
      const read = await readText(sftp, this.path);
      if (typeof read === "string") return this.state.setState({ refusal: read });
      if (this.text !== abandoned) return;

      this.text = read.text;
      this.format = read.format;
      this.setSaved(read.text, read.bytes);
      this.hostKey = hostKey;
      this.cursor = Math.min(this.cursor, read.text.length);
      this.state.setState(({ version }) => ({ version: version + 1 }));
    });
  }

  /** Applies edits that are in order and do not overlap. Those made to a text since replaced are dropped. */
  edit(version: number, edits: readonly Edit[]): void {
    const state = this.state.getState();
    if (version !== state.version) return;

    let edited = "";
    let kept = 0;
    for (const [from, to, insert] of edits) {
      edited += this.text.slice(kept, from) + insert;
      kept = to;
    }
    this.cursor = edited.length;
    this.text = edited + this.text.slice(kept);
    if (this.isDirty() !== state.dirty) this.state.setState({ dirty: !state.dirty });
    this.changed.emit();
  }

  /** Resolves with whether it saved. Typing may go on meanwhile. */
  save(ask: SaveRequest["ask"]): Promise<boolean> {
    if (this.state.getState().busy) return Promise.resolve(false);
    const saving: RunningSave = { stop: new AbortController(), committed: false };
    this.saving = saving;
    return this.attempt("save", (access) => this.write(access, ask, saving).finally(() => (this.saving = undefined)));
  }

  /** A save may have reached the server, although Whelk has not heard so. */
  get mayBeSaved(): boolean {
    return this.saving?.committed === true || this.saveWentUnanswered;
  }

  /** Stops a save that has not yet touched the file, and tells whether there was one. It may take time to end. */
  stopSaving(): boolean {
    this.saving?.stop.abort();
    return this.saving?.committed === false;
  }

  /** Resolves once no load or save is running. */
  async whenIdle(): Promise<void> {
    if (!this.state.getState().busy) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = this.state.subscribe(({ busy }) => busy || resolve(unsubscribe()));
    });
  }

  private async write(access: FileAccess, ask: SaveRequest["ask"], saving: RunningSave): Promise<void> {
    const { text, format, path } = this;
    const bytes = encodeText({ text, format });
    const sftp = await access.sftp();
    access.requireServer(this.hostKey);
    await Promise.all([this.readingPermissions, this.recogniseByHash(access, sftp)]);
    try {
      await this.saves.write(access, {
        path,
        contents: contentsOf(bytes),
        expected: this.expected.contents,
        permissions: this.permissions,
        ask,
        signal: saving.stop.signal,
        onCommit: () => (saving.committed = true),
      });
    } catch (error) {
      if (saving.committed && wentUnanswered(error)) {
        this.expected.contents.push(bytes);
        this.saveWentUnanswered = true;
        this.savedText = undefined;
      }
      throw error;
    }
    this.setSaved(text, bytes);
  }

  /** Expects what the server holds, if that is what the draft was made from. */
  private async recogniseByHash(access: FileAccess, sftp: Sftp): Promise<void> {
    const { contents, sha256 } = this.expected;
    if (sha256.length === 0) return;
    await this.saves.log.recover(access);
    const read = await readText(sftp, this.path).catch(ifMissing);
    if (typeof read === "object" && sha256.includes(await this.cipher.sha256(read.bytes))) contents.push(read.bytes);
  }

  private setSaved(text: string, bytes: Uint8Array): void {
    this.savedText = text;
    this.expected = { contents: [bytes], sha256: [] };
    this.saveWentUnanswered = false;
  }

  private isDirty(): boolean {
    return this.text !== this.savedText;
  }

  private async attempt(job: "load" | "save", run: (access: FileAccess) => Promise<void>): Promise<boolean> {
    const { access, busy } = this.state.getState();
    if (busy) return false;
    this.state.setState({ busy: job, failure: undefined, refusal: undefined });
    try {
      await run(access);
      return true;
    } catch (error) {
      if (!hasCode(error, "cancelled")) this.state.setState({ failure: { of: job, error } });
      return false;
    } finally {
      this.state.setState({ busy: undefined, dirty: this.isDirty() });
      this.changed.emit();
    }
  }
}
