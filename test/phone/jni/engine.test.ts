import { readdir, readFile } from "node:fs/promises";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { readUntil, signIn, startPracticeServer, tempFolder } from "../../harness";
import { forFile } from "../../harness/lifetimes";
import { startJvmEngine } from "./jvm-engine";

/** JNI's own string functions would corrupt the characters outside the Basic Multilingual Plane. */
const TEXT = "münchen-密码-🐚-𠮷";

const folder = await tempFolder();
afterAll(folder.remove);
const { transport } = await forFile(startJvmEngine(folder.path));
const server = await forFile(startPracticeServer({ password: TEXT }));

async function connect(login = server) {
  const connection = await signIn(transport, login);
  onTestFinished(() => connection.close());
  return connection;
}

test("a password that is not ASCII signs in, and such text comes back as it went", async () => {
  const connection = await connect();
  expect(await connection.exec(`printf %s ${TEXT}; cat`, `\0${TEXT}`)).toMatchObject({ stdout: `${TEXT}\0${TEXT}` });
});

test("a wrong password is refused, and the engine's error keeps its code", async () => {
  await expect(connect({ ...server, password: TEXT.slice(0, -2) })).rejects.toThrow("refused");
  await expect(transport.keys.inspect("not a key")).rejects.toMatchObject({ code: "keyInvalid" });
});

test("a call that waits holds up no other, and each reply reaches its own caller", async () => {
  const connection = await connect();
  const shell = await connection.openShell({ cols: 80, rows: 24 });
  const waiting = readUntil(shell, "sum-3");

  const words = Array.from({ length: 8 }, (_, index) => `${TEXT}-${index}`);
  const results = await Promise.all(words.map((word) => connection.exec(`printf %s ${word}`)));
  expect(results.map(({ stdout }) => stdout)).toEqual(words);

  await shell.write("echo sum-$((1+2))\r");
  await waiting;
});

test("a megabyte crosses both ways, and paths that are not ASCII name the right files", async () => {
  const sftp = await (await connect()).openSftp();
  const bytes = Buffer.alloc(1024 * 1024, TEXT);
  const [remotePath, localPath] = [server.home, folder.path].map((parent) => `${parent}/${TEXT}`);

  await sftp.writeFile(remotePath, bytes, "create");
  expect(await readdir(server.home)).toContain(TEXT);
  expect(bytes.equals(await sftp.readFile(remotePath, bytes.length))).toBe(true);

  await sftp.copy({ direction: "down", remotePath, localPath }, () => {});
  expect(bytes.equals(await readFile(localPath))).toBe(true);
});
