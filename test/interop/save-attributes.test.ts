import { chmod, readdir, readFile, rename, stat, writeFile } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { startEngine, startRclone } from "../harness";
import { forFile } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";
import { MIB, sftpServer } from "./files-support";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
const SFTP_ONLY = { config: { ForceCommand: "internal-sftp" } };
const WITHOUT_COPY_DATA = { config: { ForceCommand: "internal-sftp -P copy-data" } };
const COMMANDS_WITHOUT_COPY_DATA = { config: { Subsystem: sftpServer("-P copy-data") } };
const LARGE = "x".repeat(5 * MIB);

async function connect({ asRoot = false, ...options } = {}) {
  const world = await connectForSaving(engine, startPrivateMachine(options));
  const { server: machine, browser } = world;
  if (asRoot) await browser.actAsRoot(options.sudoers ? undefined : machine.password);

  let folders = 0;
  /** Makes a folder of admin's with the file `f` in it, and runs `script` there. */
  async function prepare(script) {
    const folder = `/srv/${++folders} it's`;
    const run = (commands) => machine.asRoot(`mkdir -p "${folder}"; cd "${folder}"; ${commands}`);
    await run(`echo the old text >f; chown admin:admin . f; ${script}`);
    return {
      run,
      path: `${folder}/f`,
      attributes: () => run("ls -A; stat -c '%a %u %g %h' f; getfacl -n f; getfattr -d -m - -e hex f"),
    };
  }
  return { ...world, prepare };
}

const FILES = {
  plain: "chmod 640 f",
  "an ACL that grants": "chmod 600 f; setfacl -m u:33:rw f",
  "an ACL that denies": "setfacl -m u:33:- f",
  "an extended attribute": "setfattr -n user.note -v kept f",
  "a folder with a default ACL": "chmod 660 f; setfacl -d -m u:33:rw .",
  "both ACLs": "setfacl -m g:44:r f; setfacl -d -m u:33:rw .",
  setuid: "chmod 4750 f",
  "read-only": "chmod 400 f; setfacl -m u:33:r f",
  "a hard link": "ln f other",
  "a read-only hard link": "ln f other; chmod 444 f",
};

describe.each([
  ["an account with a shell", {}, true],
  ["root, with sudo's password", { asRoot: true }, true],
  ["root, with no password", { asRoot: true, sudoers: ["admin ALL=(ALL) NOPASSWD: ALL"] }, true],
  ["root, for SFTP alone", { asRoot: true, sudoers: ["admin ALL=(ALL) NOPASSWD: /usr/lib/*/sftp-server"] }, false],
  ["an SFTP-only account", SFTP_ONLY, false],
  ["an SFTP-only account that cannot copy", WITHOUT_COPY_DATA, false],
  ["an account with no channel to spare", { config: { MaxSessions: 2 } }, false],
])("as %s", (_, options, hasCommands) => {
  test.each(["edit", "upload"])("an %s changes the contents and nothing else", async (way) => {
    const world = await connect(options);
    for (const [name, script] of Object.entries(FILES)) {
      const { run, path, attributes } = await world.prepare(script);
      const [before, inode] = [await attributes(), await run("stat -c %i f")];
      await world[way](path, "new");

      expect([await run("cat f"), await attributes()], name).toEqual(["new", before]);
      expect(world.asked.splice(0), name).toEqual(name.includes("read-only") ? ["readOnly"] : []);
      const renamed = (await run("stat -c %i f")) !== inode;
      expect(renamed, name).toBe(hasCommands && !name.includes("hard link"));
    }
  });
});

test("with BusyBox's programs, a file keeps its ACL", async () => {
  const { prepare, edit, asked } = await connect({ config: { SetEnv: "PATH=/srv/bin:/usr/bin:/bin" } });
  const { run, path, attributes } = await prepare(
    "mkdir /srv/bin; busybox --install -s /srv/bin; setfacl -m u:33:rw f",
  );
  const [before, inode] = [await attributes(), await run("stat -c %i f")];
  await edit(path, "new");
  expect([await run("cat f; stat -c %i f"), await attributes(), asked]).toEqual([`new${inode}`, before, []]);
});

describe.each([{}, SFTP_ONLY, WITHOUT_COPY_DATA, COMMANDS_WITHOUT_COPY_DATA])(
  "a large upload in place, with %j",
  (options) => {
    test("reaches every hard link and keeps the ACL", async () => {
      const { prepare, upload, asked } = await connect(options);
      const { run, path, attributes } = await prepare("head -c 6000000 /dev/zero >f; ln f other; setfacl -m u:33:rw f");
      const before = await attributes();
      await upload(path, LARGE);
      expect(await run("tr -cd x <other | wc -c; wc -c <f")).toBe(`${LARGE.length}\n${LARGE.length}\n`);
      expect([await attributes(), asked]).toEqual([before, []]);
    });

    test("leaves the old contents when the disk fills up", async () => {
      const { prepare, upload } = await connect(options);
      const { run, path } = await prepare('mount -t tmpfs -o size=8m tmpfs "$PWD"');
      await run("echo old >f; chown admin:admin f; ln f other");
      await expect(upload(path, LARGE)).rejects.toThrow("remoteDiskFull");
      expect(await run("ls -A; cat other")).toBe("f\nother\nold\n");
    });
  },
);

test("where removing is forbidden, a file keeps its ACL and hard links, and one empty file stays", async () => {
  const { prepare, upload, edit, asked } = await connect({ config: { ForceCommand: "internal-sftp -P remove" } });
  const { run, path } = await prepare("ln f other; setfacl -m u:33:- f");
  const before = await run("getfacl -n f");
  await upload(path, "uploaded");
  await edit(path, "edited");
  expect([await run("cat other .whelk-empty"), await run("getfacl -n f"), asked]).toEqual(["edited", before, []]);
  expect(await run("LC_ALL=C ls -A")).toBe(".whelk-empty\nf\nother\n");
});

test.each([
  ["chmod 600 f", {}, "600 1000"],
  ["chmod 640 f", {}, "640 1000"],
  ["chmod 600 f; setfacl -m u:33:rw f", {}, "600 1000"],
  ["chmod 640 f; chgrp 44 f", {}, "600 1000"],
  ["chmod 640 f; chgrp 44 f", { asRoot: true }, "640 44"],
])("a file that is created again is open to nobody new: %s, %j", async (script, options, expected) => {
  const { prepare, edit, asked } = await connect(options);
  const { run, path } = await prepare(script);
  await edit(path, "new", (file) => file.server.readingPermissions.then(() => run("mv f moved")));
  expect([await run("cat f; stat -c ' %a %g' f"), asked]).toEqual([`new ${expected}\n`, ["deleted"]]);
});

test("on rclone, which makes its modes up, a private file stays private or its user is asked", async () => {
  const { server, edit, upload, asked } = await connectForSaving(engine, startRclone());
  const path = `${server.home}/.ssh/secret`;
  await writeFile(path, "the old text");
  await chmod(path, 0o600);
  for (const [save, text] of [
    [edit, "edited"],
    [upload, "up"],
  ]) {
    await save(path, text);
    expect([await readFile(path, "utf8"), (await stat(path)).mode & 0o777, asked]).toEqual([text, 0o600, []]);
  }
  expect(await readdir(`${server.home}/.ssh`)).toEqual(["authorized_keys", "secret"]);

  await edit(path, "again", () => rename(path, `${path}.moved`));
  await upload(path, LARGE);
  expect(asked).toEqual(["deleted", "mayWidenAccess"]);
});
