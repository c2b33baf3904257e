import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createTestCore } from "../../../test/fakes/core";
import { refuseWrites } from "../../../test/fakes/full-disk";
import { createImporter } from "../../../test/fakes/exchange";
import firstFormat from "../../../test/formats/export-1.json";
import { openStore } from "~/store";
import { countRecords } from "../plan";
import { previewOf, revealMarks } from "../preview";
import { writeExport } from "./write";

const sample = { ...firstFormat, hosts: firstFormat.hosts.map((fields) => ({ ...fields, useMosh: false })) };
const file = (lists) => JSON.stringify({ ...sample, hosts: [], snippets: [], tunnels: [], ...lists });
const host = (fields = {}) => ({ ...sample.hosts[0], id: randomUUID(), ...fields });
const snippet = (fields = {}) => ({ ...sample.snippets[0], id: randomUUID(), ...fields });
const tunnel = (fields = {}) => ({ ...sample.tunnels[0], id: randomUUID(), ...fields });
const NONE = { hosts: 0, snippets: 0, tunnels: 0 };

test("an export has its versions, and nothing of a credential", async () => {
  const core = createTestCore();
  const { credentialId } = await core.addHost({ password: "marker-password" });
  const text = writeExport(core.store, "1.2.3");
  expect(JSON.parse(text)).toMatchObject({ formatVersion: 1, appVersion: "1.2.3", hosts: [{ label: "Web" }] });
  expect(text).not.toMatch(new RegExp(`marker-password|secret|${credentialId}`));
});

test("duplicate ids are skipped and counted, on the device and within the file", async () => {
  const { take } = createImporter();
  const first = await take(file({ ...sample, hosts: [...sample.hosts, { ...sample.hosts[0], port: 1 }] }));
  expect([first.hosts, first.duplicates.hosts]).toEqual([sample.hosts, 1]);
  const second = await take(file(sample));
  expect([countRecords(second), second.duplicates]).toEqual([NONE, countRecords(sample)]);
});

test("a file cannot send a saved credential elsewhere, or give a saved host a startup snippet", async () => {
  const { store, take } = createImporter();
  const mine = host({ credentialId: randomUUID() });
  store.hosts.put(mine);
  const startup = snippet();
  const other = host({ host: "other.test", credentialId: mine.credentialId });
  const changed = { ...mine, host: "other.test", jumpHostId: other.id, startupSnippetId: startup.id };
  await take(file({ hosts: [changed, other], snippets: [startup] }));
  expect(store.hosts.all()).toEqual([mine, { ...other, credentialId: undefined }]);
});

test.each([
  ["jumpHostId", "hosts", host()],
  ["startupSnippetId", "snippets", snippet()],
])("a file cannot fill a saved host's dangling %s", async (field, kind, record) => {
  const { store, plan } = createImporter();
  store.hosts.put(host({ [field]: record.id }));
  await expect(plan(file({ [kind]: [record] }))).rejects.toMatchObject({ fault: { record: { kind }, field: "id" } });
});

test("a tunnel for a saved host comes first in the preview, and does not start by itself", async () => {
  const { store, plan } = createImporter();
  const mine = host();
  store.hosts.put(mine);
  const planned = await plan(file({ ...sample, tunnels: [...sample.tunnels, tunnel({ hostId: mine.id })] }));
  expect(previewOf(planned, store).items.slice(0, 6)).toMatchObject([
    { section: "savedHosts" },
    { tunnel: { autoStart: false }, host: mine },
    { section: "startup" },
    { snippet: sample.snippets[0], hosts: [sample.hosts[1]] },
    { section: "autoStart" },
    { tunnel: sample.tunnels[0] },
  ]);
});

test("the preview shows the snippet that would really run", async () => {
  const { store, plan } = createImporter();
  const mine = snippet({ body: "export TOKEN=1" });
  store.snippets.put(mine);
  const planned = await plan(
    file({ hosts: [host({ startupSnippetId: mine.id })], snippets: [{ ...mine, body: "ls" }] }),
  );
  expect(previewOf(planned, store).items.filter(({ kind }) => kind === "startup")).toMatchObject([{ snippet: mine }]);
  expect(revealMarks("ls #\u202eé\n")).toBe("ls #<U+202E>é\n");
});

test("dangling references are listed, and none is stored", async () => {
  const { store, take } = createImporter();
  const lost = host({ label: "Lost", jumpHostId: randomUUID() });
  const hosts = [host({ label: "Behind", jumpHostId: lost.id }), lost, host({ startupSnippetId: randomUUID() })];
  const { notes } = await take(file({ hosts, tunnels: [tunnel({ hostId: lost.id }), tunnel()] }));
  expect(notes.map(({ reason }) => reason)).toEqual(["noJumpHost", "noJumpHost", "noSnippet", "noHost", "noHost"]);
  expect([store.hosts.all(), store.tunnels.all()]).toEqual([[{ ...hosts[2], startupSnippetId: undefined }], []]);
});

test("imported snippets go last, in their own order", async () => {
  const { store, take } = createImporter();
  store.snippets.put(snippet({ sortIndex: 7 }));
  const { snippets } = await take(file({ snippets: [...sample.snippets].reverse() }));
  expect(snippets.map(({ name, sortIndex }) => `${sortIndex} ${name}`)).toEqual(["8 Health", "9 Logs"]);
});

const [a, b] = [randomUUID(), randomUUID()];
test.each([
  [{ hosts: [host(), host({ label: "Db", port: 0 })] }, { record: { number: 2, name: "Db" }, field: "port" }],
  [{ hosts: [host({ username: undefined })] }, { field: "username", message: "exchange.faults.missing" }],
  [{ hosts: [host({ id: a, jumpHostId: b }), host({ id: b, jumpHostId: a })] }, { field: "jumpHostId" }],
  [{ hosts: [host({ id: a, jumpHostId: a })] }, { record: { number: 1 }, message: "errors.jumpLoop" }],
  [{ snippets: [snippet({ tags: ["ok", ""] })] }, { record: { kind: "snippets" }, field: "tags.1" }],
  [{ snippets: [snippet({ tags: Array(500_000).fill(0) })] }, { field: "tags" }],
  [{ snippets: [snippet({ body: "\x1b[2J" })] }, { field: "body" }],
  [{ tunnels: [tunnel({ bindPort: 80 })] }, { record: { kind: "tunnels" }, field: "bindPort" }],
  [{ hosts: [host({ createdAt: "2027-01-07 12:00" })] }, { message: "exchange.faults.datetime" }],
  [{ tunnels: [null] }, { record: { number: 1 }, field: "" }],
  [{ tunnels: {} }, { field: "tunnels" }],
  [{ formatVersion: "1" }, { field: "formatVersion" }],
])("an error names the record and field (%#)", async (lists, fault) => {
  await expect(createImporter().plan(file(lists))).rejects.toMatchObject({ code: "badField", fault });
});

test("a write that fails leaves nothing behind", async () => {
  const { keyValue, store, take } = createImporter();
  refuseWrites(keyValue, "tunnels");
  await expect(take(file(sample))).rejects.toThrow("localDiskFull");
  for (const { hosts, snippets } of [store, openStore(keyValue)])
    expect([hosts.all(), snippets.all()]).toEqual([[], []]);
});

test("a chain of 10,000 jump hosts is traced", async () => {
  const ids = Array.from({ length: 10_000 }, () => randomUUID());
  const hosts = ids.map((id, at) => host({ id, jumpHostId: ids[at + 1] }));
  expect((await createImporter().plan(file({ hosts }))).hosts).toHaveLength(10_000);
});
