import { expect, it } from "vitest";

import { FakeSftpServer } from "./sftp";
import { ROOT_USER } from "./sftp-disk";

// The contract suite covers the rest. It cannot be another user, fill a disk or choose when a link fails.

const bytes = Buffer.from("new text");

it("keeps a user out of root's files until sudo has its password", async () => {
  const server = new FakeSftpServer();
  server.disk.folder("/etc", ROOT_USER).file("/etc/motd", "old", ROOT_USER);
  server.sudo = { password: "right" };
  const sudo = (secret?: string) => server.open({ launch: { command: "sudo", handshake: { secret } } });

  await expect(server.open().writeFile("/etc/motd", bytes, "overwrite")).rejects.toThrow("permissionDenied");
  await expect(server.open().removeFile("/etc/motd")).rejects.toThrow("permissionDenied");
  expect(() => sudo()).toThrow("secretNeeded");
  expect(() => sudo("wrong")).toThrow("secretRefused");
  await sudo("right").writeFile("/etc/motd", bytes, "overwrite");
  expect(server.disk.text("/etc/motd")).toBe("new text");
});

it.each([
  [1, "before", undefined],
  [1, "after", ""],
  [3, "before", "new "],
  [3, "after", "new text"],
] as const)("a link cut at step %i, %s its effect, leaves %j", async (count, when, text) => {
  const server = new FakeSftpServer();
  const sftp = server.open();
  server.cutAtStep(count, when);
  await expect(sftp.writeFile("file", bytes, "create")).rejects.toThrow("connectionLost");
  await expect(sftp.stat(".")).rejects.toThrow("connectionLost");
  expect(server.disk.text(await server.open().realPath("file"))).toBe(text);
});

it("plays a full disk, a server without posix-rename and a single failure", async () => {
  const server = new FakeSftpServer();
  server.disk.capacity = 5;
  server.canReplace = false;
  server.failOnce("rename", "permissionDenied", /^a$/);
  const sftp = server.open();
  await expect(sftp.writeFile("a", bytes, "create")).rejects.toThrow("remoteDiskFull");
  await expect(sftp.replace("a", "b")).rejects.toThrow("remoteFailure");
  await expect(sftp.rename("a", "b")).rejects.toThrow("permissionDenied");
  await sftp.rename("a", "b");
  expect(server.disk.text("/home/demo/b")).toBe("new t");
});
