import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { readUntil, signIn, startDropbear, startEngine, startOpenSsh, type RealServer } from "../harness";
import { forFile } from "../harness/lifetimes";

const engine = await forFile(startEngine());

describe.each([
  { name: "OpenSSH", start: startOpenSsh, hostKeyTypes: ["ed25519", "ecdsa", "rsa"] },
  { name: "Dropbear", start: startDropbear, hostKeyTypes: ["ed25519", "ecdsa", "rsa"] },
  { name: "Ed25519-only Dropbear", start: startDropbear, hostKeyTypes: ["ed25519"] },
])("$name", ({ start, hostKeyTypes }) => {
  let server: RealServer;
  let privateKey: string;
  beforeAll(async () => {
    server = await start({ hostKeyTypes });
    const key = await engine.transport.keys.generate({ algo: "ed25519" });
    await server.authorize(key.publicKey);
    privateKey = key.privateKey;
    return server.stop;
  });

  async function connect(options = {}) {
    const connection = await signIn(engine.transport, { ...server, privateKey }, options);
    onTestFinished(() => connection.close());
    return connection;
  }

  test("a shell runs a command, follows a resize and reports its exit", async () => {
    const shell = await (await connect()).openShell({ cols: 80, rows: 24 });
    const report = async () => {
      await shell.write('echo "$((6 * 7)): $TERM $(stty size)."\r');
      return readUntil(shell, /42: .*\./);
    };
    expect(await report()).toContain("42: xterm-256color 24 80.");

    await shell.resize({ cols: 132, rows: 43 });
    expect(await report()).toContain("42: xterm-256color 43 132.");

    await shell.write("exit 3\r");
    await expect.poll(() => shell.read()).toEqual({ exitCode: 3 });
  });

  test("a command runs in the scratch home, with its three streams apart", async () => {
    const result = await (await connect()).exec("pwd; echo ~; cat >&2; exit 5", "input");
    expect(result).toEqual({ stdout: `${server.home}\n${server.home}\n`, stderr: "input", exitCode: 5 });
  });

  test("the fingerprint is what ssh-keygen prints, for Ed25519 or else for the type already trusted", async () => {
    expect((await connect()).hostKey).toEqual({ algo: "ssh-ed25519", fingerprint: server.fingerprint });
    for (const hostKey of server.hostKeys) {
      expect((await connect({ preferredHostKeyTypes: [hostKey.algo] })).hostKey).toEqual(hostKey);
    }
  });

  test("a server that stops is a lost connection", async () => {
    const doomed = await start();
    const connection = await signIn(engine.transport, doomed).finally(doomed.stop);
    expect(await connection.ended).toMatchObject({ code: "connectionLost" });
  });
});
