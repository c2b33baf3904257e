import { AppError, throwIfAborted } from "~/errors/app-error";
import type { ErrorCode } from "~/errors/codes";
import type { Methods, Opened } from "./methods";

/** The engine's one function takes a JSON request and gives a JSON reply. */
export type EngineCall = (request: string) => Promise<string>;

interface Engine {
  call: EngineCall;
  onPanic: (error: AppError) => void;
}

let lastToken = 0;

/** This stands for something that the engine holds open, or with handle 0 for the engine itself. */
export class EngineObject<Value = unknown> {
  private streamEnded = false;

  constructor(
    private readonly engine: Engine,
    readonly handle = 0,
  ) {}

  /** Calls a method and rejects only with an `AppError`. After `signal` aborts it still waits for the engine to stop. */
  async call<Name extends keyof Methods>(
    method: Name,
    ...[params, signal]: [...Parameters<Methods[Name]>, signal?: AbortSignal] & { 1?: AbortSignal }
  ): Promise<ReturnType<Methods[Name]>> {
    throwIfAborted(signal);
    const token = signal ? ++lastToken : 0;
    const cancel = (): void => void this.root.call("cancel", { token }).catch(() => {});
    signal?.addEventListener("abort", cancel);
    try {
      const text = await this.engine.call(JSON.stringify({ method, handle: this.handle, token, params }));
      const reply = JSON.parse(text) as { result?: unknown; error?: ErrorCode; stack?: string[] };
      if (!reply.error) return (reply.result ?? undefined) as ReturnType<Methods[Name]>;
      const error = new AppError(reply.error);
      if (reply.stack) this.engine.onPanic(withGoStack(error, reply.stack));
      throw error;
    } catch (cause) {
      throw cause instanceof AppError ? cause : new AppError("internal", { cause });
    } finally {
      signal?.removeEventListener("abort", cancel);
    }
  }

  at<Streamed>({ handle }: Opened<Streamed>): EngineObject<Streamed> {
    return new EngineObject(this.engine, handle);
  }

  /** Waits for all that the object's stream has produced since the last read. Gives undefined once it has ended. */
  async read(signal?: AbortSignal): Promise<Value | undefined> {
    while (!this.streamEnded) {
      const { value, done } = await this.root.call("read", { handle: this.handle }, signal);
      throwIfAborted(signal);
      this.streamEnded = done;
      if (value !== null) return value as Value;
    }
    return undefined;
  }

  async readEach(onValue: (value: Value) => void, signal?: AbortSignal): Promise<void> {
    for (let value = await this.read(signal); value !== undefined; value = await this.read(signal)) onValue(value);
  }

  /** Ends the object and all that was opened on it. It may be repeated, and never rejects. */
  close(): Promise<void> {
    // Only an engine that is gone can fail here, and it has nothing left open.
    return this.root.call("close", { handle: this.handle }).catch(() => {});
  }

  private get root(): EngineObject {
    return new EngineObject(this.engine);
  }
}

/** Writes Go's `function:line` frames as JavaScript does, which is the form that a crash report keeps. */
function withGoStack(error: AppError, frames: string[]): AppError {
  const lines = frames.map((frame) => {
    const [name = "", line] = frame.split(":");
    return `    at go_${name.replace(/\W+/g, "_")} (engine:${line}:0)`;
  });
  return Object.assign(error, { stack: [`AppError: ${error.message}`, ...lines].join("\n") });
}
