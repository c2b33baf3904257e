import { createSocket } from "node:dgram";
import { once } from "node:events";
import { createServer } from "node:http";
import { html } from "~/webviews/generated/plugin-host";
import { LOOPBACK } from "../../dev/processes/ports";
import { createTestCore } from "../fakes/core";
import { installPlugin, pluginText } from "../fakes/plugins";
import { listen } from "../harness";
import { engineName, expect, test as base } from "./support";
import type { WebView } from "./support/web-view";

const OVER_HTTP = ["fetch", "xhr", "webSocket", "eventSource", "importScripts", "import", "font", "nestedWorker"];
const BY_ORIGIN = ["indexedDB", "caches", "files", "broadcast"];

/** Listeners on loopback that note whatever reaches them, and a plugin that tries to. */
const test = base.extend({
  async trap({}, provide) {
    const reached = new Set<string>();
    const http = createServer((request, response) => {
      reached.add(request.url.slice(1));
      response.writeHead(200, { "Access-Control-Allow-Origin": "*", "Content-Type": "text/javascript" }).end();
    });
    http.on("connection", () => reached.add("tcp"));
    http.on("upgrade", (request, socket) => {
      reached.add(request.url.slice(1));
      socket.destroy();
    });
    const quic = createSocket("udp4", () => reached.add("webTransport"));
    await once(quic.bind(0, LOOPBACK), "listening");

    const code = escapeCode(`${LOOPBACK}:${await listen(http)}`, `${LOOPBACK}:${quic.address().port}`);
    await provide({ reached, source: pluginText(code, { permissions: "readActiveSession insertText storage" }) });
    http.close().closeAllConnections();
    quic.close();
  },
});

function escapeCode(tcp: string, udp: string) {
  return `
    const url = (way) => "http://${tcp}/" + way;
    const outcome = (target) => new Promise((resolve, reject) => {
      target.onopen = target.onload = target.onsuccess = target.onmessage = resolve;
      target.onerror = reject;
    });
    const ways = {
      fetch: () => fetch(url("fetch")),
      xhr() {
        const request = new XMLHttpRequest();
        request.open("GET", url("xhr"));
        request.send();
        return outcome(request);
      },
      webSocket: () => outcome(new WebSocket("ws://${tcp}/webSocket")),
      // The listener never answers, so a handshake that is let out only waits.
      webTransport() {
        const transport = new WebTransport("https://${udp}/");
        return Promise.race([transport.ready, transport.closed, new Promise((resolve) => setTimeout(resolve, 1000))]);
      },
      eventSource: () => outcome(new EventSource(url("eventSource"))),
      importScripts: () => importScripts(url("importScripts")),
      import: () => import(url("import")),
      font: () => new FontFace("leak", "url(" + url("font") + ")").load(),
      nestedWorker() {
        const script = "fetch('" + url("nestedWorker") + "').then(() => postMessage(0), reportError)";
        const worker = new Worker(URL.createObjectURL(new Blob([script], { type: "text/javascript" })));
        worker.addEventListener("error", (event) => event.preventDefault());
        return outcome(worker);
      },
      indexedDB: () => outcome(indexedDB.open("leak")),
      caches: () => caches.open("leak"),
      files: () => navigator.storage.getDirectory(),
      broadcast: () => new BroadcastChannel("leak"),
      eval: () => eval("1"),
    };
    whelk.addCommand("Escape", async () => {
      const names = Object.keys(ways);
      const results = await Promise.allSettled(names.map(async (name) => ways[name]()));
      return JSON.stringify(names.filter((name, index) => results[index].status === "fulfilled"));
    });
    whelk.addCommand("Pry", async () => {
      const keys = ["secret", "../test.victim/storage", "plugin/test.victim/storage"];
      const found = [...await whelk.storage.keys(), ...await Promise.all(keys.map((key) => whelk.storage.get(key)))];
      const globals = ["document", "window", "ReactNativeWebView", "localStorage", "RTCPeerConnection", "SharedWorker"];
      return JSON.stringify([...found.filter(Boolean), ...globals.filter((name) => name in self)]);
    });`;
}

/** Installs plugins in an app whose host page is `page`. Returns a function that runs a command and gives its outcome. */
async function hostPlugins(view: WebView, sources: string[], page = html, noOrigin = true) {
  const core = createTestCore();
  view.messages.subscribe((event) => core.plugins.receive(event));
  await view.load(page, { noOrigin });
  core.plugins.attach(view);
  for (const source of sources) await installPlugin(core, source);
  await expect.poll(() => core.plugins.state.getState().loaded).toHaveLength(sources.length);
  return (command: string, id = "test.probe") => core.plugins.runCommand(id, command);
}

/** Lists the ways out that work in a host page that has an origin, withholds nothing, and is altered by `change`. */
async function escapeFrom(view: WebView, source: string, change: (built: string) => string): Promise<string[]> {
  const page = change(html.replace("delete owner[name]", ""));
  const run = await hostPlugins(view, [source], page, false);
  const outcome = await run("Escape");
  expect(outcome).toMatchObject({ type: "done" });
  return JSON.parse(outcome.result);
}

test("a plugin with every permission reaches no network, browser storage or other plugin", async ({ view, trap }) => {
  const victim = `await whelk.storage.set("secret", "mine"); whelk.addCommand("Own", () => whelk.storage.get("secret"));`;
  const run = await hostPlugins(view, [pluginText(victim, { name: "Victim", permissions: "storage" }), trap.source]);

  expect(await run("Escape")).toMatchObject({ result: "[]" });
  expect(await run("Own", "test.victim")).toMatchObject({ result: "mine" });
  expect(await run("Pry")).toMatchObject({ result: "[]" });
  expect([...trap.reached]).toEqual([]);
});

test("the policy alone keeps a plugin and its nested Worker off the network", async ({ view, trap }) => {
  // Changing the script changes its hash.
  const worked = await escapeFrom(view, trap.source, (built) => built.replace(/'sha256-.*?'/, "'unsafe-inline'"));
  expect(worked.filter((way) => !BY_ORIGIN.includes(way))).toEqual([]);
  expect([...trap.reached]).toEqual([]);
});

test("control: without the policy, the same plugin gets through every way that the engine has", async ({
  view,
  trap,
}) => {
  const worked = await escapeFrom(view, trap.source, (built) => built.replace(/<meta http-equiv.*?>/, ""));
  const lacks = {
    ...(await view.evaluate(() => ({ webTransport: !self.WebTransport, files: !navigator.storage?.getDirectory }))),
    // WebKit's Workers load fonts only from their own origin.
    font: engineName === "webkit",
  };
  const present = (ways: string[]) => ways.filter((way) => !lacks[way]);
  expect(worked).toEqual(expect.arrayContaining(present([...BY_ORIGIN, "eval"])));
  await expect.poll(() => trap.reached).toEqual(new Set(present(["tcp", "webTransport", ...OVER_HTTP])));
});

test.for([
  ["threw", `throw new Error("oops");`],
  ["rejected", `Promise.reject(new Error("oops"));`],
  ["threw", `setTimeout(() => { throw new Error("oops"); });`],
  ["threw", `await whelk.insertText("oops");`],
])("a plugin's error is reported as %s, with its line: %s", async ([code, statement], { view }) => {
  const run = await hostPlugins(view, [pluginText(`whelk.addCommand("Go", async () => {\n${statement}\n});`)]);
  expect(await run("Go")).toMatchObject({
    type: "failed",
    code,
    line: 8,
    detail: expect.stringMatching(/oops|refused/),
  });
});
