import { createStore } from "zustand/vanilla";
import type { Lease } from "~/connections/lease";
import type { Cipher } from "~/services/security";
import type { RemotePath } from "~/ssh/sftp";
import type { Store } from "~/store";
import type { FileAccess } from "../file-access";
import type { Files } from "../files";
import type { Saves } from "../save/saves";
import { FileCheck } from "./check";
import type { Drafts } from "./drafts";
import { ServerCopy } from "./server-copy";
import { TextFile } from "./text-file";

interface EditorState {
  file?: TextFile;
  /** The user has gone to the terminal, and means to come back to the file. */
  isSetAside?: boolean;
  wrap: boolean;
}

interface EditorContext {
  store: Store;
  files: Files;
  saves: Saves;
  cipher: Cipher;
}

/** Holds the one file that is being edited, also if its screen is taken away. */
export class Editor {
  readonly state = createStore<EditorState>(() => ({ wrap: true }));

  private lease: Lease | undefined;
  private unsubscribes: (() => void)[] = [];

  constructor(
    private readonly context: EditorContext,
    readonly drafts: Drafts,
  ) {}

  /** Connects again for the open file, which goes on through `access`. */
  reconnect(access: FileAccess): void {
    this.state.getState().file?.actAs(access);
    this.hold("asking");
  }

  /**
   * Opens a file, or its draft. An open file with unsaved changes stays, and is returned in its place. `listed` says that
   * a listing has just shown a regular file, which saves a round trip.
   */
  open(access: FileAccess, path: RemotePath, { listed = false } = {}): TextFile {
    const { file: current } = this.state.getState();
    if (current?.state.getState().dirty) return current;

    const { store, files, saves, cipher } = this.context;
    const hostId = access.connection.host.id;
    const newId = (): string => cipher.randomId();
    const draft = this.drafts.state.getState().waiting.find((kept) => kept.hostId === hostId && kept.path === path);
    const check = new FileCheck({ stored: store.fileChecks, files, newId }, hostId, path);
    const file = new TextFile(draft?.id ?? newId(), new ServerCopy(saves, cipher, path, draft), check, access, draft);
    this.setFile(file);
    if (draft) this.drafts.keep(file);
    else void file.load(undefined, listed);
    return file;
  }

  /** Lets go of the file and of any changes to it, including its draft and those that a save has yet to write. */
  close(file: TextFile): void {
    if (this.state.getState().file === file) this.setFile(undefined);
  }

  /** Call this when the screen goes away with no word from the user. */
  closeIfSaved(file: TextFile): void {
    if (!file.state.getState().dirty && !this.state.getState().isSetAside) this.close(file);
  }

  /** Says whether the file stays open without its screen, even if it is saved. */
  setAside(isSetAside: boolean): void {
    this.state.setState({ isSetAside });
  }

  private setFile(file: TextFile | undefined): void {
    const { file: previous } = this.state.getState();
    for (const unsubscribe of this.unsubscribes.splice(0)) unsubscribe();
    if (previous) {
      previous.stopSaving();
      previous.check.close();
      this.drafts.remove(previous.id);
    }
    if (file) {
      this.unsubscribes = [
        file.state.subscribe(({ access }, earlier) => access !== earlier.access && this.hold("never")),
        file.changed.subscribe(() =>
          file.state.getState().dirty ? this.drafts.keep(file) : this.drafts.remove(file.id),
        ),
      ];
    }
    this.state.setState({ file, isSetAside: false });
    this.hold("never");
  }

  /** The open file keeps its host connected, also after the tab's shell has ended. */
  private hold(connect: "asking" | "never"): void {
    const previous = this.lease;
    this.lease = this.state.getState().file?.state.getState().access.hold({ purpose: "files", connect });
    previous?.release();
  }
}
