import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { createTestCore, reaches } from "../../../test/fakes/core";

let core, server, keys;

beforeEach(async () => {
  vi.useFakeTimers();
  core = createTestCore();
  server = core.services.transport.addServer("web.test:22");
  const generate = (options) => core.keychain.generateKey("Key", { algo: "ed25519", ...options });
  keys = {
    plain: await generate({}),
    other: await generate({}),
    saved: await generate({ passphrase: "phrase" }),
    asked: await generate({ passphrase: "phrase", savePassphrase: false }),
  };
});
afterEach(() => vi.useRealTimers());

/** One keyboard-interactive round, from its questions and their right answers. */
const round = (answers) => ({
  challenge: { name: "", instruction: "", questions: Object.keys(answers).map((text) => ({ text, echo: false })) },
  responses: Object.values(answers),
});
const PASSWORD = round({ "Password: ": "pw" });
const CODE = round({ "Verification code: ": "123" });

const password = (typed, save = false) => ["password", { password: typed, save }];
const challenge = (...typed) => ["challenge", typed];

/** Connects with `user` as the exact prompts to expect, each with its answer. Keys go by their name in `keys`. */
async function connect({ stages, key = undefined, saved = undefined, authMethod = "password", user = [], candidates }) {
  server.script.signIn = stages.map((stage) => ({ ...stage, publicKey: keys[stage.key]?.publicKey }));
  const host = await core.addHost({ password: saved, authMethod });
  if (key) core.hostBook.linkKey(host.id, keys[key].id);
  core.store.hosts.update(host.id, { candidateKeyIds: candidates?.map((name) => keys[name].id) });

  const left = [...user];
  const asked = [];
  const answer = (kind) => (question) => {
    asked.push({ kind, ...question });
    const [expected, given] = left.shift() ?? [];
    if (expected !== kind) return undefined;
    if (typeof given === "function") return given();
    return given.key ? { credentialId: keys[given.key].id, save: given.save } : given;
  };
  const kinds = ["password", "key", "passphrase", "challenge"];
  core.answerPrompts({ hostKey: () => true, ...Object.fromEntries(kinds.map((kind) => [kind, answer(kind)])) });

  const session = core.sessions.open(core.store.hosts.get(host.id));
  await vi.advanceTimersByTimeAsync(0);
  return { session, asked, savedHost: () => core.store.hosts.get(host.id) };
}

/** Every secret that has reached the server, in order. */
const sent = () =>
  server.authAttempts.flatMap((attempt) => attempt.password ?? attempt.responses ?? (attempt.privateKey ? "key" : []));

async function dropAndRetry() {
  server.dropLinks();
  await vi.advanceTimersByTimeAsync(2000);
}

