import { appendFile, writeFile } from "node:fs/promises";
import { expect, onTestFinished, test } from "vitest";
import { toRemotePath } from "~/ssh/remote-path";
import { makeSudoPath } from "../fakes/sudo";
import { ODD_BYTE, sessionsOnOpenSsh, sftpServer } from "./files-support";

const connect = sessionsOnOpenSsh();

async function connectAsRoot(rules) {
  const sudo = await makeSudoPath(rules);
  onTestFinished(sudo.remove);
  const world = await connect(() => ({ env: { PATH: `${sudo.path}:/usr/bin:/bin` } }));
  await world.root.unlock(rules.password);
  return { ...world, sudo };
}

test("any bytes reach a script as they are, and none of them runs", async () => {
  const { user, folder } = await connect();
  const commands = await user.commandsFor(folder);
  const text = '-n "it\'s" $(echo x) `id` \\ 100%41 ! 🐚\n\n';
  const value = `%${ODD_BYTE}${toRemotePath(text)}`;
  const { stdout } = await commands.run('printf %s "$value" | od -An -v -tx1', { value });
  expect(stdout.replace(/\s/g, "")).toBe(ODD_BYTE.toLowerCase() + Buffer.from(text).toString("hex"));
});

test.each([
  ["an SFTP-only account", () => ({ ForceCommand: "internal-sftp" }), "/"],
  ["a missing file", () => ({}), "/no/such/file"],
])("there are no commands for %s", async (_, configure, path) => {
  const { user } = await connect(configure);
  expect(await user.commandsFor(path)).toBeUndefined();
});

test.runIf(process.platform === "linux")("there are none where a path means another file to them", async () => {
  const { user, home, folder } = await connect((shared) => ({ Subsystem: sftpServer(`-d ${shared}`) }));
  await writeFile(`${home}/app.conf`, "SFTP's");
  await (await user.commandsFor(folder)).run("echo the file of the shell >app.conf");
  expect(await user.commandsFor("/proc/self/cwd/app.conf")).toBeUndefined();
});

test("a log that grows between the looks is still the same file", async () => {
  const { user, folder } = await connect();
  const path = `${folder}/log`;
  await writeFile(path, "one\n");
  const sftp = await user.sftp();
  const early = [await sftp.stat(path)];
  await appendFile(path, "two\n");
  const commands = await user.commandsFor(folder);
  expect(await commands.seeSameFile({ ...sftp, stat: async () => early.pop() ?? sftp.stat(path) }, path)).toBe(true);
});

test.each([
  [undefined, false],
  ["it's secret", false],
  ["it's secret", true],
])("root's script never reads the password %j (sudo remembers it: %s)", async (password, remembered) => {
  const { root, sudo, folder } = await connectAsRoot({ password });
  if (remembered) await writeFile(`${sudo.path}/password`, "\n");
  const commands = await root.commandsFor(folder);
  expect(await commands.run("cat; echo ran")).toMatchObject({ stdout: "ran\n", exitCode: 0 });
  const calls = await sudo.calls();
  expect([calls.at(-1).includes("echo ran"), calls.join().includes("secret")]).toEqual([true, false]);
});

test("a sudo that allows only the SFTP server is asked once", async () => {
  const { root, sudo, folder } = await connectAsRoot({ allowed: "*/sftp-server" });
  expect([await root.commandsFor(folder), await root.commandsFor(folder)]).toEqual([undefined, undefined]);
  expect((await sudo.calls()).filter((call) => call.includes("/bin/sh"))).toHaveLength(1);
});
