import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { expect, onTestFinished, test } from "vitest";

import { readFolder } from "~/files/listing";

import { isRunning } from "../harness/processes";
import { MIB, sessionsOnOpenSsh, sftpServer } from "./files-support";

const connect = sessionsOnOpenSsh();

test("with the SFTP server stopped, Cancel ends, Files lists, and the partial file is removed", async () => {
  const { core, user, home, folder, device, scratch } = await connect(
    (shared) => {
      writeFileSync(`${shared}/note-pid`, `echo $$ >> ${shared}/pids; exec "$@"`);
      return { Subsystem: sftpServer("", `sh ${shared}/note-pid`) };
    },
    { bitsPerSecond: 4e6 },
  );
  const { transfers } = core;
  device.toPick = [`${scratch}/large`];
  writeFileSync(device.toPick[0], randomBytes(40 * MIB));
  transfers.upload(user, folder, await device.pick(), expect.unreachable);
  await expect.poll(() => transfers.state.getState().all[0]?.bytesDone).toBeGreaterThan(0);

  for (const pid of readFileSync(`${home}/pids`, "utf8").trim().split("\n").map(Number)) {
    process.kill(pid, "SIGSTOP");
    onTestFinished(() => void (isRunning(pid) && process.kill(pid, "SIGKILL")));
  }
  const [id] = transfers.idsIn("running");
  transfers.cancel(id);
  writeFileSync(`${folder}/other`, "");
  const { entries } = await readFolder(await user.sftp(), folder, { order: () => "name" });
  expect(entries.map(({ name }) => name)).toContain("other");
  await expect.poll(() => transfers.idsIn("cancelled")).toEqual([id]);
  await expect.poll(() => readdirSync(folder)).toEqual(["other"]);
});