const cases = {
  "no authentication": { stages: [], saved: "pw", sends: [] },
  "a saved password": { stages: [{ password: "pw" }], saved: "pw", sends: ["pw"] },
  "a typed password": { stages: [{ password: "pw" }], user: [password("pw")], sends: ["pw"] },
  "a key": { stages: [{ key: "plain", password: "pw" }], key: "plain", sends: ["key"] },
  "a key with its passphrase saved": { stages: [{ key: "saved" }], key: "saved", sends: ["key"] },
  "wrong passphrases, which the server never sees": {
    stages: [{ key: "asked" }],
    key: "asked",
    user: ["", "a", "b", "phrase"].map((typed) => ["passphrase", typed]),
    sends: ["key"],
  },
  "a refused key, then a password": {
    stages: [{ key: "other", password: "pw" }],
    key: "plain",
    user: [password("pw")],
    sends: ["key", "pw"],
  },
  "a refused key, then another": {
    stages: [{ key: "other" }],
    key: "plain",
    user: [["key", { key: "other" }]],
    sends: ["key", "key"],
  },
  "a password in place of a key": {
    stages: [{ key: "plain", password: "pw" }],
    authMethod: "key",
    user: [["key", "usePassword"], password("pw")],
    sends: ["pw"],
  },
  "a saved password at a password prompt": { stages: [{ rounds: [PASSWORD] }], saved: "pw", sends: ["pw"] },
  "a stale password, which is given once": {
    stages: [{ rounds: [PASSWORD], password: "pw" }],
    saved: "old",
    user: [password("pw")],
    sends: ["old", "pw"],
  },
  "a code prompt, which gets no password": {
    stages: [{ rounds: [CODE, PASSWORD] }],
    saved: "pw",
    user: [challenge("123")],
    sends: ["123", "pw"],
  },
  "a second prompt that also says Password": {
    stages: [{ rounds: [PASSWORD, round({ "Password:": "123" })] }],
    saved: "pw",
    user: [challenge("123")],
    sends: ["pw", "123"],
  },
  "a second stage that also says Password": {
    stages: [{ password: "pw" }, { rounds: [round({ "Password:": "123" })] }],
    saved: "pw",
    user: [challenge("123")],
    sends: ["pw", "123"],
  },
  "a password among other questions": {
    stages: [{ rounds: [round({ "Realm:": "ops", "Password:": "pw", "Code:": "123" })] }],
    user: [password("pw"), challenge("ops", "123")],
    sends: ["ops", "pw", "123"],
  },
  "a saved password where a code is only one way in": {
    stages: [{ rounds: [CODE], password: "pw" }],
    saved: "pw",
    user: [challenge("")],
    sends: ["", "pw"],
  },
  "a key, then a code at the third try": {
    stages: [{ key: "plain" }, { rounds: [CODE] }],
    key: "plain",
    user: [challenge("1"), challenge("2"), challenge("123")],
    sends: ["key", "1", "2", "123"],
  },
  "four stages, since partial success is no failure": {
    stages: [{ password: "pw" }, { key: "plain" }, { rounds: [CODE] }, { rounds: [CODE] }],
    key: "plain",
    user: [password("pw"), challenge("123"), challenge("123")],
    sends: ["pw", "key", "123", "123"],
  },
  "three wrong codes": {
    stages: [{ key: "plain" }, { rounds: [CODE] }],
    key: "plain",
    user: [challenge("1"), challenge("2"), challenge("3")],
    sends: ["key", "1", "2", "3"],
    failure: "tooManyFailures",
  },
};

test.each(Object.entries(cases))("%s", async (_, { sends, failure, ...scene }) => {
  const { session, asked } = await connect(scene);
  expect(asked.map(({ kind }) => kind)).toEqual((scene.user ?? []).map(([kind]) => kind));
  expect(sent()).toEqual(sends);
  expect((await reaches(session, failure ? "closed" : "open")).failure?.code).toBe(failure);
});

test("a prompt shows the banner, the server's instruction and whether the last try failed", async () => {
  server.script.banner = "Staff only\n";
  const rounds = [{ ...PASSWORD, challenge: { ...PASSWORD.challenge, instruction: "Use your LDAP login" } }];
  const { asked } = await connect({ stages: [{ rounds }], user: [password("no"), password("pw")] });
  expect(asked.map(({ banner }) => banner)).toEqual(Array(2).fill("Staff only\nUse your LDAP login"));
  expect(asked.map(({ refused }) => refused?.password)).toEqual([undefined, true]);
});

describe("a refusal", () => {
  const named = ({ key, password, responses }) =>
    [key?.id, password && "password", responses && "responses"].filter(Boolean);

  test("names the key or the password in the next prompt, and both in the failure", async () => {
    const user = [password("a"), password("b")];
    const { session, asked } = await connect({ stages: [{ key: "other", password: "pw" }], key: "plain", user });
    expect(asked.map(({ refused }) => named(refused))).toEqual([[keys.plain.id], ["password"]]);
    expect(named(session.status.getState().failure.refusal)).toEqual([keys.plain.id, "password"]);
  });

  test("does not name a key that was accepted, and is known when the server hangs up", async () => {
    server.script.maxAuthTries = 1;
    const { session } = await connect({
      stages: [{ key: "plain" }, { rounds: [CODE] }],
      key: "plain",
      user: [challenge("1")],
    });
    expect(named(session.status.getState().failure.refusal)).toEqual(["responses"]);
  });
});

