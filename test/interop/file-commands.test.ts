import { appendFile, writeFile } from "node:fs/promises";
import { expect, onTestFinished, test } from "vitest";
import { toRemotePath } from "~/ssh/remote-path";
import { ODD_BYTE, sessionsOnOpenSsh, sftpServer } from "./files-support";

const connect = sessionsOnOpenSsh();

test("any bytes reach a script as they are, and none of them runs", async () => {
  const { user, folder } = await connect();
  const commands = await user.commandsFor(folder);
  const text = '-n "it\'s" $(echo x) `id` \\ 100%41 ! 🐚\n\n';
  const value = `%${ODD_BYTE}${toRemotePath(text)}`;
  const { output } = await commands.run('printf %s "$value" | od -An -v -tx1', { value });
  expect(output.replace(/\s/g, "")).toBe(ODD_BYTE.toLowerCase() + Buffer.from(text).toString("hex"));
});

test("scripts that share a shell get their own results, and wait for no other", async () => {
  const { user, folder } = await connect();
  const commands = await user.commandsFor(folder);
  onTestFinished(user.holdShell());
  const gate = `${folder}/gate`;
  const waiting = commands.run('until [ -e "$gate" ]; do sleep 0.1; done; echo $$', { gate });
  const values = Array.from({ length: 40 }, (_, n) => `it's "${n}" $(id) \\ *`);
  const results = values.map((value, n) => commands.run(`cat; printf %s "$value" >&2; exit ${n}`, { value }));
  expect(await Promise.all(results)).toEqual(values.map((output, exitCode) => ({ output, exitCode })));
  expect(await commands.run('touch "$gate"; echo $$', { gate })).toEqual(await waiting);
});

test("a shared shell that has died is started again", async () => {
  const { user, folder } = await connect();
  const commands = await user.commandsFor(folder);
  onTestFinished(user.holdShell());
  await commands.run("kill -KILL $$");
  await expect.poll(() => commands.run("echo again"), { timeout: 20_000 }).toEqual({ exitCode: 0, output: "again" });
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
