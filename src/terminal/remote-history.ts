import { createStore } from "zustand/vanilla";
import type { HistoryEvent, HistoryRequest, TerminalCommand } from "./protocol";

/**
 * A source calls `onText` with the history, and may do so more than once, each time with more of its older lines. It
 * resolves with `program` if the request is for a drag, and a full-screen program should get that as arrow keys.
 */
export type HistorySource = (
  request: HistoryRequest,
  onText: (text: string) => void,
  signal: AbortSignal,
) => Promise<"history" | "program">;

export type HistoryStatus = "closed" | "loading" | "shown" | "failed";

/** Inside tmux, the lines that have left the screen are on the server. This class fetches them when the page asks. */
export class RemoteHistory {
  readonly status = createStore<HistoryStatus>(() => "closed");

  private source: HistorySource | undefined;
  private reading: AbortController | undefined;

  constructor(private readonly post: (command: TerminalCommand) => void) {}

  setSource(source: HistorySource | undefined): void {
    this.source = source;
    this.reset();
  }

  /** Returns the page to the live screen, and tells it where the history is. */
  reset(): void {
    this.receive({ type: "historyClosed" });
    this.post({ type: "historySource", isRemote: this.source !== undefined });
  }

  receive(event: HistoryEvent): void {
    if (event.type === "historyShown") return this.status.setState("shown");
    this.reading?.abort();
    this.status.setState(event.type === "historyWanted" ? "loading" : "closed");
    if (event.type === "historyWanted") void this.read(event.id, event.request);
  }

  private async read(id: number, request: HistoryRequest): Promise<void> {
    const { signal } = (this.reading = new AbortController());
    try {
      const owner = await this.source?.(request, (text) => this.post({ type: "history", id, text }), signal);
      if (owner === "program") this.post({ type: "noHistory", id, reason: "program" });
    } catch {
      if (signal.aborted) return;
      this.status.setState("failed");
      this.post({ type: "noHistory", id, reason: "failed" });
    }
  }
}
