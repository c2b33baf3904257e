import { chmod, lstat, mkdir, readdir, readFile, rename, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { quote } from "shlex";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { FleetRun } from "~/connections/fleet-run";
import { installKey, removeKey } from "~/keychain/authorized-keys";
import { publicKeyLine } from "~/keychain/credential";
import { readPastedPublicKey } from "~/keychain/pasted-public-key";
import { findProgram } from "../../scripts/lib/programs";
import { createTestCore } from "../fakes/core";
import { addServerHost, startDropbear, startEngine, startOpenSsh } from "../harness";
import { forFile, forTest } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";

const engine = await forFile(startEngine());
let core, key;

beforeEach(async () => {
  core = createTestCore({ transport: engine.transport });
  key = await core.keychain.generateKey("New phone", { algo: "ed25519" });
});
afterEach(() => core.connections.closeAll());

/** Applies `installKey` or `removeKey` to all the hosts at once, and gives a word for each. */
async function onHosts(hosts, change, publicKey = key) {
  const run = new FleetRun<{ outcome: string }>(core.connections, hosts, (connection) => change(connection, publicKey));
  await new Promise((resolve) => run.state.subscribe(({ pending }) => pending || resolve(undefined)));
  return run.jobs
    .map(({ progress }) => progress.getState())
    .map((now) => ("result" in now ? now.result.outcome : now.state));
}

describe.each([
  ["OpenSSH", startOpenSsh],
  ["Dropbear", startDropbear],
])("%s", (_, start) => {
  let server, host, file;
  beforeEach(async () => {
    server = await forTest(start());
    host = await addServerHost(core, server);
    file = path.join(server.home, ".ssh/authorized_keys");
  });

  test("a pasted key lets a new phone in, which can remove the old key but not its own", async () => {
    const oldKey = core.store.credentials.get(host.credentialId);
    expect(await onHosts([host], installKey, readPastedPublicKey(publicKeyLine(key)))).toEqual(["added"]);
    const fromNewPhone = await addServerHost(core, server, { authMethod: "key", credentialId: key.id });

    expect(await onHosts([fromNewPhone], removeKey)).toEqual(["inUse"]);
    expect(await onHosts([fromNewPhone], removeKey, oldKey)).toEqual(["removed"]);
    expect(await onHosts([fromNewPhone, host], removeKey, oldKey)).toEqual(["absent", "needsAnswer"]);
    expect(await readFile(file, "utf8")).toBe(`${publicKeyLine(key)}\n`);
  });

  test("the key of an open connection is kept, although the host has been given another", async () => {
    const oldKey = core.store.credentials.get(host.credentialId);
    await core.connections.of(host).lease({ purpose: "tab" }).whenOpen();
    core.hostBook.setCredential([host.id], key);
    expect(await onHosts([host], removeKey, oldKey)).toEqual(["inUse"]);
  });

  test("only the key's own lines go, from both files, and every other byte, the mode and a symlink stay", async () => {
    const { publicKey } = key;
    const kept = [
      `${server.publicKey.trim()}\n`,
      `# ${publicKey} caf\xe9\r\n`,
      `#${publicKey}\n\n`,
      `${server.publicKey.trim()} replaces ${publicKey}\n`,
      `command="echo \\" ${publicKey} " ${server.publicKey.trim()}\n`,
    ];
    const own = [
      `${publicKey}\n`,
      ` ${publicKey}\r\n`,
      `from="::1",command="a \\"b\\" #c" ${publicKey} \xff\n`,
      "",
      publicKey,
    ];
    const target = path.join(server.home, "my keys");
    await writeFile(file, kept.map((line, at) => line + own[at]).join(""), "latin1");
    await chmod(file, 0o640);
    await rename(file, target);
    await symlink("../my keys", file);
    await writeFile(`${file}2`, `${publicKey.replace(" ", "\t")}\n`);

    expect(await onHosts([host], removeKey)).toEqual(["removed"]);
    expect([await readFile(target, "latin1"), await readFile(`${file}2`, "utf8")]).toEqual([kept.join(""), ""]);
    expect([(await lstat(file)).isSymbolicLink(), (await lstat(target)).mode & 0o777]).toEqual([true, 0o640]);
  });

  test("a file with a NUL byte loses nothing else", async () => {
    const others = `${server.publicKey.trim()}\n# \0\0 crash\n# end\n`;
    await writeFile(file, `${others}${key.publicKey}\n`);
    const [outcome] = await onHosts([host], removeKey);
    expect(await readFile(file, "utf8")).toBe({ removed: others, failed: `${others}${key.publicKey}\n` }[outcome]);
  });

  test("twelve hosts that share a home get the key once, and lose nothing else with it", async () => {
    const before = await readFile(file, "utf8");
    const hosts = Array.from({ length: 12 }, (_, at) => core.hostBook.duplicate(host, String(at)));
    expect((await onHosts(hosts, installKey)).sort()).toEqual(["added", ...Array(11).fill("present")]);
    expect((await onHosts(hosts, removeKey)).filter((word) => !["removed", "absent"].includes(word))).toEqual([]);
    expect([await readFile(file, "utf8"), await readdir(path.dirname(file))]).toEqual([before, ["authorized_keys"]]);
  });
});

test("a default MaxStartups turns none of thirty hosts away", async () => {
  const server = await forTest(startOpenSsh({ daemon: true }));
  const host = await addServerHost(core, server);
  const hosts = Array.from({ length: 30 }, (_, at) => core.hostBook.duplicate(host, String(at)));
  expect(await onHosts(hosts, removeKey)).toEqual(Array(30).fill("absent"));
  expect(server.log()).not.toMatch(/MaxStartups/i);
});

test("a lock that was left behind does not stop an installation", async () => {
  const server = await forTest(startOpenSsh());
  await mkdir(path.join(server.home, ".ssh/whelk.lock"));
  expect(await onHosts([await addServerHost(core, server)], installKey)).toEqual(["added"]);
  expect(await readdir(path.join(server.home, ".ssh"))).toEqual(["authorized_keys"]);
});

test.each([
  ["fish as the login shell", "", `${findProgram("fish", "fish")} --no-config`, "/root/.ssh"],
  [
    "BusyBox on OpenWrt",
    "touch /etc/openwrt_release; mkdir /srv/bin; busybox --install -s /srv/bin; PATH=/srv/bin",
    "sh",
    "/etc/dropbear",
  ],
])("both changes work with %s", async (_, prepare, shell, folder) => {
  const { asRoot } = await forTest(startPrivateMachine());
  const file = `${folder}/authorized_keys`;
  await asRoot(`mkdir -p ${folder}; printf other >${file}`);
  const account = {
    signsInWith: () => false,
    async exec(command, input) {
      const script = `rm -rf /srv/bin\n${prepare}\nprintf %s ${quote(input)} | HOME=/root ${shell} -c ${quote(command)}`;
      return { stdout: await asRoot(script), stderr: "", exitCode: 0 };
    },
  };
  expect(await installKey(account, key)).toEqual({ outcome: "added" });
  expect(await asRoot(`cat ${file}`)).toContain(`other\n${publicKeyLine(key)}`);
  expect(await removeKey(account, key)).toEqual({ outcome: "removed" });
  expect((await asRoot(`cat ${file}`)).trim()).toBe("other");
});

describe("an account that is not root", () => {
  const FILE = "/home/admin/.ssh/authorized_keys";
  const FILL_DISK = `cp -p ${FILE} /tmp/keys; mount -t tmpfs -o size=16k,mode=700 none /home/admin/.ssh
    chown admin /home/admin/.ssh; cp -p /tmp/keys ${FILE}; cat /dev/zero >/home/admin/.ssh/big 2>/dev/null || true`;

  test.each([
    ["a file that its owner made read-only", `chmod 400 ${FILE}`, "removed"],
    ["a file that belongs to root", `chown root ${FILE}; chmod 644 ${FILE}`, "failed"],
    ["a folder that cannot be written", "chmod 500 /home/admin/.ssh", "failed"],
    ["a full disk", FILL_DISK, "failed"],
  ])("with %s", async (_, prepare, outcome) => {
    const machine = await forTest(startPrivateMachine());
    const host = await addServerHost(core, machine);
    const read = () => machine.asRoot(`cat ${FILE}`);
    const list = () => machine.asRoot("stat -c '%n %U %a' /home/admin/.ssh/*");
    const without = await read();
    await onHosts([host], installKey);
    await machine.asRoot(prepare);
    const [withKey, files] = [await read(), await list()];

    expect(await onHosts([host], removeKey)).toEqual([outcome]);
    expect([await read(), await list()]).toEqual([outcome === "removed" ? without : withKey, files]);
  });
});
