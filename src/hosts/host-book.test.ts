import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { formatAddress, parseAddress } from "~/addresses/address";
import { routeTo } from "~/addresses/route";
import { createTestCore } from "../../test/fakes/core";
import { refuseWrites } from "../../test/fakes/full-disk";
import { hostFormSchema, hostFormValues, pastedRouteValues, withAuthMethod } from "./host-form";

const draft = (changes, host?) =>
  hostFormSchema.parse({
    ...hostFormValues(host?.id ?? randomUUID(), host, []),
    label: "Web",
    host: "web.test",
    username: "admin",
    ...changes,
  });

test("a password typed in the editor goes to the keychain, and to no stored record", async () => {
  const { hostBook, store, keychain, services } = createTestCore();
  const host = await hostBook.save(draft({ password: " marker secret " }));

  expect(await keychain.readSecret(store.credentials.get(host.credentialId))).toEqual({ password: " marker secret " });
  expect(JSON.stringify([...services.keyValue.entries, ...services.secrets.items])).not.toContain("marker");
});

test("an edit keeps the host's dates, and can clear a field", async () => {
  const { hostBook, store, addHost } = createTestCore();
  const host = await addHost({ groupName: "Old", lastConnectedAt: "2027-01-01T00:00:00Z" });
  await hostBook.save(draft({ groupName: " " }, host));
  expect(store.hosts.all()).toEqual([{ ...host, groupName: undefined }]);
});

test("jump hosts cannot form a loop, and one in use cannot be deleted", async () => {
  const { hostBook, store, addHost } = createTestCore();
  const first = await addHost();
  const second = await addHost({ jumpHostId: first.id });
  const third = await addHost({ jumpHostId: second.id });

  await expect(hostBook.save(draft({ jumpHostId: third.id }, first))).rejects.toMatchObject({ code: "jumpLoop" });
  expect(hostBook.dependents([first.id])).toEqual([second]);
  expect(() => hostBook.remove(first.id)).toThrow();
  expect(store.hosts.all()).toEqual([first, second, third]);
});

test("a duplicate has tunnels of its own and a label that fits, and deleting it spares the original's", async () => {
  const { hostBook, store, addHost } = createTestCore();
  const host = await addHost({ label: "x".repeat(60) });
  const tunnel = { id: randomUUID(), hostId: host.id, type: "dynamic", bindPort: 1080, autoStart: false };
  store.tunnels.put(tunnel);

  const copy = hostBook.duplicate(host, "(copy)");
  expect(copy.label).toBe(`${"x".repeat(53)} (copy)`);
  expect(store.tunnels.all()).toMatchObject([tunnel, { hostId: copy.id, bindPort: 1080 }]);
  hostBook.remove(copy.id);
  expect(store.tunnels.all()).toEqual([tunnel]);
});

test("saving a new password for one host leaves a shared one alone", async () => {
  const { hostBook, store, keychain, addHost } = createTestCore();
  const first = await addHost({ password: "shared" });
  const second = await addHost({ credentialId: first.credentialId });
  const passwordOf = ({ id }) => keychain.readSecret(store.credentials.get(store.hosts.get(id).credentialId));

  await hostBook.savePassword(second.id, "own");
  expect([await passwordOf(first), await passwordOf(second)]).toEqual([{ password: "shared" }, { password: "own" }]);
});

test("a new password typed in the editor replaces the host's own, and leaves a shared one under another name", async () => {
  const { hostBook, store, keychain } = createTestCore();
  const saved = () =>
    Promise.all(store.credentials.all().map(async (one) => [one.name, (await keychain.readSecret(one)).password]));

  const host = await hostBook.save(draft({ password: "first" }));
  await hostBook.save(draft({ credentialId: "", password: "second" }, host));
  expect(await saved()).toEqual([["Web", "second"]]);
  expect(store.hosts.get(host.id).credentialId).toBe(host.credentialId);

  hostBook.duplicate(host, "(copy)");
  await hostBook.save(draft({ credentialId: "", password: "third" }, host));
  expect(await saved()).toEqual([
    ["Web", "second"],
    ["Web 2", "third"],
  ]);
});

test("a host that cannot be saved leaves no password behind for the next try to double", async () => {
  const { hostBook, store, services } = createTestCore();
  refuseWrites(services.keyValue, "hosts");
  await expect(hostBook.save(draft({ password: "pw" }))).rejects.toThrow("localDiskFull");
  expect(store.credentials.all()).toEqual([]);
  expect([...services.secrets.items.keys()]).toEqual(["vault.record"]);
});

