import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createTestCore } from "../../../test/fakes/core";
import { APPROVAL_TIMEOUT_MS, linksIn } from "./banners";

const BANNER = "# To authenticate, visit: https://login.example/a/1f\n";
let core, server, host, approve;
const waiting = () => core.prompts.state.getState().waiting;

beforeEach(async () => {
  vi.useFakeTimers();
  core = createTestCore();
  const approval = new Promise<void>((resolve) => (approve = resolve));
  server = core.services.transport.addServer("web.test:22", { banner: BANNER, approval });
  host = await core.addHost();
  core.answerPrompts({ hostKey: () => true });
});
afterEach(() => vi.useRealTimers());

async function after(ms, session) {
  await vi.advanceTimersByTimeAsync(ms);
  const { state, failure } = session.status.getState();
  return [failure?.code ?? state, ...waiting().map(({ question }) => question.banner)];
}

test("a banner with a link is shown for as long as the server waits", async () => {
  const session = core.sessions.open(host);
  expect(await after(APPROVAL_TIMEOUT_MS - 1000, session)).toEqual(["authenticating", BANNER]);
  approve();
  expect(await after(0, session)).toEqual(["open"]);
});

test("a banner that the next step follows at once raises no question", async () => {
  approve();
  const prompts = core.answerPrompts({ approval: () => undefined });
  expect(await after(60_000, core.sessions.open(host))).toEqual(["open"]);
  expect(prompts.map(({ kind }) => kind)).not.toContain("approval");
});

test("a banner with no link is shown, and earns no more time", async () => {
  server.script.banner = "One moment\n";
  const session = core.sessions.open(host);
  expect(await after(14_000, session)).toEqual(["authenticating", "One moment\n"]);
  expect(await after(1000, session)).toEqual(["unreachable"]);
});

test("Start again dials anew, and Cancel hangs up", async () => {
  const session = core.sessions.open(host);
  for (const answer of ["startAgain", "startAgain", "startAgain", undefined]) {
    expect(await after(1000, session)).toEqual(["authenticating", BANNER]);
    waiting()[0].answer(answer);
  }
  expect([await after(0, session), core.services.transport.dials.length, server.connections.size]).toEqual([
    ["closed"],
    4,
    0,
  ]);
});

test("a connection that is lost while the user is in the browser is made again", async () => {
  const session = core.sessions.open(host);
  await after(90_000, session);
  server.dropLinks();
  approve();
  expect(await after(0, session)).toEqual(["open"]);
});

test("a reconnect shows the link, and a restored tab waits for a tap", async () => {
  approve();
  const session = core.sessions.open(host);
  await after(0, session);
  server.script.approval = new Promise(() => {});
  server.dropLinks();
  expect(await after(60_000, session)).toEqual(["reconnecting", BANNER]);
  core.sessions.close(session);
  expect(await after(60_000, core.sessions.open(host, { connect: "silently" }))).toEqual(["needsAnswer"]);
});

test.each([
  ["See https://a.example/x?y=1#z.", ["https://a.example/x?y=1#z"]],
  ["(http://a.example:8080/b), <https://b.example>", ["http://a.example:8080/b", "https://b.example"]],
  ["https://bank.example@other.example/", ["https://bank.example"]],
  ["请访问https://a.example/1。https://a.example/1", ["https://a.example/1"]],
  ["javascript:alert(1) whelk://hosts tel:1", []],
])("the links in %j", (text, urls) => expect(linksIn(text).map(({ url }) => url)).toEqual(urls));
