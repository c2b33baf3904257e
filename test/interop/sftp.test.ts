import { execFileSync } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { describe, expect, onTestFinished, test } from "vitest";

import { SERVER_FOLDERS } from "~/files/sudo";
import type { Sftp } from "~/ssh/sftp";

import { readUntil, signIn, startEngine, startOpenSsh, startRelay } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { checksum, MIB } from "./files-support";

const TERMINAL = { cols: 80, rows: 24 };
const SERVER = `PATH=${SERVER_FOLDERS.join(":")}; exec sftp-server`;
const ignore = () => {};

const engine = await forFile(startEngine());

async function serve(options?: Parameters<typeof startOpenSsh>[0], delayMs?: number) {
  const server = await forTest(startOpenSsh(options));
  const relay = await forTest(startRelay({ port: server.port, delayMs }));
  const connection = await signIn(engine.transport, { ...server, port: delayMs ? relay.port : server.port });
  onTestFinished(() => connection.close());
  return { home: server.home, relay, connection };
}

const newLocalPath = () => `${engine.scratch}/${randomUUID()}`;

async function expectRoundTrip(sftp: Sftp, home: string, size: number) {
  const [source, remotePath, copy] = [newLocalPath(), `${home}/${randomUUID()}`, newLocalPath()];
  await writeFile(source, randomBytes(size));
  await sftp.copy({ direction: "up", remotePath, localPath: source }, ignore);
  expect(await sftp.canWrite(remotePath)).toBe(true);
  await sftp.copy({ direction: "down", remotePath, localPath: copy }, ignore);
  const [expected, ...actual] = await Promise.all([source, remotePath, copy].map(checksum));
  expect(actual).toEqual([expected, expected]);
}

describe("checksums match both ways", () => {
  test("for 0 bytes and odd sizes at once, on an account with no shell", async () => {
    const { connection, home } = await serve({ shell: false });
    const sftp = await connection.openSftp();
    const sizes = [0, 1, 4096, 32_767, 32_769, 261_121, 2 * MIB + 1, 9 * MIB - 1];
    await Promise.all(sizes.map((size) => expectRoundTrip(sftp, home, size)));
  });

  test("for 256 MiB, across exchanges of keys", async () => {
    const { connection, home } = await serve({ config: { RekeyLimit: "50M" } });
    await expectRoundTrip(await connection.openSftp(), home, 256 * MIB);
  });
});

describe("few sessions", () => {
  test("a copy makes do with the one session that a shell leaves", async () => {
    const { connection, home } = await serve({ config: { MaxSessions: 2 } });
    const shell = await connection.openShell(TERMINAL);
    await expectRoundTrip(await connection.openSftp(), home, 20 * MIB + 3);
    await expect(connection.openSftp()).rejects.toThrow("noChannel");
    await shell.write("echo $((6 * 7))\r");
    await readUntil(shell, "42");
  });

  test("the only session is free as soon as SFTP has closed", async () => {
    const { connection, home } = await serve({ config: { MaxSessions: 1 } });
    for (let round = 0; round < 5; round++) {
      const sftp = await connection.openSftp();
      expect(await sftp.realPath(".")).toBe(home);
      await sftp.close();
    }
  });

  test("a large copy leaves room for a command, and fails with its link", async () => {
    const { connection, home, relay } = await serve({ config: { MaxSessions: 3 } }, 50);
    const sftp = await connection.openSftp();
    execFileSync("dd", ["if=/dev/null", `of=${home}/sparse`, `bs=${MIB}`, "seek=5000"], { stdio: "ignore" });
    let progress = { bytesDone: 0, bytesTotal: 0 };
    const request = { direction: "down", remotePath: "sparse", localPath: newLocalPath() } as const;
    const outcome = sftp.copy(request, (latest) => (progress = latest)).catch((error) => error.code);

    await expect.poll(() => progress.bytesDone).toBeGreaterThan(8 * MIB);
    expect(progress.bytesTotal).toBe(5000 * MIB);
    expect(await connection.exec("echo room")).toMatchObject({ stdout: "room\n" });
    relay.cut();
    expect(await outcome).toBe("connectionLost");
  });
});

