// `ssh -G` prints the settings of a host and connects to nothing.
import { mkdir, writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import path from "node:path";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { formatAddress, parseAddress } from "~/addresses/address";
import { findProgram } from "../../scripts/lib/programs";
import { capture } from "../../scripts/lib/run";
import { createImporter, folderOf } from "../fakes/exchange";
import { tempFolder } from "../harness/temp-folder";

const ssh = findProgram("OpenSSH's client", "ssh");
const folder = await tempFolder();
const root = path.join(folder.path, ".ssh");
const file = path.join(root, "config");
await mkdir(path.join(root, "conf.d"), { recursive: true });
afterAll(folder.remove);

/** The way to a host. For a jump host it passes what ssh passes to the ssh that it starts. */
async function askSsh(alias, ...options) {
  const lines = (await capture(ssh, ["-G", "-T", "-F", file, ...options, alias])).split("\n");
  const value = (name) => lines.find((line) => line.startsWith(`${name} `))?.slice(name.length + 1);
  const address = formatAddress({ username: value("user"), host: value("hostname"), port: value("port") });
  const route = [`${address} ${value("serveraliveinterval")}`];
  const forwards = lines.flatMap((line) => {
    const [, type, port, destination = ""] = /^(local|remote|dynamic)forward (?:\S*:)?(\d+)( .*)?$/.exec(line) ?? [];
    return type ? `${type} ${port}${destination}` : [];
  });

  const hops = value("proxyjump")?.split(",") ?? [];
  if (hops.length > 0) {
    const [, user, host, port] = /^(?:(.*)@)?(\[.*\]|[^:]*)(?::(\d+))?$/.exec(hops.pop());
    const passed = Object.entries({ "-l": user, "-p": port, "-J": hops.join(",") }).filter(([, given]) => given);
    route.unshift(...(await askSsh(host.replace(/[[\]]/g, ""), ...passed.flat())).route);
  }
  return { route, forwards: [...new Set(forwards)].sort() };
}

async function expectAgreement(written, aliases, included = {}) {
  // Where a config sets no keep-alive, Whelk uses its own default.
  const config = `${written}\nHost *\n ServerAliveInterval 30\n`;
  const files = { config, ...included };
  for (const [name, text] of Object.entries(files)) await writeFile(path.join(root, name), text, { mode: 0o600 });
  const { store, take, host, route } = createImporter({ username: userInfo().username });
  await take(folderOf(files));

  for (const alias of aliases) {
    const forwards = store.tunnels
      .all()
      .filter(({ hostId }) => hostId === host(alias).id)
      .map(
        ({ type, bindPort, destHost, destPort }) =>
          `${type} ${bindPort}${destHost ? ` [${destHost}]:${destPort}` : ""}`,
      );
    const stops = route(host(alias)).map((stop) => `${formatAddress(stop)} ${stop.keepAliveSec}`);
    expect({ route: stops, forwards: forwards.sort() }, alias).toEqual(await askSsh(alias));
  }
}

test.each(
  Object.entries({
    spelling: "HOST=a b\r\n\thostname\t=\tWeb.Example.COM\r\n pOrT= 2200\r\n USER =ada  \r\n",
    "quotes and comments": `# top\nHost "a" # b\n User "ada l" # why\nHost 'b'\n User corp\\ada#1\n HostName "web".test`,
    "first value": "Port 1\nHost a\n User one\n User two\n Port 2\nHost b a\n User three",
    "patterns and letter case":
      "Host * !a\n Port 2\nHost A\n User upper\nHost !b\n User never\nHost ?\n User any\nHost a b",
    tokens: "Host a\n HostName %h.%h.example.com\nHost b\n HostName 2001:db8::1",
    "keep-alive": "Host a\n ServerAliveInterval 1M30s\nHost b\n ServerAliveInterval 0",
    "jump lists":
      "Host a\n ProxyJump x,ops@b:2200,[::1]:2\nHost b\n HostName b.test\n ProxyJump y\nHost x\n ProxyJump z",
    "jump address": "Host a\n ProxyJump ssh://ops@b:2200\nHost b\n User ada\n Port 2",
    "no jump": "Host a\n ProxyJump none\nHost b\n ProxyCommand none\nHost a b\n ProxyJump gate",
    forwards: `Host a\n LocalForward 8080 localhost:80\n LocalForward [::1]:8081 [2001:db8::1]:443
      RemoteForward *:9000 db.test:5432\n DynamicForward 127.0.0.1:1080\nHost a b\n LocalForward 8080 localhost:80`,
    "cleared forwards": "Host a\n ClearAllForwardings yes\nHost a b\n DynamicForward 1080",
    match: `Host a\n HostName A.test\n User ada\nHost b\nMatch host *.TEST,!b* user ada\n Port 2
      Match !originalhost a\n User bob\nMatch all\n Port 3`,
    "the second pass of CanonicalizeHostname":
      "Host a\n CanonicalizeHostname yes\nHost a b\n HostName 127.0.0.2\nHost 127.*\n ProxyJump gate",
    "a final pass": "Host a b\n HostName %h.test\nHost a.*\n User ada\nMatch final host b.test\n Port 2",
  }),
)("agrees with ssh on %s", (_, config) => expectAgreement(config, ["a", "b"]));

test.each([
  "-l one two@a -p 2",
  "two@a -l one -p 2 -o Port=3",
  "-p 3 ssh://two@a:2",
  "-4qp2 -oHostName=b.test -l one a",
])("a pasted command has the address that ssh reads from %s", async (command) => {
  await writeFile(file, "");
  const words = command.split(" ");
  const { route } = await askSsh(words.pop(), ...words);
  const { username, host, port } = parseAddress(`ssh ${command}`);
  expect(`${username}@${host}:${port}`).toBe(route[0].split(" ")[0]);
});

const ALIASES = ["web", "web-1", "Db"];
const pattern = fc.constantFrom(...ALIASES, "*", "web*", "*b", "?eb-?", "*.test", "w*b*1", "!web", "!*-1", "!D?");
const patterns = (separator) => fc.array(pattern, { minLength: 1, maxLength: 3 }).map((list) => list.join(separator));
const oneOf = (keyword, ...values) => fc.tuple(fc.constant(keyword), fc.constantFrom(...values));
const criterion = fc.constantFrom("host", "!host", "originalhost", "user ada host", "final host");

const directive = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(fc.constant("Host"), patterns(" ")) },
  fc.tuple(criterion, patterns(",")).map((words) => ["Match", words.join(" ")]),
  oneOf("HostName", "%h.test", "Other.test", "192.0.2.1", '"web"'),
  oneOf("User", "ada", "'bob'", "root # comment"),
  oneOf("Port", "22", "2200", "65535"),
  oneOf("ServerAliveInterval", "0", "45", "2m"),
  oneOf("ProxyJump", "none", "gate1", "ops@gate2:2222", "gate1,gate2,ops@gate3"),
  oneOf("LocalForward", "8080 localhost:80", "localhost:8081 [::1]:80"),
  oneOf("RemoteForward", "9000 localhost:3000", "[::1]:9001 db.test:1"),
  oneOf("DynamicForward", "1080", "*:1081"),
);
const line = fc
  .tuple(directive, fc.constantFrom(" ", "\t", "=", " = "), fc.constantFrom("toString", "toLowerCase", "toUpperCase"))
  .map(([[keyword, value], separator, recase]) => keyword[recase]() + separator + value);

const GATES = "Host gate*\n HostName %h.example.com\n ProxyJump none";
const START = `${GATES}\nHost ${ALIASES.join(" ")}`;

test("agrees with ssh on generated configs", async () => {
  const property = fc.asyncProperty(fc.array(line, { minLength: 8, maxLength: 24 }), (lines) =>
    expectAgreement([START, ...lines].join("\n"), ALIASES),
  );
  await fc.assert(property, { seed: 22, numRuns: 60 });
});

test("agrees with ssh on generated configs that include others", async () => {
  const part = fc.array(line, { maxLength: 5 }).map((lines) => lines.join("\n"));
  const including = (paths) => fc.tuple(part, part).map((parts) => parts.join(`\nInclude ${paths}\n`));
  const included = fc.record({ "conf.d/B": including(`${root}/inner`), "conf.d/a": part, inner: part });
  const property = fc.asyncProperty(including(`${root}/conf.d/* ${root}/inner`), included, (config, files) =>
    expectAgreement(`${START}\n${config}`, ALIASES, files),
  );
  await fc.assert(property, { seed: 22, numRuns: 60 });
});
