import type { Call, WorkerMessage } from "~/sandbox/messages";
import type { Reply } from "~/sandbox/protocol";

export interface RuntimeSettings {
  command: string | undefined;
  mostMessages: number;
  detailLength: number;
}

type StartTimer = (callback: (...args: unknown[]) => void, ms?: number, ...args: unknown[]) => number;

interface WorkerScope
  extends
    Pick<Window, "addEventListener">,
    Record<"setTimeout" | "setInterval", StartTimer>,
    Record<"clearTimeout" | "clearInterval", (id: number) => void> {
  postMessage(data: unknown): void;
}

/**
 * Runs inside a plugin's Worker, and returns the function that runs the plugin with its `whelk` object. It travels
 * there as text, so it can use nothing outside itself. The plugin can tamper with it, so the app relies on none of it.
 */
export function runtime(scope: WorkerScope, settings: RuntimeSettings): (main: (whelk: object) => unknown) => void {
  const { postMessage, setTimeout, setInterval, clearTimeout } = scope;
  const commands = new Map<string, () => unknown>();
  const calls = new Map<number, (reply: Reply) => void>();
  const timers = new Set<number>();
  let sent = 0;

  // Stopping a busy Worker can take seconds, in which a flood would fill the queue of a thread that terminals share.
  scope.postMessage = (data) => {
    if (sent++ > settings.mostMessages) throw new RangeError("Too many messages");
    postMessage(data);
  };
  const send = (message: WorkerMessage) => scope.postMessage(JSON.stringify(message));

  const counted =
    (start: StartTimer): StartTimer =>
    (callback, ms, ...args) => {
      const id = start(() => {
        if (start === setTimeout) timers.delete(id);
        callback(...args);
      }, ms);
      timers.add(id);
      return id;
    };
  scope.setTimeout = counted(setTimeout);
  scope.setInterval = counted(setInterval);
  scope.clearTimeout = scope.clearInterval = (id) => timers.delete(id) && clearTimeout(id);

  function call(method: Call["method"], ...args: unknown[]) {
    const id = sent;
    send({ type: "call", id, method, args });
    // Made here, so that its stack leads to the plugin's line.
    const refusal = new Error(`${method} was refused`);
    return new Promise((resolve, reject) => {
      calls.set(id, ({ value, refused: code }) => (code ? reject(Object.assign(refusal, { code })) : resolve(value)));
    });
  }

  function fail(code: "threw" | "rejected", error: unknown) {
    const frames = String((error as Error | null)?.stack).matchAll(/blob:\S+:(\d+):\d+/g);
    const line = Array.from(frames, (frame) => Number(frame[1])).find((number) => number > 1);
    send({ type: "failed", code, detail: String(error).slice(0, settings.detailLength), line });
  }

  scope.addEventListener("message", ({ data }: MessageEvent<Reply>) => {
    calls.get(data.id)?.(data);
    calls.delete(data.id);
  });
  scope.addEventListener("unhandledrejection", (event) => {
    event.preventDefault();
    fail("rejected", event.reason);
  });

  const whelk = {
    addCommand(title: string, run: () => unknown) {
      if (typeof run !== "function") throw new TypeError("addCommand takes a title and a function");
      if (commands.has(title)) throw new Error(`Two commands are titled "${title}"`);
      commands.set(title, run);
    },
    readActiveSession: () => call("readActiveSession"),
    insertText: (text: string) => call("insertText", text),
    storage: {
      get: (key: string) => call("storage.get", key).then((json): unknown => json && JSON.parse(json as string)),
      set: (key: string, value: unknown) => call("storage.set", key, JSON.stringify(value)),
      remove: (key: string) => call("storage.remove", key),
      keys: () => call("storage.keys"),
    },
  };

  /** A command may return any value. A value that has no text, such as a function, shows nothing. */
  function resultText(value: unknown): string | undefined {
    if (["string", "number", "bigint"].includes(typeof value) || value instanceof Error) return String(value);
    try {
      return JSON.stringify(value ?? undefined, null, 2);
    } catch (error) {
      // The command did its work, so a result that JSON cannot hold is explained and is not a failure.
      return String(error);
    }
  }

  async function run(main: (api: object) => unknown) {
    await main(whelk);
    const { command } = settings;
    if (command && !commands.has(command)) throw new Error(`"${command}" was not added this time`);
    const result = command && resultText(await commands.get(command)?.());
    // An unhandled rejection is reported a turn after it happens, so it takes two quiet turns to be done.
    for (let quiet = 0; quiet < 2; quiet = calls.size + timers.size > 0 ? 0 : quiet + 1) {
      await new Promise((resolve) => setTimeout(resolve, 1));
    }
    send({ type: "done", commands: [...commands.keys()], result });
  }

  return (main) => void run(main).catch((error: unknown) => fail("threw", error));
}
