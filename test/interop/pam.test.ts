import { expect, onTestFinished, test } from "vitest";
import { createTestCore, reaches } from "../fakes/core";
import { addServerHost, startEngine } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());

const PASSWORD = "auth requisite pam_unix.so nodelay";
const CODE = "auth required pam_oath.so usersfile=/etc/users.oath window=2";
/** RFC 4226 gives this secret, and these as its first one-time codes. */
const SECRET = Buffer.from("12345678901234567890").toString("hex");
const CODES = ["755224", "287082"];

/** Starts a machine whose sshd hands keyboard-interactive sign-in to the PAM `stack`, and saves a host for it. */
async function setUp(stack, { saved = "password", methods = "keyboard-interactive" } = {}) {
  const config = { KbdInteractiveAuthentication: "yes", PasswordAuthentication: "yes", AuthenticationMethods: methods };
  const machine = await forTest(startPrivateMachine({ pam: { sshd: stack }, config }));
  await machine.asRoot(`
    find /usr/lib*/security /usr/lib/*/security -name pam_oath.so 2>/dev/null | grep -q . ||
      { echo "pam_oath (libpam-oath) is needed and was not found." >&2; exit 1; }
    echo 'HOTP admin - ${SECRET}' >/etc/users.oath`);

  const core = createTestCore({ transport: engine.transport });
  const login = saved === "key" ? machine : { ...machine, privateKey: undefined };
  const { id } = await addServerHost(core, login, saved === "nothing" ? { credentialId: undefined } : {});
  function open() {
    const session = core.sessions.open(core.store.hosts.get(id));
    onTestFinished(() => core.sessions.close(session));
    return session;
  }
  const savedSecret = () => core.keychain.readSecret(core.store.credentials.get(core.store.hosts.get(id).credentialId));
  return { core, machine, open, savedSecret };
}

const textsOf = (prompts) => prompts.flatMap(({ question }) => question.questions.map(({ text }) => text));

test("the saved password answers PAM with no question", async () => {
  const { core, machine, open } = await setUp([PASSWORD]);
  const prompts = core.answerPrompts({});
  await reaches(open(), "open");

  expect(prompts).toEqual([]);
  await expect.poll(machine.log).toContain("Accepted keyboard-interactive/pam for admin");
});

test("a mistyped password is asked for again, and the right one is saved", async () => {
  const { core, machine, open, savedSecret } = await setUp([PASSWORD], { saved: "nothing" });
  core.answerPrompts({ password: ({ refused }) => ({ password: refused ? machine.password : "slip", save: true }) });
  await reaches(open(), "open");

  await expect.poll(savedSecret).toEqual({ password: machine.password });
});

test("after the saved password only the code is asked for, and a wrong code does not cost the password", async () => {
  const { core, machine, open, savedSecret } = await setUp([PASSWORD, CODE], { methods: "any" });
  const codes = ["000000", CODES[0]];
  const prompts = core.answerPrompts({
    challenge: () => [codes.shift()],
    password: () => ({ password: machine.password, save: false }),
  });
  await reaches(open(), "open");

  expect(textsOf(prompts.slice(0, 1))).toEqual([expect.stringContaining("One-time password")]);
  expect(codes).toEqual([]);
  expect(await savedSecret()).toEqual({ password: machine.password });
});

test("a key and then a code sign in, and a reconnect asks for the next code", async () => {
  const { core, machine, open } = await setUp([CODE], { saved: "key", methods: "publickey,keyboard-interactive" });
  const codes = [...CODES];
  core.answerPrompts({ challenge: () => [codes.shift()] });
  const session = open();
  await reaches(session, "open");

  await machine.asRoot("kill $(pgrep -u admin sshd)");
  await expect.poll(() => codes).toEqual([]);
  await reaches(session, "open");
  expect(machine.log()).not.toContain("Authentication failure");
});

test("a message from PAM is shown with the question that follows it", async () => {
  const { core, open } = await setUp(["auth optional pam_echo.so Look at your token", CODE]);
  const prompts = core.answerPrompts({ challenge: () => [CODES[0]] });
  await reaches(open(), "open");

  expect(prompts).toHaveLength(1);
  expect(JSON.stringify(prompts[0].question)).toContain("Look at your token");
});

test("a message from PAM before the password does not keep the saved one from answering", async () => {
  const { core, open } = await setUp(["auth optional pam_echo.so Staff only", PASSWORD]);
  const prompts = core.answerPrompts({ challenge: () => undefined });
  await reaches(open(), "open");

  expect(prompts).toEqual([]);
});

test("a message from PAM before the password is shown to whoever has to type it", async () => {
  const { core, machine, open } = await setUp(["auth optional pam_echo.so Staff only", PASSWORD], { saved: "nothing" });
  const prompts = core.answerPrompts({ password: () => ({ password: machine.password, save: false }) });
  await reaches(open(), "open");

  expect(prompts).toMatchObject([{ kind: "password", question: { banner: "Staff only" } }]);
});

test("an expired password is changed, and the saved one is never given as the new one", async () => {
  const { core, machine, open } = await setUp([PASSWORD]);
  const before = await machine.asRoot("chage --lastday 0 admin; cut -d: -f2 /etc/shadow");
  const prompts = core.answerPrompts({
    challenge: ({ questions }) => [/new/i.test(questions[0].text) ? "a fresh one" : machine.password],
  });
  await reaches(open(), "open");

  expect(textsOf(prompts).slice(-2)).toEqual(["New password: ", "Retype new password: "]);
  expect(await machine.asRoot("cut -d: -f2 /etc/shadow")).not.toBe(before);
});

test("three wrong passwords close the session, and the server counts no more than three", async () => {
  const { core, machine, open } = await setUp([PASSWORD], { saved: "nothing", methods: "any" });
  core.answerPrompts({ password: () => ({ password: "wrong", save: true }) });

  await expect(reaches(open(), "open")).rejects.toThrow("tooManyFailures");
  await expect.poll(() => machine.log().match(/PAM: Authentication failure|Failed password/g)).toHaveLength(3);
  expect(core.store.credentials.all()).toEqual([]);
});
