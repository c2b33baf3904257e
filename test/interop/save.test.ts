import { execFileSync } from "node:child_process";
import { chmod, chown, lstat, readdir, readFile, stat, symlink, utimes, writeFile } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { ODD_BYTE, sessionsOnOpenSsh, sftpServer } from "./files-support";

const IS_ROOT = process.getuid() === 0;
const NOBODY = 65534;
const OLD = "\ufeffport = 80\r\nname = café";
const NEW = `\ufeff# edited\r\n${OLD.slice(1)}`;

const connect = sessionsOnOpenSsh();

/** `deny` lists requests that sftp-server refuses. Root passes every permission check, so it drops to nobody. */
async function setUp({ deny = "", flags = "", privileged = false } = {}) {
  const drop = IS_ROOT && !privileged;
  const runner = drop ? `setpriv --reuid ${NOBODY} --regid ${NOBODY} --clear-groups` : "";
  const world = await connect((home) => ({
    ForceCommand: `exec ${runner} /bin/sh -c "\${SSH_ORIGINAL_COMMAND:-sh}"`,
    Subsystem: sftpServer(`-d ${home} ${flags} ${deny && `-P ${deny}`}`),
  }));
  const path = `${world.folder}/app.conf`;
  await writeFile(path, OLD);
  if (drop) await Promise.all([world.folder, path].map((own) => chown(own, NOBODY, NOBODY)));

  async function open(name = path) {
    const file = world.core.editor.open(world.user, name);
    await expect.poll(() => file.state.getState().busy).toBeUndefined();
    return file;
  }
  async function edit(name = path) {
    const file = await open(name);
    expect(file.state.getState()).toMatchObject({ version: 1, failure: undefined });
    file.edit(1, [[0, 0, "# edited\n"]]);
    return file;
  }
  const asked = [];
  const save = (file, yes = true) => file.save(async (question) => (asked.push(question), yes));
  const staged = async () =>
    (await readdir(world.home, { recursive: true })).filter((name) => name.includes(".whelk-"));
  return { ...world, path, open, edit, save, asked, staged, text: () => readFile(path, "utf8").catch(() => undefined) };
}

/** Runs `action` just before the first call of `method` on a path that matches. */
async function before(access, method, pattern, action) {
  const sftp = await access.sftp();
  const original = access.sftp.bind(access);
  access.sftp = async () => ({
    ...sftp,
    async [method](path, ...rest) {
      if (pattern.test(path)) {
        access.sftp = original;
        await action(path);
      }
      return sftp[method](path, ...rest);
    },
  });
}

describe.each(["", "posix-rename"])("7. SFTP edit, with %j denied", (deny) => {
  test("changes only what was edited, through a symlink, and keeps mode, owner and group", async () => {
    const { user, folder, path, open, edit, save, asked, staged, text } = await setUp({ deny, privileged: true });
    await chown(path, IS_ROOT ? 1234 : process.getuid(), IS_ROOT ? 4321 : process.getgroups().at(-1));
    await chmod(path, 0o4750);
    await symlink("app.conf", `${folder}/link`);
    const { mode, uid, gid, ino } = await stat(path);
    expect((await user.sftp()).canReplace).toBe(!deny);

    expect(await save(await edit(`${folder}/link`))).toBe(true);
    expect([await text(), asked, await staged()]).toEqual([NEW, [], []]);
    expect(await stat(path)).toMatchObject({ mode, uid, gid });
    expect((await stat(path)).ino).not.toBe(ino);
    expect((await lstat(`${folder}/link`)).isSymbolicLink()).toBe(true);
    expect((await open()).text).toBe("# edited\nport = 80\nname = café");
  });

  test("stages in private, rolls back after a cut link, and then saves", async () => {
    const { user, home, path, relay, restoreLink, edit, save, asked, staged, text } = await setUp({ deny });
    await chmod(path, 0o600);
    const file = await edit();
    await before(user, deny ? "rename" : "replace", /\.new$/, relay.cut);
    expect(await save(file)).toBe(false);
    expect(await text()).toBe(deny ? undefined : OLD);
    for (const name of await staged()) expect((await stat(`${home}/${name}`)).mode & 0o777).toBe(0o600);

    await restoreLink();
    await expect.poll(staged).toEqual([]);
    expect(await text()).toBe(OLD);
    expect([await save(file), await text(), asked]).toEqual([true, NEW, []]);
  });
});