test("the saved auth method is that of the chosen key", async () => {
  const { hostBook, keychain } = createTestCore();
  const { id } = await keychain.generateKey("Key", { algo: "ed25519" });
  const host = await hostBook.save(draft({ authMethod: "keyPassphrase", credentialId: id, password: "left over" }));
  expect(host).toMatchObject({ authMethod: "key", credentialId: id });
});

test("changing the auth method keeps the chosen key, also by way of a password", () => {
  let values = withAuthMethod({ authMethod: "key", credentialId: "key", inactiveCredentialId: "" }, "keyPassphrase");
  expect(values.credentialId).toBe("key");
  values = withAuthMethod(values, "password");
  expect(values.credentialId).toBe("");
  expect(withAuthMethod(values, "key").credentialId).toBe("key");
});

describe("a pasted command", () => {
  const pasted = (flags, store) =>
    pastedRouteValues(parseAddress(`ssh ${flags} web.test`).jumps, store.hosts.all(), randomUUID);

  test.each([
    ["-J Gate", "ops@gate.test:22", 0],
    ["-J GATE.test", "ops@gate.test:22", 0],
    ["-J Inner", "ops@gate.test:22 ops@10.0.0.5:22", 0],
    ["-J Gate,10.0.0.5", "ops@gate.test:22 ops@10.0.0.5:22", 0],
    ["-J 10.0.0.5", "admin@10.0.0.5:22", 1],
    ["-J root@gate.test,10.0.0.5:2", "root@gate.test:22 admin@10.0.0.5:2", 2],
    ['-o ProxyCommand="ssh -W %h:%p Gate"', "ops@gate.test:22", 0],
  ])("with %s connects through %s", async (flags, jumps, added) => {
    const { hostBook, store, addHost } = createTestCore();
    const gate = await addHost({ label: "Gate", host: "gate.test", username: "ops" });
    await addHost({ label: "Inner", host: "10.0.0.5", username: "ops", jumpHostId: gate.id });
    const host = await hostBook.save(draft(pasted(flags, store)));
    const route = routeTo(host, (id) => store.hosts.get(id));
    expect(route.map(formatAddress).join(" ")).toBe(`${jumps} admin@web.test:22`);
    expect(store.hosts.all()).toHaveLength(3 + added);
  });

  test.each(["-J gate:70000", "-J a,,b", '-o ProxyCommand="nc -x proxy %h %p"'])(
    "with %s is not saved as a direct host",
    (flags) => {
      expect(() => draft(pasted(flags, createTestCore().store))).toThrow("unknownRoute");
    },
  );

  test("adds no jump host that the user has taken off the route", async () => {
    const { hostBook, store } = createTestCore();
    await hostBook.save(draft({ ...pasted("-J gate.test", store), jumpHostId: "" }));
    expect(store.hosts.all()).toHaveLength(1);
  });
});

describe("several hosts at once", () => {
  test("go behind a jump host, except those on its own route", async () => {
    const { hostBook, store, addHost } = createTestCore();
    const outer = await addHost();
    const inner = await addHost({ jumpHostId: outer.id });
    const web = await addHost();
    expect(hostBook.setJumpHost([outer.id, inner.id, web.id], inner.id)).toBe(1);
    expect(store.hosts.all().map(({ jumpHostId }) => jumpHostId)).toEqual([undefined, outer.id, inner.id]);
    expect(() => hostBook.setJumpHost([outer.id], web.id)).toThrow("jumpLoop");
  });

  test("take a credential with its auth method", async () => {
    const { hostBook, store, keychain, addHost } = createTestCore();
    const [first, second, third] = [await addHost({ password: "pw" }), await addHost(), await addHost()];
    const key = await keychain.generateKey("Key", { algo: "ed25519" });
    hostBook.setCredential([first.id, second.id], key);
    const linked = { authMethod: "key", credentialId: key.id };
    expect(store.hosts.all()).toMatchObject([linked, linked, third]);
  });

  test("are deleted with their jump host, unless another host needs it", async () => {
    const { hostBook, store, addHost } = createTestCore();
    const gate = await addHost();
    const [web, db] = [await addHost({ jumpHostId: gate.id }), await addHost({ jumpHostId: gate.id })];
    expect(() => hostBook.remove([gate.id, web.id])).toThrow();
    expect(store.hosts.all()).toHaveLength(3);
    hostBook.remove([gate.id, web.id, db.id]);
    expect(store.hosts.all()).toEqual([]);
  });
});
