import { createStore } from "zustand/vanilla";
import { AppError, hasCode } from "~/errors/app-error";
import type { RemotePath } from "~/ssh/sftp";
import { Emitter } from "~/utils/emitter";
import type { FileAccess } from "../file-access";
import type { SaveRequest } from "../save/request";
import type { FileCheck } from "./check";
import { encodeText, type MissingCharacter, type TextFormat } from "./codec";
import type { Draft, DraftContents } from "./drafts";
import type { Encoding } from "./encodings";
import type { Edit, PageSnapshot } from "./protocol";
import type { Refusal, Revision } from "./read-text";
import { Review, type WriteJob } from "./review";
import type { ServerCopy } from "./server-copy";

export type Job = "load" | WriteJob;

interface TextFileState {
  access: FileAccess;
  /** This counts how often the text has been loaded. At 0 there is none yet. */
  version: number;
  format: TextFormat;
  dirty: boolean;
  /** A save would change bytes that the user has not touched, so the text cannot be edited. */
  readOnly?: boolean;
  /** This is undefined until there has been a save whose previous text is known. */
  lastSave?: "undoable" | "undone";
  busy?: Job;
  failure?: { of: Job; error: unknown };
  refusal?: Refusal;
  /** The last save was refused, because the file's encoding lacks this character. */
  missing?: MissingCharacter;
}

interface RunningSave {
  stop: AbortController;
  /** A step that changes the file has been sent, and cannot be called back. */
  committed: boolean;
}

/** This class is a file in the editor. The text lives here, so it outlasts the web view, the screen and the connection. */
export class TextFile {
  readonly path: RemotePath;
  readonly state;
  readonly review: Review;
  /** This fires after each edit, load and save. Unlike `state`, it fires for every key. */
  readonly changed = new Emitter<void>();
  text: string;
  /** This is where the last edit ended. */
  cursor: number;
  /** With this, a new page carries on where the last one left off. It fits only the present text. */
  snapshot: PageSnapshot | undefined;

  private saving: RunningSave | undefined;

  constructor(
    readonly id: string,
    private readonly server: ServerCopy,
    readonly check: FileCheck,
    access: FileAccess,
    draft?: Draft,
  ) {
    const format = draft?.format ?? { encoding: "UTF-8", bom: false, lineEnding: "\n" };
    this.state = createStore<TextFileState>(() => ({ access, format, version: draft ? 1 : 0, dirty: Boolean(draft) }));
    this.review = new Review(server);
    this.path = server.path;
    this.text = draft?.text ?? "";
    this.cursor = draft?.cursor ?? 0;
  }

  async toDraft(): Promise<DraftContents> {
    const { path, text, cursor } = this;
    const { access, format } = this.state.getState();
    const account = { hostId: access.connection.host.id, asRoot: access.isRoot };
    return { ...account, path, text, cursor, format, ...(await this.server.toDraft()) };
  }

  actAs(access: FileAccess): void {
    this.state.setState({ access });
  }

  /** Takes the server's text in place of the user's, which stays if that fails or they type meanwhile. */
  load(encoding: Encoding = this.state.getState().format.encoding, listed = false): Promise<boolean> {
    return this.attempt("load", async (access) => {
      const abandoned = this.text;
      const { hostKey } = access.connection;
      const read = await this.server.open(access, encoding, listed);
      if (typeof read === "string") return this.state.setState({ refusal: read });
      if (this.text !== abandoned) return;

      this.server.startFrom(read, hostKey);
      this.text = read.text;
      this.cursor = Math.min(this.cursor, read.text.length);
      this.snapshot = undefined;
      this.state.setState(({ version, lastSave }) => ({
        version: version + 1,
        format: read.format,
        readOnly: !read.isExact,
        lastSave: lastSave === "undoable" && this.server.replaced ? lastSave : undefined,
      }));
    });
  }

