import { AppError, throwIfAborted } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";

/** The engine's one function: a JSON request in, a JSON reply out. */
export type EngineCall = (request: string) => Promise<string>;

let lastToken = 0;

/** Something that the engine holds open, or with handle 0 the engine itself. */
export class EngineObject {
  constructor(
    private readonly send: EngineCall,
    readonly handle = 0,
  ) {}

  /** Calls a method and rejects only with an `AppError`. After `signal` aborts it still waits for the engine to stop. */
  async call<Result = void>(method: string, params?: object, signal?: AbortSignal): Promise<Result> {
    throwIfAborted(signal);
    const token = signal && ++lastToken;
    const cancel = (): void => void new EngineObject(this.send).call("cancel", { token }).catch(() => {});
    signal?.addEventListener("abort", cancel);
    try {
      const text = await this.send(JSON.stringify({ method, handle: this.handle, token, params }));
      const reply = JSON.parse(text) as { result?: Result | null; error?: ErrorCode };
      if (reply.error) throw new AppError(reply.error);
      return (reply.result ?? undefined) as Result;
    } catch (error) {
      throw error instanceof AppError ? error : new AppError("internal");
    } finally {
      signal?.removeEventListener("abort", cancel);
    }
  }

  /** Calls a method whose result is a new handle. */
  async open(method: string, params?: object, signal?: AbortSignal): Promise<EngineObject> {
    return this.at(await this.call<number>(method, params, signal));
  }

  at(handle: number): EngineObject {
    return new EngineObject(this.send, handle);
  }

  /** Ends the object and all that was opened on it. It may be repeated, and never rejects. */
  close(): Promise<void> {
    // Only an engine that is gone can fail here, and it has nothing left open.
    return this.call("close").catch(() => {});
  }
}
