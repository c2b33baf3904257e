import { randomBytes } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { expect, test, vi } from "vitest";
import { reaches } from "../fakes/core";
import { FakeTerminalPage } from "../fakes/terminal-page";
import { freePort, startPracticeServer } from "../harness";
import { messageOf, openWorld } from "./world";

const MIB = 1024 * 1024;
const LARGE = randomBytes(9 * MIB);
const MALFORMED = "The server sent a malformed SFTP reply";
const ENDED = "The server's SFTP process ended or stopped answering";

/** A world with `app.conf` open in the editor, changed from "old" to `text`. `save` gives the message of its failure. */
async function editing(text, serverOptions, engineOptions = {}) {
  const world = await openWorld(startPracticeServer({ port: await freePort(), ...serverOptions }), engineOptions);
  const path = `${world.folder}/app.conf`;
  await writeFile(path, "old");
  const file = await world.edit("app.conf");
  file.edit(1, [[0, 3, text]]);
  const save = () => file.save(expect.unreachable).then(() => messageOf(file.state.getState().failure?.error));
  return { ...world, file, save, onDisk: () => readFile(path, "utf8") };
}

test("a full server keeps its old file and nothing else, and the editor its text", async () => {
  const text = "x".repeat(MIB);
  const { file, save, upload, onDisk, onServer } = await editing(text, { sftpFaults: { roomBytes: MIB / 2 } });
  expect(await save()).toBe("The server's disk is full");
  expect(messageOf((await upload("app.conf", LARGE)).error)).toBe("The server's disk is full");
  expect([await onDisk(), await onServer(), file.text === text]).toEqual(["old", ["app.conf"], true]);

  file.edit(1, [[0, MIB, "short"]]);
  expect([await save(), await onDisk()]).toEqual([undefined, "short"]);
});

test("a full device keeps no part of a download, and starts no save that it could not roll back", async () => {
  const { core, folder, save, download, onDisk, onDevice } = await editing("new", {}, { roomBytes: MIB });
  await writeFile(`${folder}/large`, LARGE);
  expect(messageOf((await download("large")).error)).toBe("This device's storage is full");
  expect(await onDevice()).toEqual([]);
  expect(await download("app.conf")).toMatchObject({ state: "done" });

  vi.spyOn(core.services.keyValue, "set").mockImplementationOnce(() => {
    throw new Error("Failed to set value");
  });
  expect([await save(), await onDisk()]).toEqual(["This device's storage is full", "old"]);
  expect([await save(), await onDisk()]).toEqual([undefined, "new"]);
});

test("a server that exchanges keys again after every 256 KiB disturbs no transfer", async () => {
  const world = await openWorld(startPracticeServer({ rekeyBytes: MIB / 4 }));
  const { ssh } = world.session.connection;
  await writeFile(`${world.folder}/down`, LARGE);
  const up = await world.pick("up", LARGE);
  const ended = await world.transfer(2, () => {
    world.core.transfers.download(world.user, [{ path: `${world.folder}/down`, size: LARGE.length }]);
    world.core.transfers.upload(world.user, world.folder, [up], expect.unreachable);
  });

  expect(ended).toMatchObject([{ state: "done" }, { state: "done" }]);
  for (const path of [await world.pathOf(ended[0]), `${world.folder}/up`]) {
    expect(LARGE.equals(await readFile(path))).toBe(true);
  }
  expect(world.session.connection.ssh).toBe(ssh);
});

const BAD_REPLIES = [
  ["cutShort", MALFORMED],
  ["wrongType", MALFORMED],
  ["unasked", MALFORMED],
  ["oversized", MALFORMED],
  ["exit", ENDED],
];

test.each(BAD_REPLIES)("a bad reply (%s) at any step fails only that save or download", async (kind, message) => {
  const [ofSave, ofDownload] = [
    ["LSTAT", "WRITE"],
    ["READ", "OPEN", "FSTAT", "STAT"],
  ];
  const world = await editing("new", {});
  const { server, session, save, download, onDisk, onServer, onDevice } = world;
  async function misbehaveAt(requests) {
    session.disconnect();
    await server.restart({ sftpFaults: { badReplies: requests.map((request) => ({ request, kind })) } });
    session.connect();
    return reaches(session, "open");
  }

  await misbehaveAt(ofSave);
  for (const request of ofSave) {
    expect([await save(), await onDisk(), await onServer()], request).toEqual([message, "old", ["app.conf"]]);
  }
  expect([await save(), await onDisk()]).toEqual([undefined, "new"]);

  const status = await misbehaveAt(ofDownload);
  for (const request of ofDownload) {
    expect([messageOf((await download("app.conf")).error), await onDevice()], request).toEqual([message, []]);
  }
  expect(await download("app.conf")).toMatchObject({ state: "done" });
  expect(session.status.getState()).toBe(status);
});

test("transfers wait out a cut, even while the terminal is still drawing what came before it", async () => {
  const { core, session, relay, user, folder, transfer } = await openWorld();
  const page = new FakeTerminalPage(session.terminal);
  session.terminal.setVisible(true);
  session.terminal.type("head -c 3000000 /dev/zero\r");
  await expect.poll(() => page.output.length).toBeGreaterThan(700_000);

  await writeFile(`${folder}/file`, "text");
  await user.sftp();
  relay.stall();
  const files = Array(10).fill({ path: `${folder}/file`, size: 100 * MIB });
  const ended = transfer(files.length, () => core.transfers.download(user, files));
  await expect.poll(() => core.transfers.idsIn("running")).toHaveLength(2);
  relay.cut();
  relay.restore();
  await expect.poll(() => core.transfers.idsIn("queued"), { interval: 2 }).toHaveLength(10);

  page.detach();
  await reaches(session, "reconnecting");
  session.connection.check();
  expect(await ended).toMatchObject(Array(10).fill({ state: "done" }));
});