// Mounting and giving a file away need root, so the server refuses the requests that they would make fail.
test.each([
  ["readOnlyFolder", "", ({ folder }) => chmod(folder, 0o555)],
  ["foreignOwner", IS_ROOT ? "" : "setstat", ({ path }) => IS_ROOT && chown(path, 1234, 4321)],
  ["unmovable", "rename,posix-rename", () => {}],
])("%s: writes in place", async (obstacle, deny, prepare) => {
  const world = await setUp({ deny });
  const { path, edit, save, asked, staged, text } = world;
  await chmod(path, 0o766);
  await prepare(world);
  const { ino, mode, uid, gid } = await stat(path);

  expect(await save(await edit())).toBe(true);
  expect([await text(), asked, await staged()]).toEqual([NEW, [obstacle], []]);
  expect(await stat(path)).toMatchObject({ ino, mode, uid, gid });
});

test("a write in place that is cut half way is rolled back from its backup", async () => {
  const { user, folder, path, relay, restoreLink, edit, save, staged, text } = await setUp();
  await chmod(folder, 0o555);
  const file = await edit();
  user.commandsFor = async () => undefined;
  await before(user, "writeFile", /app\.conf$/, () => writeFile(path, NEW.slice(0, 6), { flag: "r+" }).then(relay.cut));
  expect(await save(file)).toBe(false);
  expect([OLD, NEW]).not.toContain(await text());

  await restoreLink();
  await expect.poll(staged).toEqual([]);
  expect(await text()).toBe(OLD);
});

test("a file that may not be written is denied, and the text is kept", async () => {
  const { edit, save, asked, text } = await setUp({ flags: "-R" });
  const file = await edit();
  expect([await save(file), await text(), asked]).toEqual([false, OLD, []]);
  expect(file.state.getState()).toMatchObject({ dirty: true, failure: { error: { code: "permissionDenied" } } });
});

test("a change of the same size in the same second is noticed", async () => {
  const { path, edit, save, asked, staged, text } = await setUp();
  const file = await edit();
  const { atime, mtime } = await stat(path);
  await writeFile(path, OLD.replace("80", "81"));
  await utimes(path, atime, mtime);

  expect([await save(file, false), await text(), await staged()]).toEqual([false, OLD.replace("80", "81"), []]);
  expect([await save(file), await text(), asked]).toEqual([true, NEW, ["changed", "changed"]]);
});

test("a name of 255 bytes that is not UTF-8 can be saved", async () => {
  const { folder, edit, save } = await setUp({ privileged: true });
  const name = `"a b'\n${"x".repeat(248)}`;
  const onDisk = Buffer.concat([Buffer.from(`${folder}/${name}`), Buffer.from(ODD_BYTE, "hex")]);
  await writeFile(onDisk, "old");
  expect(await save(await edit(`${folder}/${name}%${ODD_BYTE}`))).toBe(true);
  expect(await readFile(onDisk, "utf8")).toBe("# edited\nold");
});

test("8. Large file refused, as are binary, Latin-1 and special files", async () => {
  const { folder, open } = await setUp({ privileged: true });
  await writeFile(`${folder}/tooLarge`, "line\n".repeat(1_000_000));
  await writeFile(`${folder}/binary`, Buffer.of(1, 0, 2));
  await writeFile(`${folder}/notUtf8`, "café", "latin1");
  execFileSync("mkfifo", [`${folder}/special`]);
  for (const refusal of ["tooLarge", "special", "binary", "notUtf8"]) {
    expect((await open(`${folder}/${refusal}`)).state.getState()).toMatchObject({ refusal, version: 0 });
  }
});
