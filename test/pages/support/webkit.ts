import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { LOOPBACK } from "../../../dev/processes/ports";
import { findProgram } from "../../../scripts/lib/programs";
import { freePort } from "../../harness/ports";
import { tempFolder } from "../../harness/temp-folder";
import { type Browser, type TouchStep, WINDOW } from "./browser";

/** WebDriver gives each named key a private-use character. */
const KEYS = {
  Backspace: "\ue003",
  Tab: "\ue004",
  Enter: "\ue006",
  Shift: "\ue008",
  Control: "\ue009",
  Alt: "\ue00a",
  Escape: "\ue00c",
  Space: "\ue00d",
  PageUp: "\ue00e",
  PageDown: "\ue00f",
  End: "\ue010",
  Home: "\ue011",
  ArrowLeft: "\ue012",
  ArrowUp: "\ue013",
  ArrowRight: "\ue014",
  ArrowDown: "\ue015",
  Delete: "\ue017",
  F5: "\ue035",
  Meta: "\ue03d",
};

/** Starts WebKitGTK on a display of its own, and returns a function that sends it one WebDriver command. */
async function startSession() {
  const programs = [findProgram("Xvfb", "Xvfb"), findProgram("WebKitGTK's driver", "WebKitWebDriver")];
  const xvfb = spawn(programs[0], ["-displayfd", "1", "-nolisten", "tcp"], { stdio: ["ignore", "pipe", "ignore"] });
  const [[display], port, home] = await Promise.all([once(xvfb.stdout, "data"), freePort(), tempFolder()]);
  const driver = spawn(programs[1], [`--host=${LOOPBACK}`, `--port=${port}`], {
    stdio: "ignore",
    env: {
      DISPLAY: `:${parseInt(display)}`,
      HOME: home.path,
      LANG: "C.UTF-8",
      NO_AT_BRIDGE: "1",
      // Compositing with no graphics card takes most of a core.
      WEBKIT_DISABLE_COMPOSITING_MODE: "1",
    },
  });
  const ended = Promise.all([once(driver, "exit"), once(xvfb, "exit")]);

  async function request(method: string, route: string, body?: object) {
    const response = await fetch(`http://${LOOPBACK}:${port}/${route}`, { method, body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKit refused ${route}: ${value.error}: ${value.message}`);
    return value;
  }

  async function stopPrograms() {
    driver.kill();
    xvfb.kill();
    await ended;
    await home.remove();
  }

  try {
    while (driver.exitCode === null && !(await request("GET", "status").catch(() => false))) await sleep(50);
    const { sessionId } = await request("POST", "session", { capabilities: {} });
    return {
      send: (command: string, body?: object) => request(body ? "POST" : "GET", `session/${sessionId}/${command}`, body),
      stop: () => request("DELETE", `session/${sessionId}`).finally(stopPrograms),
    };
  } catch (error) {
    await stopPrograms();
    throw error;
  }
}

/**
 * Starts the iPhone's browser engine. Hardware keys and clicks are real. The driver has no input method and no touch
 * screen, so a script fires those events in the order that iOS does, and WebKit's own editor changes the text.
 */
export async function startWebKit(): Promise<Browser> {
  const { send, stop } = await startSession();
  // The browser's own toolbar takes some of the height.
  await send("window/rect", { width: WINDOW.width, height: WINDOW.height + 100 });
  const evaluate = (script, argument) =>
    send("execute/sync", {
      script: `return (${script})(...arguments)`,
      args: argument === undefined ? [] : [argument],
    });

  return {
    evaluate,
    stop,
    async visit(url) {
      await send("url", { url });
      await send("frame", { id: 0 });
    },
    press(key) {
      const values = key.split(/\+(?=.)/).map((name) => KEYS[name] ?? name);
      const actions = [
        ...values.map((value) => ({ type: "keyDown", value })),
        ...values.toReversed().map((value) => ({ type: "keyUp", value })),
      ];
      return send("actions", { actions: [{ type: "key", id: "keyboard", actions }] });
    },
    click({ x, y }) {
      const actions = [
        { type: "pointerMove", x: Math.round(x), y: Math.round(y) },
        { type: "pointerDown", button: 0 },
        { type: "pointerUp", button: 0 },
      ];
      return send("actions", { actions: [{ type: "pointer", id: "mouse", actions }] });
    },
    compose: (text) => evaluate(inputText, { text, composing: true }),
    commit: (text) => evaluate(inputText, { text, composing: false }),
    deleteBackward: () => evaluate(() => void document.execCommand("delete")),
    touch: (...steps) => evaluate(fireTouches, steps),
    async screenshot() {
      // The driver waits for the next paint, which on a still page never comes.
      await evaluate(
        () => void document.documentElement.animate({ opacity: [1, 0.99] }, { duration: 100, iterations: 50 }),
      );
      return Buffer.from(await send("screenshot"), "base64");
    },
  };
}

/** Runs in the page. WebKit commits a composition by deleting it and then inserting the result. */
function inputText({ text, composing }: { text: string; composing: boolean }) {
  const fire = (type: string, data: string) =>
    document.activeElement.dispatchEvent(new CompositionEvent(type, { data, bubbles: true }));

  function replaceComposed(inputType: string, data: string) {
    const label = (event: Event) =>
      Object.defineProperties(event, { isComposing: { value: true }, inputType: { value: inputType } });
    for (let left = [...window.composed].length; left > 0; left--)
      getSelection().modify("extend", "backward", "character");
    for (const type of ["beforeinput", "input"]) addEventListener(type, label, true);
    document.execCommand(data ? "insertText" : "delete", false, data);
    for (const type of ["beforeinput", "input"]) removeEventListener(type, label, true);
    window.composed = data;
  }

  // A composition ends, with no event, when anything else changes its text.
  const { value, textContent } = document.activeElement;
  if (!(value ?? textContent).includes(window.composed ?? "\0")) window.composed = "";

  if (composing) {
    if (!window.composed) fire("compositionstart", "");
    fire("compositionupdate", text);
    replaceComposed("insertCompositionText", text);
  } else if (window.composed) {
    replaceComposed("deleteCompositionText", "");
    replaceComposed("insertFromComposition", text);
    window.composed = "";
    fire("compositionend", text);
  } else {
    document.execCommand("insertText", false, text);
  }
}

/** Runs in the page. Every event of a touch goes to the element on which it began. */
function fireTouches(steps: TouchStep[]) {
  for (const { type, points, time } of steps) {
    if (type === "touchStart") window.touched = document.elementFromPoint(points[0].x, points[0].y);
    const touches = points.map(({ x, y }) => ({ clientX: x, clientY: y }));
    const event = new Event(type.toLowerCase(), { bubbles: true, cancelable: true });
    window.touched.dispatchEvent(
      Object.defineProperties(event, { touches: { value: touches }, timeStamp: { value: time } }),
    );
  }
}
