// The engine host's client. It runs in the browser as well as in Node, so it imports nothing from either.

/** Plain JSON, to be handed to a page. */
export interface EngineAddress {
  url: string;
  token: string;
  scratch: string;
}

export interface EngineClient {
  /** The engine's one function. It rejects once the socket has ended. */
  call: (request: string) => Promise<string>;
  /** Ends the socket, and with it every connection made through it. */
  close(): void;
}

export interface ScratchFile {
  /** This is the file's path within the scratch folder's cache. */
  readonly id: string;
  /** The engine finds the file at this path. */
  readonly path: string;
  /** This address serves the file as an attachment. */
  readonly downloadUrl: string;
  put(body: Blob | string): Promise<void>;
  append(body: Blob): Promise<void>;
  makeFolder(): Promise<void>;
  /** Deletes the file alone. */
  removeFile(): Promise<void>;
  /** Deletes the folder that was reserved for it. */
  remove(): Promise<void>;
}

export function engineUrl(address: EngineAddress, ...segments: string[]): string {
  return `${address.url}/${segments.map(encodeURIComponent).join("/")}?token=${address.token}`;
}

/** Opens an engine of the caller's own. It can be called at once. */
export function connectEngine(address: EngineAddress, Socket: typeof WebSocket = WebSocket): EngineClient {
  const socket = new Socket(engineUrl(address, "engine").replace(/^http/, "ws"));
  const pending = new Map<string, { resolve(reply: string): void; reject(error: Error): void }>();
  const unsent: string[] = [];
  const gone = () => new Error("The engine host is not connected.");
  let lastId = 0;

  socket.onopen = () => unsent.splice(0).forEach((message) => socket.send(message));
  socket.onmessage = ({ data }: { data: string }) => {
    const id = data.slice(0, data.indexOf(" "));
    pending.get(id)?.resolve(data.slice(id.length + 1));
    pending.delete(id);
  };
  socket.onerror = socket.onclose = () => {
    pending.forEach((call) => call.reject(gone()));
    pending.clear();
  };

  return {
    call: (request) =>
      new Promise((resolve, reject) => {
        if (socket.readyState > socket.OPEN) throw gone();
        const id = String(++lastId);
        const message = `${id} ${request}`;
        pending.set(id, { resolve, reject });
        if (socket.readyState === socket.OPEN) socket.send(message);
        else unsent.push(message);
      }),
    close: () => socket.close(),
  };
}

/** The engine's scratch folder. `reserve` names a new folder there, which the engine host makes along with its file. */
export function scratchFiles(address: EngineAddress): {
  reserve(name: string): Promise<ScratchFile>;
  at(id: string): ScratchFile;
  removeAll(): Promise<void>;
} {
  const change = sendingInBatches(engineUrl(address, "files"));

  function at(id: string): ScratchFile {
    const path = `cache/${id}`;
    return {
      id,
      path: `${address.scratch}/${path}`,
      downloadUrl: engineUrl(address, "files", ...path.split("/")),
      put: (body) => change("put", path, body),
      append: (body) => change("append", path, body),
      makeFolder: () => change("makeFolder", path),
      removeFile: () => change("remove", path),
      remove: () => change("remove", path.split("/", 2).join("/")),
    };
  }

  return {
    at,
    reserve: async (name) => at(`${crypto.randomUUID()}/${name}`),
    removeAll: () => change("remove", "cache"),
  };
}

type Change = (action: "put" | "append" | "makeFolder" | "remove", path: string, body?: Blob | string) => Promise<void>;

/** A request costs a browser more than the app spends on a small file, so the changes that come during one share the next. */
function sendingInBatches(url: string): Change {
  let previous: Promise<unknown> = Promise.resolve();
  let next: { form: FormData; sent: Promise<void> } | undefined;

  async function send(form: FormData): Promise<void> {
    next = undefined;
    const response = await fetch(url, { method: "POST", body: form });
    if (!response.ok) throw new Error(`The engine host refused a change: ${await response.text()}`);
  }

  return (action, path, body) => {
    if (!next) {
      const form = new FormData();
      next = { form, sent: previous.then(() => send(form)) };
      previous = next.sent.catch(() => {});
    }
    // A form would change the line ends of a string.
    next.form.append(
      `${action} ${encodeURIComponent(path)}`,
      typeof body === "string" ? new Blob([body]) : (body ?? ""),
    );
    return next.sent;
  };
}
