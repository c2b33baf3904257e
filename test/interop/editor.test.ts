import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { suggestCheck } from "~/files/text/check-suggestions";
import { findProgram } from "../../scripts/lib/programs";
import { startDropbear, startEngine, startOpenSsh, startProFtpd, startRclone } from "../harness";
import { forFile } from "../harness/lifetimes";
import { startPrivateMachine } from "../harness/private-machine";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
const ICONV = findProgram("iconv", "iconv");
const neverAsk = async (question) => expect.unreachable(question);

async function openFile(starting, contents: string | Buffer = "good\n", name = "app.conf") {
  const world = await connectForSaving(engine, starting);
  const path = `${world.server.home}/${name}`;
  await writeFile(path, contents);
  const file = world.core.editor.open(world.browser.access, path);
  await file.whenIdle();
  const { connection } = world.browser.access;
  const check = (command: string) => (file.check.set({ command, asRoot: false }), file.check.run(connection));
  return { ...world, path, file, connection, check };
}

describe.each(Object.entries({ OpenSSH: startOpenSsh, Dropbear: startDropbear }))("on %s", (_, start) => {
  test("a check runs in the file's folder, and the file's name stays text", async () => {
    const name = `it's "$(touch ran)" ä.conf`;
    const { server, check } = await openFile(start(), "good\n", name);
    const run = await check(`cat "$FILE"; printf '%s\\n' "$PWD" >&2; exit 3 # 100%`);
    expect(run).toMatchObject({ is: "failed", exitCode: 3, output: `good\n${server.home}` });
    expect(await check("cat; test ! -e ran")).toMatchObject({ is: "passed", output: "" });
    expect(await check("echo 'unclosed")).toMatchObject({ is: "failed", output: expect.stringMatching(/./) });
  });

  test("stopping a check ends its command", async () => {
    const { server, file, check } = await openFile(start());
    const running = check("trap 'touch stopped; exit' TERM; touch started; sleep 600 & wait");
    await expect.poll(() => existsSync(`${server.home}/started`)).toBe(true);
    file.check.dismiss();
    expect(await running).toBeUndefined();
    await expect.poll(() => existsSync(`${server.home}/stopped`)).toBe(true);
  });

  test("a failed save can connect again by itself", async () => {
    const { core, file, path, connection } = await openFile(start());
    file.edit(1, [[0, 4, "new"]]);
    connection.disconnect();
    expect(await file.save(neverAsk)).toBe(false);
    core.editor.reconnect(core.files.forRetry(file.state.getState().access));
    expect([await file.connectFor("save"), await file.save(neverAsk)]).toEqual([true, true]);
    expect(await readFile(path, "utf8")).toBe("new\n");
  });
});

test.each(
  Object.entries({
    "SFTP-only OpenSSH": () => startOpenSsh({ config: { ForceCommand: "internal-sftp" } }),
    ProFTPD: startProFtpd,
    rclone: startRclone,
  }),
)("on %s the check steps aside, and a save can still be undone", async (_, start) => {
  const { file, path, check } = await openFile(start());
  file.edit(1, [[0, 4, "bad"]]);
  expect(await file.save(neverAsk)).toBe(true);
  expect(await check("false")).toMatchObject({ is: "noCommands" });
  expect([await file.undoSave(neverAsk), await readFile(path, "utf8")]).toEqual([true, "good\n"]);
});

test.each(["ALL", "NOPASSWD: ALL"])(
  "sshd -t, run by sudo with %s, finds a mistake that is then undone",
  async (rule) => {
    const starting = startPrivateMachine({ sudoers: [`admin ALL=(ALL) ${rule}`] });
    const { server, core, browser } = await connectForSaving(engine, starting);
    const path = "/srv/sshd_config";
    await server.asRoot(`ssh-keygen -qt ed25519 -N '' -f /srv/key; echo HostKey /srv/key > ${path}`);
    await browser.actAsRoot(server.password);
    const file = core.editor.open(browser.root, path);
    await file.whenIdle();
    file.check.set({ command: 'id -un; cat; sshd -t -f "$FILE"', asRoot: true });

    file.edit(1, [[file.text.length, file.text.length, "Prot 22\n"]]);
    await file.save(neverAsk);
    const failed = { is: "failed", line: 2, output: expect.stringContaining("Bad configuration option: Prot") };
    expect(await file.check.run(browser.root.connection)).toMatchObject(failed);
    await file.undoSave(neverAsk);
    expect(await file.check.run(browser.root.connection)).toMatchObject({ is: "passed", output: "root" });
  },
);

test("the user's own file can be checked as root, once sudo has its password, and that check can be stopped", async () => {
  const { server, core, browser } = await connectForSaving(engine, startPrivateMachine());
  await server.asRoot("echo text > /srv/mine; chown admin /srv/mine");
  const { connection } = browser.user;
  const { check } = core.editor.open(browser.user, "/srv/mine");
  check.set({ command: "sleep 600", asRoot: true });
  expect(await check.run(connection)).toMatchObject({ is: "notRun", error: { code: "secretNeeded" } });

  await browser.root.unlock(server.password);
  const rootPrograms = () => server.asRoot("ps -u root -o args=");
  void check.run(connection);
  await expect.poll(rootPrograms).toMatch(/^sleep 600$/m);
  check.dismiss();
  await expect.poll(rootPrograms).not.toMatch(/^sleep 600$/m);
});

test("a save that locks the user out of sudo can still be undone", async () => {
  const { server, core, browser } = await connectForSaving(engine, startPrivateMachine());
  const before = await server.asRoot("cat /etc/sudoers");
  await browser.actAsRoot(server.password);
  const file = core.editor.open(browser.root, "/etc/sudoers");
  await file.whenIdle();
  file.check.set({ command: suggestCheck(file.path), asRoot: true });
  file.edit(1, [[0, file.text.length, "broken (\n"]]);
  expect(await file.save(async () => true)).toBe(true);
  expect((await file.check.run(browser.root.connection)).is).not.toBe("passed");
  expect([await file.undoSave(async () => true), await server.asRoot("cat /etc/sudoers")]).toEqual([true, before]);
});

test.each([
  ["Windows-1252", "CP1252", "€ café"],
  ["GB18030", "GB18030", "配置 😀"],
  ["Shift-JIS", "CP932", "設定 表\\ ｶﾅ"],
  ["UTF-16 LE", "UTF-16", "ünï 😀"],
  ["UTF-16 BE", "UTF-16BE", "ünï 😀"],
])("a file in %s is read and saved as iconv writes it", async (encoding, iconvName, line) => {
  const encode = (input) => execFileSync(ICONV, ["-f", "UTF-8", "-t", iconvName], { input });
  const { file, path } = await openFile(startOpenSsh(), encode(`${line}\r\n`));
  expect(file.state.getState().version).toBe(0);
  await file.load(encoding);
  file.edit(1, [[0, 0, `#${file.text}`]]);
  await file.save(neverAsk);
  expect(await readFile(path)).toEqual(encode(`#${line}\r\n${line}\r\n`));
});
