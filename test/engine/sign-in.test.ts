import { expect, onTestFinished, test } from "vitest";
import { createTestCore, reaches } from "../fakes/core";
import { addServerHost, type PracticeOptions, startEngine, startPracticeServer } from "../harness";
import { forFile } from "../harness/lifetimes";

const engine = await forFile(startEngine());

const code = (answer) => [{ questions: [{ text: "Verification code: ", answer }] }];
const KEY_THEN_CODE = { auth: [["publickey"], ["keyboard-interactive"]], rounds: code("111") };

/** A core, and a host for a new practice server. With `key` it signs in with a key made from those options. */
async function setUp(options: PracticeOptions, { key = undefined, ...fields } = {}) {
  const server = await startPracticeServer({ password: "pw", ...options });
  const core = createTestCore({ transport: engine.transport });
  onTestFinished(() => {
    for (const session of core.sessions.all()) core.sessions.close(session);
    return server.stop();
  });
  const { id } = await addServerHost(core, server, fields);
  if (key) {
    const credential = await core.keychain.generateKey("Key", { algo: "ed25519", ...key });
    await server.authorize(credential.publicKey);
    core.hostBook.linkKey(id, credential.id);
  }

  async function prompt(kind) {
    await expect.poll(() => core.prompts.state.getState().waiting[0]?.kind).toBe(kind);
    return core.prompts.state.getState().waiting[0];
  }
  const answers = () => server.eventsOf("answers").map((event) => event.answers);
  /** Signs in afresh. */
  function open() {
    core.sessions.closeAll();
    return core.sessions.open(core.store.hosts.get(id));
  }
  return { core, server, prompt, answers, open };
}

test("over several rounds, the saved password answers its own prompt once and no other", async () => {
  const { open, prompt, answers } = await setUp({
    auth: [["keyboard-interactive"]],
    banner: "<b>Staff only</b>\n",
    rounds: [
      {
        name: "Login",
        instruction: "Who are you?",
        questions: [
          { text: "Realm: ", answer: "ops", echo: true },
          { text: "Password: ", answer: "pw" },
          { text: "PIN: ", answer: "42" },
        ],
      },
      { instruction: "A code was sent.", questions: [] },
      { questions: [{ text: "Password: ", answer: "111" }] },
    ],
  });
  const session = open();

  const first = await prompt("challenge");
  expect(first.question).toMatchObject({
    name: "Login",
    instruction: "Who are you?",
    questions: [
      { text: "Realm: ", echo: true },
      { text: "PIN: ", echo: false },
    ],
  });
  first.answer(["ops", "42"]);
  const second = await prompt("challenge");
  expect(second.question.banner).toBe("<b>Staff only</b>\nA code was sent.\n");
  second.answer(["111"]);

  await reaches(session, "open");
  await expect.poll(answers).toEqual([["ops", "pw", "42"], [], ["111"]]);
});

test("key then code: a code is replayed neither at a redial nor at a reconnect", async () => {
  const { open, prompt, answers, server } = await setUp(KEY_THEN_CODE, { key: {} });
  const session = open();

  const slow = await prompt("challenge");
  expect(slow.question.refused).toBeUndefined();
  await server.restart({ rounds: code("222") });
  slow.answer(["111"]);
  (await prompt("challenge")).answer(["222"]);
  await reaches(session, "open");
  await expect.poll(answers).toEqual([["222"]]);

  await server.restart({ rounds: code("333") });
  (await prompt("challenge")).answer(["333"]);
  await reaches(session, "open");
  await expect.poll(answers).toEqual([["222"], ["333"]]);
});

test("a server that needs no authentication is sent no secret", async () => {
  const { open, server } = await setUp({ auth: [] });
  await reaches(open(), "open");
  await expect.poll(() => server.eventsOf("auth")).toMatchObject([{ method: "none", result: "accepted" }]);
});

test.each(["password", "keyboard-interactive"])("a password asked for by %s is saved for next time", async (method) => {
  const { core, open } = await setUp({ auth: [[method]] }, { credentialId: undefined });
  const prompts = core.answerPrompts({
    password: ({ refused }) => ({ password: refused ? "pw" : "slip", save: true }),
  });
  await reaches(open(), "open");
  await expect.poll(() => core.store.hosts.all()[0].credentialId).toBeDefined();
  await reaches(open(), "open");
  expect(prompts).toHaveLength(2);
});

test("a passphrase is asked for at each connection until it is saved", async () => {
  const { core, open } = await setUp({}, { key: { passphrase: "phrase", savePassphrase: false } });
  const prompts = core.answerPrompts({ passphrase: ({ wrong }) => (wrong ? "phrase" : "slip") });
  await reaches(open(), "open");
  await reaches(open(), "open");
  await core.keychain.setPassphraseSaved(core.store.credentials.all().at(-1), true, "phrase");
  await reaches(open(), "open");
  expect(prompts.map(({ question }) => question.wrong)).toEqual([false, true, false, true]);
});

test("a legacy-only server needs the host's switch", async () => {
  const { core, open } = await setUp({ legacyOnly: true });
  const { failure } = await reaches(open(), "failed");
  expect(failure.code).toBe("noCommonAlgorithm");

  core.store.hosts.update(failure.host.id, { legacyAlgorithms: true });
  const { ssh } = await reaches(open().connection, "open");
  expect(await ssh.details()).toMatchObject({ keyExchange: "diffie-hellman-group14-sha1" });
});
