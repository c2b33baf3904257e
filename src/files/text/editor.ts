import { createStore } from "zustand/vanilla";
import type { Lease } from "~/connections/lease";
import type { RemotePath } from "~/ssh/sftp";
import type { FileAccess } from "../file-access";
import type { Saves } from "../save/saves";
import { TextFile } from "./text-file";

/** Holds the one file that is being edited, also if its screen is taken away. */
export class Editor {
  readonly state = createStore<{ file?: TextFile; wrap: boolean }>(() => ({ wrap: true }));

  private lease: Lease | undefined;

  constructor(private readonly saves: Saves) {
    let unsubscribe: (() => void) | undefined;
    this.state.subscribe(({ file }, before) => {
      if (file === before.file) return;
      unsubscribe?.();
      unsubscribe = file?.state.subscribe(({ access }, earlier) => access !== earlier.access && this.hold("never"));
      this.hold("never");
    });
  }

  /** Connects again for the open file, which goes on through `access`. */
  reconnect(access: FileAccess): void {
    this.state.getState().file?.actAs(access);
    this.hold("asking");
  }

  /** A file with unsaved changes stays, and is returned in place of the one asked for. */
  open(access: FileAccess, path: RemotePath): TextFile {
    const { file: current } = this.state.getState();
    if (current?.state.getState().dirty) return current;

    const file = new TextFile(this.saves, access, path);
    void file.load();
    this.state.setState({ file });
    return file;
  }

  /** Lets go of the file and of any changes to it, including those that a save has yet to write. */
  close(file: TextFile): void {
    const { file: current } = this.state.getState();
    if (current !== file) return;
    current?.stopSaving();
    this.state.setState({ file: undefined });
  }

  /** For a screen that goes away with no word from the user. */
  closeIfSaved(file: TextFile): void {
    if (!file.state.getState().dirty) this.close(file);
  }

  /** The open file keeps its host connected, also after the tab's shell has ended. */
  private hold(connect: "asking" | "never"): void {
    const previous = this.lease;
    this.lease = this.state.getState().file?.state.getState().access.hold({ purpose: "files", connect });
    previous?.release();
  }
}
