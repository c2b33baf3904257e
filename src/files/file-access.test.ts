import { afterEach, expect, test, vi } from "vitest";
import { connectToFakeFiles, idle } from "../../test/fakes/remote-files";

afterEach(() => vi.useRealTimers());

test("a job that was between two calls when the link dropped is told so", async () => {
  const { user, server, sftp } = await connectToFakeFiles();
  // As in the engine, a client that has been closed remembers nothing else.
  server.script.sftp = () => sftp.open();
  const client = await user.sftp();
  server.dropLinks();
  await idle();
  await expect(client.stat("/")).rejects.toThrow("connectionLost");
});

test("root's server is started again after it has ended", async () => {
  const { root, sftp } = await connectToFakeFiles();
  sftp.sudo = {};
  const first = await root.sftp();
  sftp.failOnce("stat", "sftpEnded");
  await expect(first.stat("/")).rejects.toThrow("sftpEnded");
  await idle();
  await expect(first.lstat("/")).rejects.toThrow("sftpEnded");
  expect(await (await root.sftp()).stat("/")).toMatchObject({ kind: "directory" });
});

test("with keep-alives off, a silent link is left alone while idle, and is found stalled by a call", async () => {
  const { core, session, user, sftp, server, reconnect } = await connectToFakeFiles();
  core.store.hosts.update(session.host.id, { keepAliveSec: 0 });
  await reconnect();
  vi.useFakeTimers();
  const client = await user.sftp();
  server.script.silent = true;
  sftp.beforeStep = () => new Promise(() => {});
  expect(vi.getTimerCount()).toBe(0);

  const outcome = client.stat("/").catch((error) => error.code);
  await vi.advanceTimersByTimeAsync(45_000);
  expect(session.status.getState()).toMatchObject({ state: "open", stalled: true });
  server.dropLinks();
  expect(await outcome).toBe("connectionLost");
});
