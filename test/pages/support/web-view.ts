import { once } from "node:events";
import { createServer } from "node:http";
import { type WebSocket, WebSocketServer } from "ws";
import { Emitter } from "~/utils/emitter";
import { listen, LOOPBACK } from "../../../dev/processes/ports";
import type { Browser, Point, TouchStep } from "./browser";

export type WebView = Awaited<ReturnType<typeof startWebView>>;

/** Goes ahead of the page's policy, which governs only what follows it. tsx puts `__name` in the scripts to evaluate. */
const BRIDGE = `<script>{
  const app = new WebSocket("ws://" + location.host);
  const opened = new Promise((resolve) => (app.onopen = resolve));
  const postMessage = (json) => void opened.then(() => app.send(json));
  const report = (error) => postMessage(JSON.stringify({ type: "pageError", text: error + "\\n" + error?.stack }));
  app.onmessage = ({ data }) => dispatchEvent(new MessageEvent("message", { data }));
  addEventListener("error", (event) => report(event.error ?? event.message));
  addEventListener("unhandledrejection", (event) => report(event.reason));
  console.error = report;
  Object.assign(window, { ReactNativeWebView: { postMessage }, __name: (named) => named });
}</script>`;

/** Stands for the phone's web view: it shows one built page in a frame, and carries its messages to and from Node. */
export async function startWebView(browser: Browser) {
  const messages = new Emitter<{ type: string }>();
  /** What the page has thrown or logged as an error. */
  const errors: string[] = [];
  const documents: Record<string, string> = {};
  let size = { width: 390, height: 700 };
  let socket: WebSocket | undefined;

  const server = createServer(({ url }, response) =>
    response.setHeader("Content-Type", "text/html; charset=utf-8").end(documents[url]),
  );
  const sockets = new WebSocketServer({ server });
  const origin = `http://${LOOPBACK}:${await listen(server)}`;

  async function nextPageReady() {
    [socket] = await once(sockets, "connection");
    await new Promise<void>((resolve) => {
      socket.on("message", (json) => {
        const message = JSON.parse(String(json));
        if (message.type === "ready") resolve();
        else if (message.type === "pageError") errors.push(message.text);
        else messages.emit(message);
      });
    });
  }

  function unload() {
    socket?.removeAllListeners("message").terminate();
  }

  return {
    ...browser,
    messages,
    errors,
    touch: touchScreen(browser),
    post: (message: object) => socket.send(JSON.stringify(message)),

    /** Shows `html` in place of any other page. `noOrigin` is as on a phone, but WebKit lets no such frame take the focus. */
    async load(html: string, { noOrigin = false } = {}) {
      unload();
      documents["/page"] = html.replace("<head>", `<head>${BRIDGE}`);
      documents["/"] = `<!doctype html><body style="margin: 0">
        <iframe src="/page" ${noOrigin ? 'sandbox="allow-scripts"' : ""} width="${size.width}" height="${size.height}"
          style="border: 0" onload="contentWindow.focus()"></iframe>
        <script>onmessage = ({ data }) => Object.assign(document.querySelector("iframe"), data)</script>`;
      await Promise.all([nextPageReady(), browser.visit(origin)]);
    },

    /** Stands for turning the phone, or for the keyboard coming up. */
    resize(width: number, height: number) {
      size = { width, height };
      return browser.evaluate((to) => parent.postMessage(to, "*"), size);
    },

    /** Presses hardware keys, one after another. See `Browser.press`. */
    async press(...keys: string[]) {
      for (const key of keys) await browser.press(key);
    },

    /** Types ASCII text on a hardware keyboard. */
    type(text: string) {
      return this.press(...text);
    },

    /** Types on a soft keyboard that inserts each character by itself, as the iPhone's does. */
    async tapOut(text: string) {
      for (const character of text) await browser.commit(character);
    },

    /** Composes each text in turn, as Gboard and input methods do. `commit` ends the composition. */
    async compose(...updates: string[]) {
      for (const text of updates) await browser.compose(text);
    },

    /** Fires the event that the system's Paste command does. */
    paste(text: string) {
      return browser.evaluate((pasted) => {
        const clipboardData = new DataTransfer();
        clipboardData.setData("text/plain", pasted);
        document.activeElement.dispatchEvent(
          new ClipboardEvent("paste", { clipboardData, bubbles: true, cancelable: true }),
        );
      }, text);
    },

    /** The box of each element that matches `selector` and is shown. */
    boxes(selector: string): Promise<(Point & { width: number; height: number })[]> {
      return browser.evaluate(
        (all) =>
          [...document.querySelectorAll(all)]
            .map((each) => each.getBoundingClientRect().toJSON())
            .filter((box) => box.width > 0),
        selector,
      );
    },

    async stop() {
      unload();
      server.close().closeAllConnections();
    },
  };
}

/** Touches carry their own clock, so that a busy machine cannot turn a fling into a drag. */
function touchScreen(browser: Browser) {
  let time = 0;
  function step(type: TouchStep["type"], points: Point[], afterMs = 10): TouchStep {
    time = Math.max(time + afterMs, type === "touchStart" ? Date.now() : 0);
    return { type, points, time };
  }

  return {
    down: (...points: Point[]) => browser.touch(step("touchStart", points)),
    move: (...points: Point[]) => browser.touch(step("touchMove", points)),
    up: () => browser.touch(step("touchEnd", [])),
    tap: (point: Point) => browser.touch(step("touchStart", [point]), step("touchEnd", [])),
    async drag(from: Point, to: Point, { fling = false } = {}) {
      const move = (share: number) =>
        step("touchMove", [{ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }]);
      await browser.touch(step("touchStart", [from]), move(0.2));
      for (const share of [0.4, 0.6, 0.8, 1]) await browser.touch(move(share));
      await browser.touch(step("touchEnd", [], fling ? 5 : 200));
    },
  };
}
