import fc from "fast-check";
import { expect, test } from "vitest";
import { createImporter } from "../../test/fakes/exchange";
import sample from "../../test/formats/export-1.json";
import { nameField } from "~/store/fields";
import { importedSnippetSchema } from "~/snippets/validation";
import { ImportError } from "./import-error";
import { writeExport } from "./json/write";

const RUNS = { seed: 22, numRuns: 300 };

const name = fc.string({ unit: "grapheme", minLength: 1 }).filter((text) => nameField.safeParse(text).success);
const address = fc.oneof(fc.constantFrom("web.test", "Db_1"), fc.ipV4(), fc.constantFrom("::1", "fe80::1%en0"));
const port = (min) => fc.integer({ min, max: 65535 });
const time = fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
const maybe = (value) => fc.option(value, { nil: undefined });
const listOf = (fields) => fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), { selector: ({ id }) => id });

const hosts = listOf({
  label: name,
  host: address,
  port: port(1),
  username: name,
  authMethod: fc.constantFrom("password", "key", "keyPassphrase"),
  credentialId: maybe(fc.uuid()),
  groupName: maybe(name),
  keepAliveSec: fc.nat(600),
  legacyAlgorithms: fc.boolean(),
  resumeWithTmux: fc.boolean(),
  useMosh: fc.boolean(),
  createdAt: time,
  lastConnectedAt: maybe(time),
  lastOpenedAt: maybe(time),
  link: fc.nat(5),
});
const snippets = listOf({
  name,
  body: fc.array(name, { minLength: 1, maxLength: 3 }).map((lines) => ["echo {{a}}", ...lines].join("\n")),
  variables: fc.array(fc.record({ name: fc.constant("a"), defaultValue: fc.string() }), { maxLength: 1 }),
  tags: fc.array(name, { maxLength: 2 }),
  runOnTap: fc.boolean(),
  sortIndex: fc.integer(),
  updatedAt: time,
}).map((list) => list.filter((snippet) => importedSnippetSchema.safeParse(snippet).success));
const tunnels = listOf({
  type: fc.constantFrom("local", "remote", "dynamic"),
  bindPort: port(1024),
  destHost: address,
  destPort: port(1),
  autoStart: fc.boolean(),
  link: fc.nat(3),
});

test("export, then import on a fresh install, changes nothing but the link to a credential", async () => {
  const property = fc.asyncProperty(fc.record({ hosts, snippets, tunnels }), async (made) => {
    const { store } = createImporter();
    store.snippets.putAll(made.snippets);
    for (const { link, ...host } of made.hosts) {
      store.hosts.put({ ...host, jumpHostId: store.hosts.all()[link]?.id, startupSnippetId: made.snippets[link]?.id });
    }
    for (const { link, ...tunnel } of made.tunnels) {
      if (made.hosts[link]) store.tunnels.put({ ...tunnel, hostId: made.hosts[link].id });
    }

    const fresh = createImporter();
    await fresh.take(writeExport(store, "1.0.0"));
    expect(fresh.store.hosts.all()).toEqual(store.hosts.all().map(({ credentialId, ...host }) => host));
    expect(fresh.store.snippets.all()).toEqual(store.snippets.all());
    expect(fresh.store.tunnels.all()).toEqual(store.tunnels.all());
  });
  await fc.assert(property, { ...RUNS, numRuns: 100 });
});

const keyword = fc.constantFrom(
  ..."Host Host Match HostName User Port ProxyJump ServerAliveInterval LocalForward DynamicForward constructor".split(
    " ",
  ),
);
const piece = fc.constantFrom(
  ...`ab*?!,:@%="'\\#[] \u3000\u2028`,
  "%h",
  "2222",
  "ssh://",
  "host ",
  "final",
  "2000 a:1",
);
const config = fc
  .array(fc.tuple(keyword, fc.array(piece, { maxLength: 4 })), { size: "medium" })
  .map((lines) => `Host a b\n${lines.map(([word, pieces]) => `${word} ${pieces.join("")}`).join("\n")}`);

const ids = [...sample.hosts, ...sample.snippets].map(({ id }) => id);
const alteredExport = fc.tuple(fc.nat(100), fc.oneof(fc.jsonValue(), fc.constantFrom(...ids))).map(([at, other]) => {
  let count = 0;
  return JSON.stringify(sample, (_, value) => (count++ === at ? other : value));
});

test.each([
  ["bytes", fc.uint8Array()],
  ["JSON", fc.json()],
  ["an altered export", alteredExport],
  ["a garbled config", config],
])("%s: a coded error, or records that hold together and are not added twice", async (_, files) => {
  const property = fc.asyncProperty(files, async (contents) => {
    const { store, take, route } = createImporter();
    const plan = await take(contents).catch((error) => void expect(error).toBeInstanceOf(ImportError));
    if (!plan) return;
    for (const host of store.hosts.all()) expect(route(host).at(-1)).toBe(host);
    for (const { hostId } of store.tunnels.all()) expect(store.hosts.get(hostId)).toBeDefined();
    expect(await take(contents)).toMatchObject({ hosts: [], snippets: [], tunnels: [] });
  });
  await fc.assert(property, RUNS);
});
