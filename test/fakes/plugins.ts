import { readPluginFile } from "../../src/sandbox/plugin-file";

/** The text of a plugin file. `code` starts on line 7. */
export function pluginText(code = "", { name = "Probe", version = "1.0.0", permissions = "" } = {}) {
  const fields = { id: `test.${name.toLowerCase()}`, name, version, permissions };
  const manifest = Object.entries(fields).map(([field, value]) => `// @${field} ${value}`);
  return ["// ==WhelkPlugin==", ...manifest, "// ==/WhelkPlugin==", code, ""].join("\n");
}

/** Reads text or bytes as if the user had picked them. */
export function readPlugin(core, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  const picked = { read: async (limit) => bytes.slice(0, limit), release: async () => {} };
  return readPluginFile(core.services.cipher, picked);
}

export async function installPlugin(core, content) {
  const file = await readPlugin(core, content);
  core.plugins.installed.install(file);
  return core.store.plugins.get(file.manifest.id);
}

/** A host page that runs nothing. The test plays each Worker. */
export class FakeHostPage {
  /** Every Worker so far. */
  readonly workers = [];
  readonly kill: () => void;

  constructor(plugins) {
    this.kill = plugins.attach({
      post: ({ type, run, reply, source, command }) => {
        const worker = this.workers.find((other) => other.run === run);
        if (type === "stop") worker.stopped = true;
        if (type === "reply") worker.replies.push(reply);
        if (type !== "start") return;
        const sendRaw = (data) => plugins.receive({ type: "message", run, data });
        const send = (message) => sendRaw(JSON.stringify(message));
        this.workers.push({ run, source, command, stopped: false, replies: [], sendRaw, send });
      },
    });
  }

  get live() {
    return this.workers.filter((worker) => !worker.stopped);
  }
}