  /** Applies edits that are in order and do not overlap. Those made to a text since replaced are dropped. */
  edit(version: number, edits: readonly Edit[]): void {
    const state = this.state.getState();
    if (version !== state.version || state.readOnly) return;

    let edited = "";
    let kept = 0;
    for (const [from, to, insert] of edits) {
      edited += this.text.slice(kept, from) + insert;
      kept = to;
    }
    this.cursor = edited.length;
    this.text = edited + this.text.slice(kept);
    this.snapshot = undefined;
    if (this.isDirty() !== state.dirty) this.state.setState({ dirty: !state.dirty });
    if (state.missing && !this.text.includes(state.missing.character)) this.state.setState({ missing: undefined });
    if (state.lastSave === "undone") this.state.setState({ lastSave: undefined });
    if (this.check.state.getState().run?.is === "passed") this.check.dismiss();
    this.review.followEdit(this.text);
    this.changed.emit();
  }

  keepSnapshot(version: number, snapshot: PageSnapshot): void {
    if (version === this.state.getState().version) this.snapshot = snapshot;
  }

  /** Resolves with whether it saved. Typing may go on meanwhile. The user has seen `overwriting`, and agreed to lose it. */
  async save(ask: SaveRequest["ask"], overwriting?: Revision): Promise<boolean> {
    const { text } = this;
    const { format, readOnly } = this.state.getState();
    if (readOnly) return false;
    return this.attempt("save", async (access, saving) => {
      const encoded = await encodeText({ text, format });
      if ("character" in encoded) {
        this.state.setState({ missing: encoded });
        throw new AppError("cancelled");
      }
      const revision = { text, format, bytes: encoded, isExact: true };
      const onCommit = () => (saving.committed = true);
      await this.server.write(access, revision, { ask, overwriting, signal: saving.stop.signal, onCommit });
      this.state.setState({ lastSave: this.server.replaced && "undoable" });
    });
  }

  /** Gives the server back the bytes that the last save replaced. The user's text stays, and is unsaved again. */
  async undoSave(ask: SaveRequest["ask"], overwriting?: Revision): Promise<boolean> {
    const { replaced } = this.server;
    if (!replaced || this.state.getState().lastSave !== "undoable") return false;
    return this.attempt("undo", async (access) => {
      await this.server.write(access, replaced, { ask, overwriting });
      this.state.setState({ lastSave: "undone" });
    });
  }

  /** Shows what `job` would change on the server. It resolves once the server's text has been read. */
  openReview(job: WriteJob, { isConflict = false } = {}): Promise<void> {
    const { access, format } = this.state.getState();
    const proposed = job === "undo" ? this.server.replaced?.text : this.text;
    return this.review.open(access, job, { text: proposed ?? this.text, format }, isConflict);
  }

  /** Waits until the host is connected, and resolves with whether it is. A failure counts as one of `job`. */
  connectFor(job: Job): Promise<boolean> {
    return this.attempt(job, async (access, { stop }) => {
      const lease = access.hold({ purpose: "files" });
      access.connection.reconnect();
      await lease.whenOpen(stop.signal).finally(() => lease.release());
    });
  }

  /** A save may have reached the server, although Whelk has not heard so. */
  get mayBeSaved(): boolean {
    return this.saving?.committed === true || this.server.isUncertain;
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

  private isDirty(): boolean {
    const { isUncertain, lastSeen } = this.server;
    return this.state.getState().version > 0 && (isUncertain || this.text !== lastSeen?.text);
  }

  private async attempt(job: Job, run: (access: FileAccess, saving: RunningSave) => Promise<void>): Promise<boolean> {
    const { access, busy } = this.state.getState();
    if (busy) return false;
    const saving = { stop: new AbortController(), committed: false };
    // Discarding stops only a save. An undo goes on after the user has left the file.
    if (job === "save") this.saving = saving;
    this.review.close();
    this.state.setState({ busy: job, failure: undefined, refusal: undefined, missing: undefined });
    try {
      await run(access, saving);
      return true;
    } catch (error) {
      if (!hasCode(error, "cancelled")) this.state.setState({ failure: { of: job, error } });
      // Nobody knows now which save was the last.
      if (job === "save" && this.server.isUncertain) this.state.setState({ lastSave: undefined });
      return false;
    } finally {
      this.saving = undefined;
      this.state.setState({ busy: undefined, dirty: this.isDirty() });
      this.changed.emit();
    }
  }
}
