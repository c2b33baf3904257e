import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { openStore } from "~/store";
import { createTestCore, reaches } from "../../test/fakes/core";
import { sendSnippet } from "./send";

let core, server, session, asked, answers;

beforeEach(async () => {
  vi.useFakeTimers();
  core = createTestCore();
  server = core.services.transport.addServer("web.test:22", { signIn: [{ password: "pw" }] });
  core.answerPrompts({ hostKey: () => true });
  session = core.sessions.open(await core.addHost({ password: "pw" }));
  await reaches(session, "open");
  await pass(0);
  asked = [];
  answers = {};
});
afterEach(() => vi.useRealTimers());

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const snippet = (body) => ({ body, variables: body.includes("{{v}}") ? [{ name: "v" }] : [] });

/** A question with no entry in `answers` is declined. */
async function ask(question) {
  asked.push(question);
  return answers[question]?.();
}

const dialogue = {
  askValues: () => ask("values"),
  confirm: (_request, _text, reason) => ask(reason),
  sayUnsafe: (_request, { hazard }) => ask(hazard),
  sayNotConnected: () => void asked.push("notConnected"),
};

async function send(delivery, body) {
  await sendSnippet({ session, snippet: snippet(body), delivery }, dialogue);
  return [server.shell.input, ...asked];
}

function setBracketedPaste(bracketedPaste) {
  session.terminal.receive({ type: "drawn", through: 1, modes: { bracketedPaste, sequences: "" } });
}

async function reconnect() {
  server.dropLinks();
  await pass(2000);
  await reaches(session, "open");
}

describe("from the drawer", () => {
  test.each([
    ["insert", "ls", false, ["ls"]],
    ["insert", "ls\n", false, ["", "insertWouldRun"]],
    ["insert", "a\nb\n", true, ["\x1b[200~a\rb\r\x1b[201~"]],
    ["run", "ls\n", false, ["ls\r"]],
    ["run", "a\nb", true, ["", "severalLines"]],
    ["run", "ls {{v}}", false, ["", "values"]],
  ])("%s %j with bracketed paste %s, declining", async (delivery, body, bracketed, outcome) => {
    setBracketedPaste(bracketed);
    expect(await send(delivery, body)).toEqual(outcome);
  });

  test.each([
    ["insert", "a\nb", ["a\rb\r", "insertWouldRun"]],
    ["run", "a\nb", ["a\rb\r", "severalLines"]],
    ["run", "a\nb {{v}}", ["a\rb 'x y'\r", "values"]],
  ])("%s %j, agreeing", async (delivery, body, outcome) => {
    answers = { values: () => ["x y"], insertWouldRun: () => true, severalLines: () => true };
    expect(await send(delivery, body)).toEqual(outcome);
  });

  test("inserting asks when bracketed paste ended while values were typed", async () => {
    setBracketedPaste(true);
    answers.values = () => (setBracketedPaste(false), ["x"]);
    expect(await send("insert", "rm {{v}}\n")).toEqual(["", "values", "insertWouldRun"]);
  });

  test.each([
    ["run", "severalLines"],
    ["insert", "insertWouldRun"],
  ])("agreeing to %s does not hold for the shell after a reconnect", async (delivery, reason) => {
    answers[reason] = () => reconnect().then(() => true);
    expect(await send(delivery, "a\nb")).toEqual(["", reason, "reconnected"]);
  });

  test("says so when the session ended meanwhile", async () => {
    answers.values = () => (session.disconnect(), ["x"]);
    expect(await send("run", "ls {{v}}")).toEqual(["", "values", "notConnected"]);
  });
});

describe("at startup", () => {
  function start(body) {
    core.store.hosts.update(session.host.id, { startupSnippetId: core.addSnippet(snippet(body)) });
    return core.startupSnippets.attach(dialogue);
  }

  async function after(output, ms = 1000) {
    server.shell.print(output);
    await pass(ms);
    return [server.shell.input, ...asked];
  }

  test.each(["$ ", "# ", "web% ", "router#", "\x1b]0;web\x07\x1b[32m~$ \x1b[0m", "➜  ~ \x1b[?2004h"])(
    "runs once at the prompt %j",
    async (prompt) => {
      start("w");
      expect(await after(prompt)).toEqual(["w\r"]);
      expect(await after(prompt, 60_000)).toEqual(["w\r"]);
    },
  );

  test.each(["Welcome\r\n", "#####", "Disk: 93%", "New password: ", "\x1b[?2004hUpdate? [Y/n] "])(
    "waits for the prompt after %j",
    async (greeting) => {
      start("w");
      expect(await after(greeting, 9000)).toEqual([""]);
      expect(await after("\r\n$ ")).toEqual(["w\r"]);
    },
  );

  test("asks when no prompt comes", async () => {
    start("w");
    answers.noPrompt = () => true;
    expect(await after("λ ", 10_000)).toEqual(["w\r", "noPrompt"]);
  });

  test("asks when the user has typed first", async () => {
    start("w");
    await after("Welcome\r\n");
    session.terminal.receive({ type: "keys", text: "rm " });
    expect(await after("\x1b[?2004h$ rm ")).toEqual(["rm ", "noPrompt"]);
  });

  test("runs with no screen mounted", async () => {
    start("w")();
    expect(await after("$ ")).toEqual(["w\r"]);
  });

  test("keeps its question until a screen is mounted", async () => {
    start("a\nb")();
    expect(await after("$ ")).toEqual([""]);
    core.startupSnippets.attach(dialogue);
    await pass(0);
    expect(asked).toEqual(["severalLines"]);
  });

  test("asks before several lines", async () => {
    start("a\nb");
    expect(await after("$ ")).toEqual(["", "severalLines"]);
  });

  test("is called off by a drop before the prompt", async () => {
    start("w");
    await after("Welcome\r\n");
    await reconnect();
    expect(await after("$ ", 60_000)).toEqual([""]);
  });

  test("is called off by a drop while values are typed", async () => {
    let answer;
    answers.values = () => new Promise((resolve) => (answer = resolve));
    start("cd {{v}}");
    await after("$ ");
    await reconnect();
    answer(["x"]);
    expect(await after("$ ")).toEqual(["", "values"]);
  });
});

test("a saved snippet that the scanner refuses stays listed, and is never sent", async () => {
  const fields = { name: "Old", tags: [], runOnTap: true, sortIndex: 0, updatedAt: "2027-01-01T00:00:00Z" };
  core.store.snippets.put({ ...fields, ...snippet('echo "{{v}}"'), id: core.services.cipher.randomId() });
  const [saved] = openStore(core.services.keyValue).snippets.all();
  answers.values = () => ["$(reboot)"];

  for (const delivery of ["insert", "run"] as const) await sendSnippet({ session, snippet: saved, delivery }, dialogue);
  expect([server.shell.input, ...asked]).toEqual(["", "quoted", "quoted"]);
});
