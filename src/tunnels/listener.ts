import { AppError } from "~/errors/app-error";
import type { Forward } from "~/ssh/forward";
import type { Port } from "./ports";
import { rebindDelay, type Refusal } from "./refusal";

interface ListenerOwner {
  open(firstTry: boolean): Promise<Forward>;
  onListening(): void;
  onRefused(refusal: Refusal): void;
}

/** Asks for a port until it listens there. After `close` it reports nothing, and leaves nothing open. */
export class Listener {
  private forward: Forward | undefined;
  private closed = false;
  private firstRefusedAt: number | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly port: Port,
    private readonly owner: ListenerOwner,
  ) {
    this.unsubscribe = port.freed.subscribe(() => this.bind());
    this.bind();
  }

  /** Asks for the port now. If it has the port already, it listens there afresh. */
  bind(): void {
    void this.port.inTurn(async () => {
      clearTimeout(this.retry);
      if (this.closed) return;
      try {
        if (this.forward) return await this.forward.rebind();
        this.forward = await this.owner.open(this.firstRefusedAt === undefined);
        this.firstRefusedAt = undefined;
        if (!this.closed) this.owner.onListening();
      } catch (error) {
        await this.unbind();
        if (!this.closed) this.refused(error);
      }
    });
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.retry);
    this.unsubscribe();
    void this.port.inTurn(() => this.unbind());
  }

  private async unbind(): Promise<void> {
    await this.forward?.close();
    this.forward = undefined;
  }

  private refused(error: unknown): void {
    const code = error instanceof AppError ? error.code : "internal";
    // The host's connection is about to learn of this too, and decides what follows.
    if (code === "connectionLost" || code === "closed") return;
    this.firstRefusedAt ??= Date.now();
    const refusal = { code, waitedMs: Date.now() - this.firstRefusedAt };
    const delay = rebindDelay(refusal);
    if (delay) this.retry = setTimeout(() => this.bind(), delay);
    this.owner.onRefused(refusal);
  }
}
