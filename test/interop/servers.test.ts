import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";

import { signIn, startEngine, startProFtpd, startRclone } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";

const engine = await forFile(startEngine());

test.each([
  ["ProFTPD", startProFtpd],
  ["rclone", startRclone],
])("%s stores a file", async (_name, start) => {
  const server = await forTest(start());
  const sftp = await (await signIn(engine.transport, server)).openSftp();
  await sftp.writeFile(`${server.home}/new`, Buffer.from("text"), "create");
  expect(await readFile(`${server.home}/new`, "utf8")).toBe("text");
});