describe("saving what was typed", () => {
  const savedSecret = (host) => core.keychain.readSecret(core.store.credentials.get(host.credentialId));

  test("only the password that worked is saved", async () => {
    const { savedHost } = await connect({
      stages: [{ password: "pw" }],
      user: [password("no", true), password("pw", true)],
    });
    expect(await savedSecret(savedHost())).toEqual({ password: "pw" });
  });

  test("a password that was accepted is saved, even if the code after it is never given", async () => {
    const { savedHost } = await connect({
      stages: [{ password: "pw" }, { rounds: [CODE] }],
      user: [password("pw", true)],
    });
    expect(await savedSecret(savedHost())).toEqual({ password: "pw" });
  });

  test("a password that the server has not judged yet is not saved", async () => {
    const { savedHost } = await connect({ stages: [{ rounds: [PASSWORD, CODE] }], user: [password("pw", true)] });
    expect(savedHost().credentialId).toBeUndefined();
  });

  test("nothing is saved unasked", async () => {
    const { savedHost } = await connect({ stages: [{ password: "pw" }], user: [password("no", true), password("pw")] });
    expect(savedHost().credentialId).toBeUndefined();
  });

  test("a password that follows a key leaves the key linked", async () => {
    const stages = [{ key: "plain" }, { password: "pw" }];
    const { savedHost, asked } = await connect({ stages, key: "plain", user: [password("pw", true)] });
    expect([asked[0].canSave, savedHost().credentialId]).toEqual([false, keys.plain.id]);
  });

  test("a chosen key is linked", async () => {
    const { savedHost } = await connect({ stages: [{ key: "saved" }], user: [["key", { key: "saved", save: true }]] });
    expect(savedHost()).toMatchObject({ authMethod: "keyPassphrase", credentialId: keys.saved.id });
  });
});

describe("candidate keys", () => {
  const candidates = ["plain", "other", "saved", "asked"];

  test("are offered in turn with no failure counted, and the accepted one is linked", async () => {
    const user = [["passphrase", "phrase"]];
    const { session, savedHost } = await connect({ stages: [{ key: "asked" }], key: "plain", candidates, user });
    expect([session.status.getState().state, sent()]).toEqual(["open", Array(4).fill("key")]);
    expect([savedHost().credentialId, savedHost().candidateKeyIds]).toEqual([keys.asked.id, undefined]);
  });

  test("give way to a password, which can be saved", async () => {
    const user = [password("pw", true)];
    const { savedHost } = await connect({
      stages: [{ key: "other", password: "pw" }],
      key: "plain",
      candidates: ["plain"],
      user,
    });
    await vi.waitFor(() => expect(savedHost().authMethod).toBe("password"));
  });

  test("do not count once the host is linked to another key", async () => {
    await connect({ stages: [{ key: "saved" }], key: "other", candidates });
    expect(sent()).toEqual(["key"]);
  });

  test("leave out a key that has been deleted", async () => {
    await core.keychain.remove(keys.other);
    const { savedHost } = await connect({ stages: [{ key: "saved" }], key: "plain", candidates });
    expect([savedHost().credentialId, sent()]).toEqual([keys.saved.id, ["key", "key"]]);
  });
});

describe("connecting again", () => {
  test.each(["Code:", "Password:"])("a second factor at %j is asked for anew, and a slip forgiven", async (text) => {
    const stages = [{ key: "plain" }, { rounds: [round({ [text]: "123" })] }];
    const { session } = await connect({
      stages,
      key: "plain",
      user: ["123", "465", "456"].map((code) => challenge(code)),
    });
    server.script.signIn[1].rounds = [round({ [text]: "456" })];
    await dropAndRetry();
    expect([session.status.getState().state, sent()]).toEqual(["open", ["key", "123", "key", "465", "456"]]);
  });

  test("a passphrase lasts through a drop, and is asked for at the next connection", async () => {
    const user = Array(2).fill(["passphrase", "phrase"]);
    const { session, asked } = await connect({ stages: [{ key: "asked" }], key: "asked", user });
    await dropAndRetry();
    expect([session.status.getState().state, asked.length]).toEqual(["open", 1]);
    session.disconnect();
    session.connect();
    await reaches(session, "open");
    expect(asked).toHaveLength(2);
  });

  test("a server that hangs up during a prompt does not earn more tries", async () => {
    const slow = ["challenge", () => (server.dropLinks(), ["late"])];
    const user = [challenge("1"), challenge("2"), slow, challenge("3")];
    const { session } = await connect({ stages: [{ rounds: [CODE] }], user });
    expect([session.status.getState().failure?.code, sent()]).toEqual(["tooManyFailures", ["1", "2", "3"]]);
  });
});
