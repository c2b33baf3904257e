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
  const cache = "cache";
  async function send(method: string, url: string, body?: Blob | string) {
    const response = await fetch(url, { method, body });
    if (!response.ok) throw new Error(`The engine host answered ${response.status} to ${method}.`);
  }

  function at(id: string): ScratchFile {
    const names = id.split("/");
    const url = engineUrl(address, "files", cache, ...names);
    return {
      id,
      path: `${address.scratch}/${cache}/${id}`,
      downloadUrl: url,
      put: (body) => send("PUT", url, body),
      append: (body) => send("PATCH", url, body),
      makeFolder: () => send("POST", url),
      removeFile: () => send("DELETE", url),
      remove: () => send("DELETE", engineUrl(address, "files", cache, names[0]!)),
    };
  }

  return {
    at,
    reserve: async (name) => at(`${crypto.randomUUID()}/${name}`),
    removeAll: () => send("DELETE", engineUrl(address, "files", cache)),
  };
}
