import { expect, test } from "vitest";
import { formatAddress } from "~/addresses/address";
import { createImporter, folderOf, looseFiles } from "../../../test/fakes/exchange";
import { previewOf } from "../preview";

const main = (path) => `Include ${path}\nHost db\n HostName 10.0.0.5\nHost *\n Port 2`;
const JUMP = "Host d*\n ProxyJump gate.test";
const BEHIND_GATE = "me@gate.test:2 me@10.0.0.5:2";

async function wayToDb(files, choices) {
  const { take, host, route } = createImporter();
  const { missingIncludes } = await take(files, choices);
  return host("db") ? route(host("db")).map(formatAddress).join(" ") : missingIncludes;
}

test.each([
  "conf.d/work",
  "./conf.d/*",
  "~/.ssh/*/w?rk",
  "/Users/ada/.ssh/conf.d/work",
  "C:\\Users\\ada\\.ssh\\conf.d\\work",
  "conf.d/*.none conf.d/work",
])("Include %s is found in a folder, at any depth", async (path) => {
  for (const root of ["", "backup/.ssh/"]) {
    const files = {
      config: main(path),
      "conf.d/work": JUMP,
      "conf.d/.work.swp": "\0",
      "config.bak": "Host db\n Port 9",
    };
    const moved = Object.entries(files).map(([name, text]) => [root + name, text]);
    expect(await wayToDb(folderOf(Object.fromEntries(moved)))).toBe(BEHIND_GATE);
  }
});

test.each(["conf.d/*", "~/elsewhere/work"])(
  "Include %s is found by name among files picked one by one",
  async (path) => {
    expect(await wayToDb(looseFiles({ "config (1).txt": main(path), work: JUMP, notes: "Buy milk" }))).toBe(
      BEHIND_GATE,
    );
    expect(await wayToDb(looseFiles({ laptop: main(path), work: JUMP }))).toBe(BEHIND_GATE);
  },
);

test.each([
  ["it was not picked", "conf.d/*", (config) => looseFiles({ config, "config.bak": "Host old" })],
  ["its folder is not here", "conf.d/*", (config) => folderOf({ config, work: JUMP })],
  ["it is outside the folder", "~/.orbstack/ssh/config", (config) => folderOf({ config })],
  ["it is a symbolic link in a zip", "work", (config) => folderOf({ config, work: "/Users/ada/dotfiles/work" })],
  ["it is in UTF-16", "work", (config) => folderOf({ config, work: Buffer.from(JUMP, "utf16le") })],
  ["a loose file may be of either folder", "a/* b/*", (config) => looseFiles({ config, work: "Host other" })],
])("a host is not imported as direct past an Include when %s", async (_, path, pick) => {
  expect(await wayToDb(pick(main(path)))).toEqual(path.split(" "));
});

test("the user can supply a missing Include, or say that there is none", async () => {
  const answer = async (files) => ({ includes: new Map([["/etc/more", await looseFiles(files)]]) });
  expect(await wayToDb(main("/etc/more"), await answer({ config: JUMP }))).toBe(BEHIND_GATE);
  expect(await wayToDb(main("/etc/more"), await answer({}))).toBe("me@10.0.0.5:2");
  await expect(wayToDb(main("/etc/more"), await answer({ photo: "\0" }))).rejects.toThrow("notAConfig");
});

test("included files are not imported without a main config that cannot be read", async () => {
  const files = { config: Buffer.from(main("conf.d/*"), "utf16le"), "conf.d/work": "Host web" };
  await expect(createImporter().plan(folderOf(files))).rejects.toThrow("notAConfig");
});

test("files that include each other are refused, as are those that multiply out", async () => {
  const { plan } = createImporter();
  await expect(plan(folderOf({ config: "Include a", a: "Include config" }))).rejects.toThrow("includeLoop");
  const level = (next) => `Include ${`${next} `.repeat(100)}`;
  const files = { config: level("a"), a: level("b"), b: "User ada\n".repeat(100) };
  await expect(plan(folderOf(files))).rejects.toThrow("tooComplex");
});

test("the review gives each reason once", async () => {
  const { plan, store } = createImporter();
  const config = ["a", "b", "c"].map(
    (name) => `Host ${name}\n Compression yes\n ForwardX11 no\nHost ${name}2\n Port x`,
  );
  const { items, counts } = previewOf(await plan(config.join("\n")), store);
  const groups = items.flatMap(({ notes }) =>
    notes ? [[notes[0].reason, ...new Set(notes.map(({ text }) => text))]] : [],
  );
  expect(groups).toEqual([
    ["badSetting", "a2", "b2", "c2"],
    ["unsupported", "Compression", "ForwardX11"],
    ["badValue", "Port"],
  ]);
  expect(counts.leftOut).toBe(3);
});
