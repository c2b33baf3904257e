import { createSocket } from "node:dgram";
import { once } from "node:events";
import { createServer } from "node:http";
import type { Page } from "@playwright/test";
import { html } from "~/webviews/generated/plugin-host";
import { LOOPBACK } from "../../dev/processes/ports";
import { installPlugin, pluginText } from "../fakes/plugins";
import { listen } from "../harness";
import { pluginsOf } from "./plugin-driver";
import { expect, test as base } from "./support";

const OVER_HTTP = ["fetch", "xhr", "webSocket", "eventSource", "importScripts", "import", "font", "nestedWorker"];
const WAYS_OUT = [...OVER_HTTP, "webTransport"];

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

/** Runs the command "Escape" in the built host page, altered by `change`, as a page with an origin of its own. */
async function escapeFrom(page: Page, source: string, change: (built: string) => string): Promise<string[]> {
  const body = change(html.replace("delete this.Worker;delete this.BroadcastChannel;", ""));
  const server = createServer((_, response) => response.setHeader("Content-Type", "text/html").end(body));
  const said = new Promise<string>((resolve) => {
    void page.exposeFunction("toApp", (json) => JSON.parse(json).data && resolve(JSON.parse(json).data));
  });
  await page.addInitScript("ReactNativeWebView = { postMessage: (json) => window.toApp?.(json) }");
  await page.goto(`http://${LOOPBACK}:${await listen(server)}`).finally(() => server.close().closeAllConnections());

  const start = JSON.stringify({ type: "start", run: 1, source, command: "Escape" });
  await page.evaluate((data) => dispatchEvent(new MessageEvent("message", { data })), start);
  const message = JSON.parse(await said);
  expect(message).toMatchObject({ type: "done" });
  return JSON.parse(message.result);
}

// Chromium logs each attempt that fails.
test.afterEach(({ pageErrors }) => {
  const others = pageErrors.filter((text) => !/Content Security Policy|WebSocket|EventSource/.test(text));
  pageErrors.splice(0, Infinity, ...others);
});

test("a plugin with every permission reaches no network, browser storage or other plugin", async ({
  app,
  page,
  trap,
}) => {
  const plugins = pluginsOf(page);
  const victim = `await whelk.storage.set("secret", "mine"); whelk.addCommand("Own", () => whelk.storage.get("secret"));`;
  await app.openSession({
    async prepare(core) {
      await installPlugin(core, pluginText(victim, { name: "Victim", permissions: "storage" }));
      await installPlugin(core, trap.source);
    },
  });

  expect(await plugins.resultOf("Escape")).toBe("[]");
  expect(await plugins.resultOf("Own")).toBe("mine");
  expect(await plugins.resultOf("Pry")).toBe("[]");
  expect([...trap.reached]).toEqual([]);
});

test("the policy alone keeps a plugin and its nested Worker off the network", async ({ page, trap }) => {
  // Changing the script changes its hash.
  const worked = await escapeFrom(page, trap.source, (built) => built.replace(/'sha256-.*?'/, "'unsafe-inline'"));
  expect(worked).toEqual(["indexedDB", "caches", "files", "broadcast"]);
  expect([...trap.reached]).toEqual([]);
});

test("control: without the policy, the same plugin gets through every way", async ({ page, trap }) => {
  const worked = await escapeFrom(page, trap.source, (built) => built.replace(/<meta http-equiv.*?>/, ""));
  expect(worked).toEqual(expect.arrayContaining(["indexedDB", "caches", "files", "broadcast", "eval"]));
  await expect.poll(() => trap.reached).toEqual(new Set(["tcp", ...WAYS_OUT]));
});
