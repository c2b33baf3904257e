import { createStore, type StoreApi } from "zustand/vanilla";
import type { RemotePath } from "~/ssh/sftp";
import { Emitter } from "~/utils/emitter";
import { parseFolderUrl } from "./folder-url";
import { SignalReader } from "./signal-reader";

export interface CopyRequest {
  text: string;
  /** This is false if the request came while the terminal was out of sight, where the user cannot have caused it. */
  wasInView: boolean;
}

/**
 * This class holds what programs have told the app. It reads output once, as it arrives, so it works for a tab that has
 * no page, and nothing happens again when a page is rebuilt from old output.
 */
export class ProgramSignals {
  /** The window title is one plain line, and is empty if no program has set one. */
  readonly title = createStore(() => "");
  /** This is true from a bell or a notification that came out of sight until the terminal is next in view. */
  readonly wantsAttention = createStore(() => false);
  /** This is the last text that a program asked to copy, until someone takes or refuses it. */
  readonly copyRequest = createStore<CopyRequest | null>(() => null);
  /** This fires with the text of each notification, and with an empty text for the bell. */
  readonly alerted = new Emitter<string>();

  private reader = new SignalReader();
  private folderUrls: { first: string; last: string } | undefined;

  constructor(private readonly visible: StoreApi<boolean>) {
    visible.subscribe((inView) => inView && this.wantsAttention.setState(false));
  }

  /** This is the folder that the shell last told. Another host's, as after a further `ssh`, does not count. */
  get folder(): RemotePath | undefined {
    if (!this.folderUrls) return undefined;
    const [first, last] = [this.folderUrls.first, this.folderUrls.last].map(parseFolderUrl);
    return first?.host === last?.host ? last?.path : undefined;
  }

  noteOutput(base64: string): void {
    const { title, alert, copy, folderUrl } = this.reader.read(base64);
    const wasInView = this.visible.getState();
    if (folderUrl) this.folderUrls = { first: this.folderUrls?.first ?? folderUrl, last: folderUrl };
    if (title !== undefined) this.title.setState(title);
    if (copy !== undefined) this.copyRequest.setState({ text: copy, wasInView }, true);
    if (alert === undefined) return;
    this.wantsAttention.setState(!wasInView);
    this.alerted.emit(alert);
  }

  noteShellEnd(): void {
    this.reader = new SignalReader();
    this.folderUrls = undefined;
    this.title.setState("");
  }
}
