import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, statSync } from "node:fs";
import { expect, test } from "vitest";
import { startDropbear, startEngine, startOpenSsh, startProFtpd, startRclone } from "../harness";
import { forFile } from "../harness/lifetimes";
import { MIB, sftpServer } from "./files-support";
import { connectForSaving } from "./save-support";

const engine = await forFile(startEngine());
const LARGE = "x".repeat(5 * MIB);

const denying = (commands) => [`<Limit ${commands}>`, "DenyAll", "</Limit>"];
const OPENSSH_FLAGS = ["-u 0117", "-P mkdir,rmdir", "-P rename,posix-rename", "-P remove", "-P setstat,fsetstat"];
const PROFTPD_CONFIGS = [
  ["HiddenStores on"],
  ["PathDenyFilter (^|/)[.][^/]+$"],
  ...["RNFR RNTO MKD", "DELE", "SITE_CHMOD"].map(denying),
];

test.each([
  ...OPENSSH_FLAGS.flatMap((flags) => [
    [`OpenSSH ${flags}`, () => startOpenSsh({ config: { Subsystem: sftpServer(flags) } })],
    [`SFTP only, ${flags}`, () => startOpenSsh({ config: { ForceCommand: `internal-sftp ${flags}` } })],
  ]),
  ...PROFTPD_CONFIGS.map((config) => [`ProFTPD ${config[0]}`, () => startProFtpd({ config })]),
  ["ProFTPD", startProFtpd],
  ["Dropbear", startDropbear],
  ["rclone", startRclone],
])("saves arrive and leave nothing else on %s", async (name, start) => {
  const { server, edit, upload, asked } = await connectForSaving(engine, start());
  const folder = `${server.home}/work`;
  const path = `${folder}/f`;
  mkdirSync(folder);
  await upload(path, "a new file");
  const { mode } = statSync(path);
  expect(mode & 0o777).toBe(name.includes("-u 0117") ? 0o660 : 0o644);
  for (const [save, text] of [
    [upload, "replaced"],
    [edit, "edit"],
    [edit, "a longer edit"],
  ]) {
    await save(path, text);
    expect([readFileSync(path, "utf8"), statSync(path).mode, readdirSync(folder)]).toEqual([text, mode, ["f"]]);
  }
  expect(asked.filter((question) => question !== "unmovable")).toEqual([]);

  const stop = new AbortController();
  const cancelled = upload(`${folder}/g`, LARGE, { onProgress: () => stop.abort(), signal: stop.signal });
  await expect(cancelled).rejects.toThrow("cancelled");
  expect(readdirSync(folder)).toEqual(/remove|DELE/.test(name) ? ["f", "g"] : ["f"]);
});

test.each([
  ["its folder", "a/b", false],
  ["a folder above", "a", false],
  ["a folder above that is then made anew", "a", true],
])("renaming %s during an upload leaves no hidden copy", async (_, renamed, madeAnew) => {
  const { server, upload } = await connectForSaving(engine, startOpenSsh());
  const work = `${server.home}/work`;
  mkdirSync(`${work}/a/b`, { recursive: true });
  function onProgress() {
    if (existsSync(`${work}/${renamed}.old`)) return;
    renameSync(`${work}/${renamed}`, `${work}/${renamed}.old`);
    if (madeAnew) mkdirSync(`${work}/a/b`, { recursive: true });
  }
  await expect(upload(`${work}/a/b/f`, LARGE, { onProgress })).rejects.toThrow("notFound");
  expect(readdirSync(work, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile())).toEqual([]);
});
