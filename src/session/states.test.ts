import fc from "fast-check";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { hasEnded } from "~/connections/status";
import { createTestCore } from "../../test/fakes/core";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/**
 * These states may follow each state, except in the tab that the user has just acted on. `connecting` comes again for the
 * next hop and for a redial, and leads straight to `open` on a host that is connected.
 */
const NEXT = {
  connecting: ["connecting", "verifying", "authenticating", "open", "reconnecting", "closed", "failed"],
  verifying: ["authenticating", "closed", "failed"],
  authenticating: ["open", "connecting", "reconnecting", "closed", "failed"],
  open: ["open", "reconnecting", "closed"],
  reconnecting: ["reconnecting", "open", "closed", "failed"],
  closed: [],
  failed: ["failed", "connecting", "reconnecting", "closed"],
};

const CODE = { challenge: { name: "", instruction: "", questions: [{ text: "Code:", echo: true }] }, responses: ["1"] };
const RIGHT = { hostKey: true, password: { password: "pw", save: true }, challenge: ["1"] };
const WRONG = { hostKey: true, password: { password: "no", save: true }, challenge: ["0"] };

/** Each with how often it is drawn. */
const ACTIONS = {
  open: [5, ({ core, host }) => core.sessions.open(host)],
  reach: [1, ({ core, host, asking }) => asking("connecting", () => core.sessions.reach(host))],
  connect: [2, ({ tab, asking }) => asking("connecting", () => tab?.connect())],
  disconnect: [1, ({ tab, asking }) => asking("closed", () => tab?.disconnect())],
  close: [1, ({ core, tab, asking }) => asking("closed", () => tab && core.sessions.close(tab))],
  answer: [20, ({ prompt }) => prompt?.answer(RIGHT[prompt.kind])],
  mistype: [3, ({ prompt }) => prompt?.answer(WRONG[prompt.kind])],
  decline: [1, ({ prompt }) => prompt?.answer(undefined)],
  drop: [4, ({ server }) => server.dropLinks()],
  silence: [1, ({ server }) => (server.script.silent = true)],
  refuse: [1, ({ server }) => (server.script.connectError = "connectionRefused")],
  mend: [4, ({ server }) => Object.assign(server.script, { silent: false, connectError: undefined })],
  rekey: [1, ({ server, pick }) => (server.script.hostKey = { algo: "ssh-ed25519", fingerprint: `SHA256:${pick}` })],
  exit: [2, ({ server, pick }) => server.shells.at(-1)?.exit(pick % 2)],
  network: [2, ({ core, pick }) => core.services.network.emit({ online: pick > 1 })],
  wait: [5, ({ pick }) => vi.advanceTimersByTimeAsync(1000 * 2 ** pick)],
};

const step = fc.record({
  action: fc.constantFrom(...Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name))),
  pick: fc.nat(5),
  /** The next step comes after this many promises, or else once nothing more can happen. */
  overlap: fc.oneof(fc.constant(undefined), fc.constant(undefined), fc.nat(60)),
});

/** A host that asks nothing, one that asks for a password, and one behind that which asks for a code. */
async function setUp() {
  const core = createTestCore();
  const servers = [[], [{ password: "pw" }], [{ rounds: [CODE] }]].map((signIn, index) =>
    core.services.transport.addServer(`${"abc"[index]}.test:22`, { signIn }),
  );
  await core.addHost({ host: "a.test", keepAliveSec: 0 });
  const jump = await core.addHost({ host: "b.test" });
  await core.addHost({ host: "c.test", jumpHostId: jump.id });
  return { core, servers };
}

function expectTrueStates({ core, servers }) {
  const { all, live } = core.sessions.state.getState();
  const idsOf = (tabs) => tabs.map(({ id }) => id);
  expect(idsOf(live)).toEqual(idsOf(all.filter(({ status }) => !hasEnded(status.getState().state))));
  for (const { status, terminal, connection } of all) {
    expect(terminal.live).toBe(Boolean(status.getState().hasShell));
    if (terminal.live) expect(servers.some(({ connections }) => connections.has(connection.ssh))).toBe(true);
  }
  // Only a stalled connection has a second one beside it.
  const active = core.connections.active();
  for (const [index, { connections }] of servers.entries()) {
    const status = active.find(({ host }) => host.host === `${"abc"[index]}.test`)?.status.getState();
    expect(connections.size).toBeLessThanOrEqual(status ? 1 + Number(Boolean(status.stalled)) : 0);
  }
  expect(core.prompts.state.getState().waiting.length).toBeLessThanOrEqual(active.length);
  if (all.every(({ status }) => status.getState().state === "closed")) {
    expect([active.length, vi.getTimerCount()]).toEqual([0, 0]);
  }
}

test("whatever happens in whatever order, sessions take only legal steps and leave nothing behind", async () => {
  const taken = new Set();
  const property = fc.asyncProperty(fc.array(step, { maxLength: 100, size: "max" }), async (steps) => {
    vi.clearAllTimers();
    const world = await setUp();
    const { core, servers } = world;
    const [states, illegal] = [new Map(), []];
    let askedFor;
    const asking = (state, act) => ((askedFor = state), act(), (askedFor = undefined));
    core.sessions.changed.subscribe((tab) => {
      const [before, { state, failure }] = [states.get(tab) ?? "connecting", tab.status.getState()];
      states.set(tab, state);
      if (state === askedFor || (askedFor === "connecting" && !hasEnded(state))) return;
      taken.add(`${before} > ${state}`);
      const bug = ["internal", "badRequest", "closed"].includes(failure?.code);
      if (bug || !NEXT[before].includes(state)) illegal.push([before, state, failure?.code]);
    });

    for (const { action, pick, overlap } of steps) {
      const lists = [core.store.hosts.all(), servers, core.sessions.all(), core.prompts.state.getState().waiting];
      const [host, server, tab, prompt] = lists.map((list) => list[pick % list.length]);
      await ACTIONS[action][1]({ core, host, server, tab, prompt, pick, asking });
      for (let turn = 0; turn < overlap; turn++) await null;
      if (overlap === undefined) await vi.advanceTimersByTimeAsync(0).then(() => expectTrueStates(world));
    }

    // Once the network is sound and every question is answered, only a failure that needs the user is left.
    for (const server of servers) ACTIONS.mend[1]({ server });
    core.services.network.emit({ online: true });
    for (let turn = 0; turn < 30; turn++) {
      for (const prompt of core.prompts.state.getState().waiting) prompt.answer(RIGHT[prompt.kind]);
      await vi.advanceTimersByTimeAsync(10_000);
    }
    for (const { status } of core.sessions.all()) {
      const { state, stalled, restarts } = status.getState();
      expect([state === "open" || hasEnded(state), Boolean(stalled || restarts)]).toEqual([true, false]);
    }

    asking("closed", () => core.sessions.all().forEach((tab) => core.sessions.close(tab)));
    await vi.advanceTimersByTimeAsync(0);
    expectTrueStates(world);
    expect([core.sessions.all(), illegal]).toEqual([[], []]);
  });
  await fc.assert(property, { seed: 4, numRuns: 200, unbiased: true });

  expect([...taken]).toEqual(expect.arrayContaining(["connecting > open", "open > open", "failed > reconnecting"]));
});
