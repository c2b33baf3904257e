import { createStore } from "zustand/vanilla";
import { hasCode } from "~/errors/app-error";
import type { RemotePath } from "~/ssh/sftp";
import type { FileAccess } from "../file-access";
import { wentUnanswered } from "../refusals";
import { type Permissions, readPermissions } from "../save/attributes";
import { contentsOf, type SaveRequest } from "../save/request";
import type { Saves } from "../save/saves";
import { encodeText, type TextFormat } from "./codec";
import type { Edit } from "./protocol";
import { readText, type Refusal } from "./read-text";

interface TextFileState {
  access: FileAccess;
  /** How often the text has come from the server. At 0 there is none yet. */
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

/** A file in the editor. The text lives here, so it outlasts the web view, the screen and the connection. */
export class TextFile {
  readonly state;
  text = "";
  /** Where the last edit ended. */
  cursor = 0;

  private format: TextFormat = { bom: false, lineEnding: "\n" };
  /** Undefined after a save that may or may not have taken effect. */
  private savedText: string | undefined = "";
  /** What the server holds unless somebody else has written to it. */
  private expected: Uint8Array[] = [];
  /** This is the key of the server that the text came from. */
  private hostKey: string | undefined;
  /** The file is given these if it has to be created again. */
  private permissions: Promise<Permissions | undefined> | undefined;
  private saving: RunningSave | undefined;

  constructor(
    private readonly saves: Saves,
    access: FileAccess,
    readonly path: RemotePath,
  ) {
    this.state = createStore<TextFileState>(() => ({ access, version: 0, dirty: false }));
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
      const permissions = readPermissions(access, this.path).catch(() => undefined);
      const read = await readText(sftp, this.path);
      if (typeof read === "string") return this.state.setState({ refusal: read });
      if (this.text !== abandoned) return;

      this.text = this.savedText = read.text;
      this.format = read.format;
      this.expected = [read.bytes];
      this.hostKey = hostKey;
      this.permissions = permissions;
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
    return this.saving?.committed === true || this.expected.length > 1;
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
    access.requireServer(this.hostKey);
    const { text, format, path, expected } = this;
    const bytes = encodeText({ text, format });
    try {
      await this.saves.write(access, {
        path,
        contents: contentsOf(bytes),
        expected,
        permissions: await this.permissions,
        ask,
        signal: saving.stop.signal,
        onCommit: () => (saving.committed = true),
      });
    } catch (error) {
      if (saving.committed && wentUnanswered(error)) {
        this.expected = [...expected, bytes];
        this.savedText = undefined;
      }
      throw error;
    }
    this.expected = [bytes];
    this.savedText = text;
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
    }
  }
}
