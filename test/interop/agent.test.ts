import { writeFile } from "node:fs/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { createTestCore, reaches } from "../fakes/core";
import { FakeTerminalPage } from "../fakes/terminal-page";
import { addServerHost, startDropbear, startEngine, startOpenSsh } from "../harness";
import { startAuthority } from "../harness/authority";
import { forFile, forTest } from "../harness/lifetimes";

const engine = await forFile(startEngine());
const authority = await forFile(startAuthority());
const origin = await forFile(startOpenSsh({ config: { TrustedUserCAKeys: authority.publicKeyFile } }));
const SSH = `ssh -F none -o BatchMode=yes -o IdentityFile=none -o UserKnownHostsFile=/dev/null -o StrictHostKeyChecking=no -p ${origin.port}`;
const HOP = `${SSH} -n ${origin.host} true`;

/** Opens a tab on a server that is forwarded one key, which `origin` accepts. */
async function setUp({ start = startOpenSsh, type = "ed25519", fields = {} } = {}) {
  const server = await forTest(start());
  const core = createTestCore({ transport: engine.transport });
  onTestFinished(() => core.sessions.closeAll());
  const key = await core.keychain.addKey("Deploy", await authority.generateKey(type));
  await origin.authorize(key.publicKey);
  const host = await addServerHost(core, server, { forwardedKeyIds: [key.id], ...fields });
  const forward = (...keys) => core.store.hosts.update(host.id, { forwardedKeyIds: keys.map(({ id }) => id) });

  async function openTab() {
    const session = core.sessions.open(host);
    const page = new FakeTerminalPage(session.terminal);
    await reaches(session, "open");
    let count = 0;
    /** Types a command, and gives its exit status. */
    async function run(command) {
      const ending = new RegExp(`end${++count}=(\\d+)\\.`);
      session.terminal.send(`${command}; echo end${count}=$?.\r`);
      await expect.poll(() => page.output).toMatch(ending);
      return Number(ending.exec(page.output)[1]);
    }
    return { session, page, run };
  }
  return { core, server, key, forward, openTab, ...(await openTab()) };
}

describe.each([
  ["OpenSSH", startOpenSsh],
  ["Dropbear", startDropbear],
])("on %s", (_, start) => {
  test("git pull works, with a question for each signature", async () => {
    const { core, run } = await setUp({ start });
    const answers = ["allow", "refuse", "allow"];
    const prompts = core.answerPrompts({ signature: () => answers.shift() });
    await run(`export GIT_SSH_COMMAND='${SSH}'; git init -q -b main up; git init -q down; echo new >up/file`);
    await run("git -C up add file; git -C up -c user.name=A -c user.email=a@example.com commit -qm first");
    const pull = `git -C down pull -q ${origin.host}:$PWD/up main && grep new down/file`;

    expect([await run(pull), await run(pull), await run(pull)]).toEqual([0, 1, 0]);
    const question = {
      host: { label: "Web" },
      credential: { name: "Deploy" },
      purpose: { kind: "signIn", name: origin.username },
    };
    expect(prompts).toMatchObject(
      [false, false, true].map((wasRefused) => ({ question: { ...question, wasRefused } })),
    );
  });

  test("an answer for the session holds for the host's other tabs and commands, and ends with the last tab", async () => {
    const { core, session, run, openTab } = await setUp({ start });
    const answers = ["allowForSession", "refuseForSession"];
    const prompts = core.answerPrompts({ signature: () => answers.shift() });
    const second = await openTab();
    expect(await run(`${HOP} & ${HOP} && wait $!`)).toBe(0);
    core.sessions.close(session);
    expect([await second.run(HOP), (await second.session.connection.exec(HOP)).exitCode, prompts.length]).toEqual([
      0, 0, 1,
    ]);

    core.sessions.close(second.session);
    const third = await openTab();
    expect([await third.run(HOP), await third.run(HOP), prompts.length]).toEqual([255, 255, 2]);
  });
});

test("a server sees only the chosen keys, and cannot add, remove or lock any", async () => {
  const { server, session, key, forward } = await setUp();
  const exec = (command) => session.connection.exec(command);
  await writeFile(`${server.home}/key.pub`, key.publicKey);
  for (const change of [server.keyFile, "-d key.pub", "-D", "-x"]) {
    const { stderr } = await exec(`SSH_ASKPASS=true SSH_ASKPASS_REQUIRE=force ssh-add ${change}`);
    expect(stderr, change).toMatch(/agent refused operation|Failed to/);
  }
  expect((await exec("ssh-add -L")).stdout).toBe(`${key.publicKey} Deploy\n`);
  forward();
  expect((await exec("ssh-add -L")).stdout).toBe("The agent has no identities.\n");
});

test("forwarding is off by default, and starts with the next tab once it is turned on", async () => {
  const { run, key, forward, openTab } = await setUp({ fields: { forwardedKeyIds: undefined } });
  expect(await run('test -n "$SSH_AUTH_SOCK"')).toBe(1);
  forward(key);
  expect(await (await openTab()).run("ssh-add -l")).toBe(0);
});

test.each(["rsa", "ecdsa"])("an %s key signs in and signs data", async (type) => {
  const { core, run } = await setUp({ type });
  const prompts = core.answerPrompts({ signature: () => "allow" });
  const signAndCheck =
    "ssh-add -L >key && ssh-keygen -Y sign -n git -f key key && ssh-keygen -Y check-novalidate -n git -s key.sig <key";
  expect([await run(HOP), await run(signAndCheck)]).toEqual([0, 0]);
  expect(prompts[1].question.purpose).toEqual({ kind: "data", name: "git" });
});

test("a certificate is forwarded with its key, whose passphrase is asked for once", async () => {
  const { core, run, forward } = await setUp();
  const key = await core.keychain.generateKey("Work", { algo: "ed25519", passphrase: "phrase", savePassphrase: false });
  core.keychain.setCertificate(key, (await authority.sign(key, `-n ${origin.username}`)).text);
  forward(key);
  const prompts = core.answerPrompts({ signature: () => "allow", passphrase: () => "phrase" });
  expect([await run(HOP), await run(HOP)]).toEqual([0, 0]);
  expect(prompts.map(({ kind }) => kind)).toEqual(["signature", "passphrase", "signature"]);
});

test("the question goes when the program that asked is interrupted, or the tab is closed", async () => {
  const { core, session } = await setUp();
  const waiting = () => core.prompts.state.getState().waiting.length;
  for (const stop of [() => session.terminal.send("\x03"), () => core.sessions.close(session)]) {
    session.terminal.send(`\r${HOP}\r`);
    await expect.poll(waiting).toBe(1);
    stop();
    await expect.poll(waiting).toBe(0);
  }
});

test("a tab on a spare connection has the agent too", async () => {
  const { openTab } = await setUp({ start: () => startOpenSsh({ config: { MaxSessions: 1 } }) });
  expect(await (await openTab()).run("ssh-add -l")).toBe(0);
});

test("a shell in tmux keeps the agent through a reconnect", async () => {
  const start = async () => startOpenSsh({ env: { TMUX_TMPDIR: origin.home } });
  const { session, run } = await setUp({ start, fields: { resumeWithTmux: true } });
  onTestFinished(() => session.connection.exec("tmux kill-server").then(() => {}));
  expect(await run("kept=yes; ssh-add -l")).toBe(0);
  const { shell } = session;
  await session.connection.ssh.close();
  await expect.poll(() => session.isOpen && session.shell !== shell).toBe(true);
  expect(await run('test "$kept" && ssh-add -l')).toBe(0);
});
