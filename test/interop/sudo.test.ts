import { expect, onTestFinished, test } from "vitest";
import { createEntry } from "~/files/operations";
import { SERVER_FOLDERS } from "~/files/sudo";
import { scriptAsRoot } from "~/ssh/sudo";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore, reaches } from "../fakes/core";
import { entriesOf } from "../fakes/file-browser";
import { addServerHost, startEngine } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());
const SFTP_SERVER = findProgram("OpenSSH's sftp-server", ...SERVER_FOLDERS.map((folder) => `${folder}/sftp-server`));
const ANYTHING = "admin ALL=(ALL) ALL";

async function connect(options = {}) {
  const machine = await forTest(startPrivateMachine(options));
  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, machine));
  onTestFinished(() => core.sessions.close(session));
  await reaches(session, "open");
  return { machine, session, browser: core.files.of(session) };
}

test.each([1, 2, 10])("sudo finishes what the user may not do, with MaxSessions %i", async (MaxSessions) => {
  const { machine, session, browser } = await connect({ config: { MaxSessions } });
  await browser.perform("create", "/srv/new", (access) => createEntry(access, "/srv/new", "directory"));
  const { problem } = browser.state.getState();
  expect(problem.error.code).toBe("permissionDenied");

  await expect(browser.actAsRoot()).rejects.toThrow("secretNeeded");
  await expect(browser.actAsRoot("wrong")).rejects.toThrow("secretRefused");
  await browser.actAsRoot(machine.password);
  await problem.retry();
  expect(await machine.asRoot("stat -c %U /srv/new")).toBe("root\n");
  expect(await machine.asRoot("cat /var/log/sudo.log; ps axeww")).not.toContain(machine.password.slice(-36));

  browser.leaveRoot();
  expect((await entriesOf(browser, "/srv")).map(({ label }) => label)).toEqual(["new"]);
  expect(session.status.getState()).toMatchObject({ state: "open", hasShell: true });
  await expect.poll(() => machine.asRoot("ps -u root -o comm=")).not.toContain("sftp-server");
});

test.each(["ALL", SFTP_SERVER])("no password is needed where sudoers allows %s without one", async (allowed) => {
  const { machine, browser } = await connect({ sudoers: [`admin ALL=(root) NOPASSWD: ${allowed}`] });
  await browser.actAsRoot();
  await createEntry(browser.access, "/srv/new", "file");
  expect(await machine.asRoot("stat -c %U /srv/new")).toBe("root\n");
});

test.each([
  [["Defaults use_pty, lecture=always, insults", ANYTHING]],
  [["Defaults timestamp_timeout=0, passprompt_override", ANYTHING]],
  [["Defaults log_input, log_output", ANYTHING]],
  [[`admin ALL=(root) ${SFTP_SERVER}`]],
])("the password opens root's files under %j", async (sudoers) => {
  const { machine, browser } = await connect({ sudoers });
  await expect(browser.actAsRoot()).rejects.toThrow("secretNeeded");
  await expect(browser.actAsRoot("wrong")).rejects.toThrow("secretRefused");
  await browser.actAsRoot(machine.password);
  await createEntry(browser.access, "/srv/new", "file");
  expect(await machine.asRoot("stat -c %U /srv/new")).toBe("root\n");
});

test("only a wrong password counts toward locking the account, and only once", async () => {
  const sudo = ["auth sufficient pam_unix.so nodelay", "auth [default=die] pam_faillock.so authfail nodelay"];
  const { machine, session, browser } = await connect({ pam: { sudo } });
  await machine.asRoot("mkdir /run/faillock");
  async function failures() {
    await expect.poll(() => machine.asRoot("ps -e -o comm=")).not.toContain("sudo");
    return (await machine.asRoot("faillock --user admin")).match(/ V$/gm) ?? [];
  }

  await expect(browser.actAsRoot()).rejects.toThrow("secretNeeded");
  expect(await failures()).toHaveLength(0);
  await expect(browser.actAsRoot("wrong")).rejects.toThrow("secretRefused");
  expect(await failures()).toHaveLength(1);
  await expect(session.connection.ssh.exec(scriptAsRoot("id", "wrong"))).rejects.toThrow("secretRefused");
  expect(await failures()).toHaveLength(2);
});

test.each([
  [["root ALL=(ALL) ALL"], 10],
  [["admin ALL=(root) /bin/ls"], 2],
  [["Defaults requiretty", ANYTHING], 10],
])("sudo's refusal under %j is named", async (sudoers, MaxSessions) => {
  const { machine, browser } = await connect({ sudoers, config: { MaxSessions } });
  await expect(browser.actAsRoot(machine.password)).rejects.toThrow("sudoNotAllowed");
  expect(browser.access.isRoot).toBe(false);
});

test.each([
  ["sudoMissing", findProgram("sudo", "sudo"), 10],
  ["sudoMissing", findProgram("sudo", "sudo"), 1],
  ["sudoNoSftpServer", SFTP_SERVER, 10],
])("%s is named where %s is missing, with MaxSessions %i", async (code, program, MaxSessions) => {
  const { machine, browser } = await connect({ config: { MaxSessions } });
  await machine.asRoot(`mount --bind /dev/null ${program}`);
  await expect(browser.actAsRoot()).rejects.toThrow(code);
});

test.each([
  ["is not needed", ["admin ALL=(ALL) NOPASSWD: ALL"], false],
  ["is asked for each time", ["Defaults timestamp_timeout=0", ANYTHING], true],
  ["is remembered by sudo", ["Defaults timestamp_type=global", ANYTHING], true],
])("root's script never reads a password that %s", async (_, sudoers, given) => {
  const { machine, session, browser } = await connect({ sudoers });
  await browser.actAsRoot(given ? machine.password : undefined);
  const commands = await browser.access.commandsFor("/root");
  const result = await session.connection.ssh.exec(commands.commandLine("cat; id -un"));
  expect(result).toMatchObject({ stdout: "root\n", exitCode: 0 });
  expect(await machine.asRoot("cat /var/log/sudo.log")).not.toContain(machine.password.slice(-36));
});

test("a sudo that allows only the SFTP server is asked for a shell once", async () => {
  const { machine, browser } = await connect({
    sudoers: ["Defaults !authenticate", `admin ALL=(root) ${SFTP_SERVER}`],
  });
  await browser.actAsRoot();
  const { access } = browser;
  expect([await access.commandsFor("/root"), await access.commandsFor("/root")]).toEqual([undefined, undefined]);
  expect(await machine.asRoot("grep -c COMMAND=/bin/sh /var/log/sudo.log")).toBe("1\n");
});
