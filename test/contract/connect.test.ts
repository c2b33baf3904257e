import { expect, it } from "vitest";

import { freePort } from "../harness";
import { describeContract } from "./worlds";

describeContract("connecting", (world) => {
  it("shows the host key, and sends nothing about the user when it is refused", async () => {
    const server = await world.serve();
    const connection = await world.connect(server);
    expect(connection.hostKey).toEqual({ algo: "ssh-ed25519", fingerprint: server.fingerprint });
    await expect(connection.authenticate({ kind: "password", password: "early" })).rejects.toThrow("badRequest");
    await expect(connection.exec("id")).rejects.toThrow("badRequest");
    await connection.close();
    await expect.poll(server.isIdle).toBe(true);
    expect(server.attempts()).toEqual([]);
  });

  it("tells an unknown host from a closed port", async () => {
    const port = await freePort();
    // No resolver is asked about a name with an empty label.
    await expect(world.connect({ port }, { host: "no..host" })).rejects.toThrow("hostNotFound");
    await expect(world.connect({ port })).rejects.toThrow("connectionRefused");
  });

  it("gives up on a silent server at the timeout, or when cancelled", async () => {
    const server = await world.serve();
    server.silence();
    const cancel = new AbortController();
    const waiting = world.connect(server, {}, cancel.signal);
    await expect(world.connect(server, { timeoutMs: 50 })).rejects.toThrow("unreachable");
    cancel.abort();
    await expect(waiting).rejects.toThrow("cancelled");
    await expect(world.connect(server, {}, cancel.signal)).rejects.toThrow("cancelled");
  });

  it("reaches an old server only with legacy algorithms", async () => {
    const server = await world.serve({ legacyOnly: true });
    await expect(world.connect(server)).rejects.toThrow("noCommonAlgorithm");
    await expect(world.signIn(server, { legacyAlgorithms: true })).resolves.toBeDefined();
  });

  it("prefers post-quantum key exchange, even with legacy algorithms on", async () => {
    const connection = await world.signIn(await world.serve(), { legacyAlgorithms: true });
    expect(await connection.details()).toEqual({
      serverVersion: expect.stringMatching(/^SSH-2\.0-/),
      keyExchange: "mlkem768x25519-sha256",
      cipher: "aes128-gcm@openssh.com",
      hostKeyAlgorithm: "ssh-ed25519",
      address: "127.0.0.1",
      localAddress: "127.0.0.1",
    });
  });

  it("goes through two jump hosts, and is lost with the first", async () => {
    const [first, second, last] = await Promise.all([world.serve(), world.serve(), world.serve()]);
    const via = await world.signIn(second, { via: await world.signIn(first) });
    const port = await freePort();
    await expect(world.connect({ port }, { via })).rejects.toThrow("connectionRefused");
    await expect(world.connect({ port }, { via, host: "no..host" })).rejects.toThrow("hostNotFound");

    const connection = await world.signIn(last, { via });
    expect(connection.hostKey.fingerprint).toBe(last.fingerprint);
    expect((await connection.details()).address).toBeUndefined();
    first.drop();
    expect((await connection.ended).code).toBe("connectionLost");
  });

  it("reports a silent server as stalled and then as back, behind a jump host too", async () => {
    const [jump, server] = await Promise.all([world.serve(), world.serve()]);
    const connection = await world.signIn(server, { via: await world.signIn(jump) });
    const shell = await connection.openShell({ cols: 80, rows: 24, command: "cat" });
    const changes: boolean[] = [];
    connection.onStallChange((stalled) => changes.push(stalled));
    expect(await connection.probe(30_000)).toBeGreaterThan(0);

    jump.silence();
    await expect(connection.probe(50)).rejects.toThrow("stalled");
    await expect(connection.probe(50)).rejects.toThrow("stalled");
    await expect.poll(() => connection.stalled).toBe(true);

    jump.restore();
    await expect.poll(() => changes).toEqual([true, false]);
    await shell.write("still here");
    await expect.poll(server.input).toBe("still here");
  });

  it("closes without the server, freeing the calls that wait on it", async () => {
    const server = await world.serve();
    const connection = await world.signIn(server);
    server.silence();
    const waiting = Promise.allSettled([connection.openShell({ cols: 80, rows: 24 }), connection.exec("id")]);
    await connection.close();
    await connection.close();
    expect(await waiting).toMatchObject([{ reason: { code: "closed" } }, { reason: { code: "closed" } }]);
    expect((await connection.ended).code).toBe("closed");
  });
});