// macOS has no /proc, and its file system takes only UTF-8 names.
describe.runIf(process.platform === "linux")("on Linux", () => {
  test.each(["/proc/version", "/proc/filesystems", "/sys/devices/system/cpu/online"])(
    "%s is read whole, whatever size it claims",
    async (remotePath) => {
      const sftp = await (await serve()).connection.openSftp();
      const [expected, localPath] = [await readFile(remotePath), newLocalPath()];
      expect((await sftp.stat(remotePath)).size).not.toBe(expected.length);
      expect(Buffer.from(await sftp.readFile(remotePath, MIB))).toEqual(expected);
      await expect(sftp.readFile(remotePath, 1)).rejects.toThrow("tooLarge");
      await sftp.copy({ direction: "down", remotePath, localPath }, ignore);
      expect(await readFile(localPath)).toEqual(expected);
    },
  );

  test("a name that is not UTF-8 can be listed, read, renamed and removed", async () => {
    const { connection, home } = await serve();
    const sftp = await connection.openSftp();
    await mkdir(`${home}/odd`);
    await writeFile(Buffer.concat([Buffer.from(`${home}/odd/`), Buffer.from("caf\xe9 100%", "latin1")]), "text");

    const names: string[] = [];
    await sftp.list("odd", (entries) => names.push(...entries.map(({ name }) => name)));
    expect(names).toEqual(["caf%E9 100%25"]);
    expect(Buffer.from(await sftp.readFile(`odd/${names[0]}`, 10)).toString()).toBe("text");
    await sftp.rename(`odd/${names[0]}`, "odd/%FF%FE");
    expect(await readdir(`${home}/odd`, "latin1")).toEqual(["\xff\xfe"]);
    await sftp.removeFile("odd/%FF%FE");
    expect(await readdir(`${home}/odd`)).toEqual([]);
  });
});

test("bare failures are told apart, and a FIFO holds nothing up", async () => {
  const { connection, home } = await serve();
  const sftp = await connection.openSftp();
  execFileSync("mkfifo", [`${home}/pipe`]);
  await expect(sftp.readFile("pipe", 10)).rejects.toThrow("notRegularFile");
  await expect(sftp.writeFile("pipe", new Uint8Array(1), "create")).rejects.toThrow("alreadyExists");
  await expect(sftp.makeDirectory("pipe")).rejects.toThrow("alreadyExists");
  await expect(sftp.removeDirectory(home)).rejects.toThrow("directoryNotEmpty");
});

test.each([
  { code: "sftpNoise", config: { ForceCommand: `echo Welcome; ${SERVER}` } },
  { code: "sftpUnavailable", config: { Subsystem: null } },
  { code: "sftpUnavailable", config: { Subsystem: "sftp /missing/sftp-server" } },
])("$config gives $code, and frees its session", async ({ code, config }) => {
  const { connection } = await serve({ config: { MaxSessions: 1, ...config } });
  await expect(connection.openSftp()).rejects.toThrow(code);
  await expect(connection.openSftp()).rejects.toThrow(code);
});

test("a launch command reads the secret and nothing else", async () => {
  const { connection, home } = await serve();
  const ask = 'printf "PROMPT" >&2; read -r word; status=$?; printf "%s" "$word" >> heard; [ $status = 0 ] || exit';
  const command = `until ${ask}; [ "$word" = right ]; do :; done; echo READY >&2; ${SERVER}`;
  const launch = (secret: string) =>
    connection.openSftp({ launch: { command, handshake: { prompt: "PROMPT", ready: "READY", secret, refusals: [] } } });

  await expect(launch("wrong,")).rejects.toThrow("secretRefused");
  await expectRoundTrip(await launch("right"), home, 9 * MIB);
  expect(await readFile(`${home}/heard`, "utf8")).toBe("wrong,right");
});
