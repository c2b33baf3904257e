import { setMaxListeners } from "node:events";
import { chmod, mkdir, readdir, readFile, stat, symlink, writeFile } from "node:fs/promises";
import { expect, onTestFinished, test } from "vitest";
import { parseOctal } from "~/files/mode";
import { typedPath } from "~/files/names";
import { changeMode, readLinkTarget, renameEntry } from "~/files/operations";
import { createTestCore, reaches } from "../fakes/core";
import { entriesOf } from "../fakes/file-browser";
import { addServerHost, startEngine, startOpenSsh } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";

// Every folder that a delete is reading listens for its cancel, and Node warns past ten.
setMaxListeners(100);

const engine = await forFile(startEngine());

/** A session on an OpenSSH server of its own, with an empty folder `work` in its home. */
async function connect(options = {}) {
  const server = await forTest(startOpenSsh(options));
  const work = `${server.home}/work`;
  await mkdir(work);
  const core = createTestCore({ transport: engine.transport });
  const session = core.sessions.open(await addServerHost(core, server));
  onTestFinished(() => core.sessions.close(session));
  await reaches(session, "open");
  return { work, session, browser: core.files.of(session) };
}

const labelsOf = async (browser, folder = ".") => (await entriesOf(browser, folder)).map(({ label }) => label);

test("awkward names are listed, read, renamed and deleted", async () => {
  const { work, browser } = await connect();
  const names = ["with space", `"it's"`, "two\nlines", "🐚", "100%25", "-rf *", "back\\slash"].map((name) =>
    Buffer.from(name),
  );
  // macOS allows only UTF-8 in a name.
  if (process.platform === "linux") names.push(Buffer.from("caf\xe9", "latin1"));
  for (const name of names) await writeFile(Buffer.concat([Buffer.from(`${work}/`), name]), name);

  for (const { path, name, label } of await entriesOf(browser, work)) {
    await renameEntry(browser.user, path, typedPath(`${label}.old`, name), expect.unreachable);
  }
  const renamed = names.map((name) => Buffer.concat([name, Buffer.from(".old")]));
  expect((await readdir(work, "buffer")).sort(Buffer.compare)).toEqual(renamed.sort(Buffer.compare));

  const entries = await entriesOf(browser, work);
  const sftp = await browser.user.sftp();
  const contents = await Promise.all(entries.map(async ({ path }) => Buffer.from(await sftp.readFile(path, 100))));
  expect(contents.sort(Buffer.compare)).toEqual(names.sort(Buffer.compare));

  await browser.remove(entries);
  expect(await readdir(work)).toEqual([]);
});

test("delete removes a large tree and its symlinks, and nothing that they point to", async () => {
  const { work, browser } = await connect();
  await mkdir(`${work}/kept`);
  await writeFile(`${work}/kept/data`, "precious");
  for (let folder = 0; folder < 40; folder++) {
    await mkdir(`${work}/tree/${folder}/inner`, { recursive: true });
    await Promise.all(Array.from({ length: 30 }, (_, file) => writeFile(`${work}/tree/${folder}/inner/${file}`, "")));
  }
  const links = { link: "kept", "tree/0/folder": "../../kept", "tree/file": "../kept/data", "tree/loop": "loop" };
  for (const [name, target] of Object.entries(links)) await symlink(target, `${work}/${name}`);
  expect(await readLinkTarget(browser.user, `${work}/link`)).toMatchObject({ path: "kept", broken: false });
  expect(await readLinkTarget(browser.user, `${work}/tree/loop`)).toEqual({ path: "loop", broken: true });

  await browser.remove((await entriesOf(browser, work)).filter(({ name }) => name !== "kept"));
  expect(await readdir(work)).toEqual(["kept"]);
  expect(await readFile(`${work}/kept/data`, "utf8")).toBe("precious");
});

test("a rename replaces a file only once the user has agreed", async () => {
  const { work, browser } = await connect();
  await Promise.all(["a", "b"].map((name) => writeFile(`${work}/${name}`, name)));
  await expect(renameEntry(browser.user, `${work}/a`, "b", async () => false)).rejects.toThrow("alreadyExists");
  expect(await readFile(`${work}/b`, "utf8")).toBe("b");
  await renameEntry(browser.user, `${work}/a`, "b", async () => true);
  expect(await readFile(`${work}/b`, "utf8")).toBe("a");
});

test("chmod keeps the special bits unless it is given four digits", async () => {
  const { work, browser } = await connect();
  await Promise.all([mkdir(`${work}/shared`), writeFile(`${work}/tool`, "")]);
  await Promise.all([chmod(`${work}/shared`, 0o3775), chmod(`${work}/tool`, 0o4755)]);
  const type = async (octal) => {
    const entries = await entriesOf(browser, work);
    for (const { path, mode } of entries) await changeMode(browser.user, path, mode, parseOctal(octal, mode));
    return Promise.all(entries.map(async ({ path }) => (await stat(path)).mode & 0o7777));
  };
  expect(await type("750")).toEqual([0o3750, 0o4750]);
  expect(await type("0700")).toEqual([0o700, 0o700]);
});

test("an account with SFTP alone stays open without a shell, and cannot use sudo", async () => {
  const { session, browser } = await connect({ shell: false });
  await expect.poll(() => session.status.getState()).toMatchObject({ state: "open", hasShell: false });
  expect(await labelsOf(browser)).toContain("work");
  await expect(browser.actAsRoot()).rejects.toThrow("sudoNoCommands");
});

test("a server with no SFTP says so, and keeps its shell", async () => {
  const { session, browser } = await connect({ config: { Subsystem: null } });
  await expect(browser.user.sftp()).rejects.toThrow("sftpUnavailable");
  expect(session.status.getState()).toMatchObject({ state: "open", hasShell: true });
});
