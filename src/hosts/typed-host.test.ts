import { expect, test } from "vitest";
import { writeExport } from "~/exchange/json/write";
import { createTestCore, reaches } from "../../test/fakes/core";
import { parseTypedHost } from "./typed-host";

test.each([
  ["root@db.test", "root", "db.test", 22],
  [" root@DB.test:2222 ", "root", "db.test", 2222],
  ["root＠10.0.0.5：22", "root", "10.0.0.5", 22],
  ["ana@corp.test@[2001:db8::5]:23", "ana@corp.test", "2001:db8::5", 23],
  ["ssh -p 2200 root@db.test", "root", "db.test", 2200],
])("%j is an address to connect to", (text, username, host, port) => {
  expect(parseTypedHost(text, [])).toEqual({ username, host, port });
});

test.each(["", "db.test", "root@", "@db", "root@db:0", "root@10.0.0", "prod root@db", "ssh -J unknown root@db"])(
  "%j is only a search",
  (text) => expect(parseTypedHost(text, [])).toBeUndefined(),
);

test("a saved address is not offered again, and a saved jump host is used", async () => {
  const saved = [await createTestCore().addHost()];
  expect(parseTypedHost("admin@web.test", saved)).toBeUndefined();
  expect(parseTypedHost("ssh -J web.test root@db", saved)).toMatchObject({ jumpHostId: saved[0].id });
});

test("a temporary host is not exported, and outlasts a launch only if it was saved or is still in use", async () => {
  const core = createTestCore();
  const [, saved, withPassword, open] = ["idle", "saved", "password", "open"].map((name) =>
    core.hostBook.addTemporary(parseTypedHost(`root@${name}`, [])),
  );
  core.services.transport.addServer("open:22");
  core.answerPrompts({ hostKey: () => true });
  core.hostBook.keep(saved.id);
  await core.hostBook.savePassword(withPassword.id, "secret");
  await reaches(core.sessions.open(open), "open");

  const labels = (hosts) => hosts.map(({ label }) => label);
  expect(labels(JSON.parse(writeExport(core.store, "1")).hosts)).toEqual(["root@saved", "root@password"]);
  const { store } = createTestCore({ keyValue: core.services.keyValue });
  expect(labels(store.hosts.all())).toEqual(["root@saved", "root@password", "root@open"]);
});

test("a temporary host takes its folders and check commands with it", () => {
  const { store, hostBook, services } = createTestCore();
  const { id } = hostBook.addTemporary(parseTypedHost("root@idle", []));
  store.hostFolders.put({ id, bookmarks: [], recent: ["/srv"] });
  store.fileChecks.put({ id, hostId: id, path: "/etc/fstab", command: "mount -fa", asRoot: true });
  createTestCore({ keyValue: services.keyValue });
  expect(JSON.stringify([...services.keyValue.entries])).not.toContain(id);
});
