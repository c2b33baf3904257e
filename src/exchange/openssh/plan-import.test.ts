import { expect, test } from "vitest";
import { formatAddress } from "~/addresses/address";
import { createImporter } from "../../../test/fakes/exchange";

const lineNumber = (number) => expect.objectContaining({ number });
const repeat = (count, block) => Array.from({ length: count }, (_, n) => block(n)).join("\n");

test.each([
  ["host=web\n\tHOSTNAME\t= %h.Test # live\n pORT=2200\n User 'a b'", "a b@web.test:2200"],
  ["Port 1\nHost web\n Port 2\n User ada\n User bob", "ada@web:1"],
  ["Host * !web\n User no\nHost WEB\n User no\nHost w?b other web\n Port 2", "me@web:2"],
  [
    "Host web\n HostName 10.0.0.1\nMatch host 10.* user me\n Port 2\nMatch !originalhost web\n User no",
    "me@10.0.0.1:2",
  ],
  ["Host web\n ProxyJump none\nHost *\n ProxyJump gate", "me@web:22"],
  ["Host web\n ProxyJump gate\n ProxyCommand corkscrew proxy 80 %h %p", "me@gate:22 me@web:22"],
  ["Host web\n ProxyCommand ssh -W %h:%p Gate\n ProxyJump no\nHost Gate\n Port 2", "me@gate:2 me@web:22"],
  ["Host web\n HostName ::1\n ProxyCommand=exec /usr/bin/ssh -l %r gate -qW '[%h]:%p' -p2", "me@gate:2 me@[::1]:22"],
  ['Host web\n ProxyCommand C:\\OpenSSH\\ssh.exe -i "my key" -W %h:%p ops@gate # why', "ops@gate:22 me@web:22"],
  ["Host web\n Port 2\n ProxyCommand ssh -q gate nc -q0 -w 60 %h %p 2> /dev/null", "me@gate:22 me@web:2"],
  ['Host web\n ProxyCommand ssh -J a b "exec /bin/netcat %h.lan 22"', "me@a:22 me@b:22 me@web.lan:22"],
  ["Host web\n ProxyCommand ssh -W localhost:2201 gate", "me@gate:22 me@localhost:2201"],
  ['Host web\n Port 2\nMatch exec "true"\n Port 1', "me@web:2"],
  ['Match exec "test $a = b" host db\n ProxyJump gate\nHost web', "me@web:22"],
  ["Host web\n HostName w.test\n Port 2\n ProxyJump none\nInclude more", "me@w.test:2"],
  ["Host web\n ProxyJump ops@[::1]:2,ssh://a%40b@gate:3", "ops@[::1]:2 a@b@gate:3 me@web:22"],
  ["Host web\n User ada\n ProxyJump %r@Gate\nHost Gate\n HostName g.test\n Port 2", "ada@g.test:2 ada@web:22"],
  ["Host web\n ProxyJump a,b\nHost a\n ProxyJump x\nHost b\n ProxyJump y", "me@x:22 me@a:22 me@b:22 me@web:22"],
])("%j reaches %s", async (config, expected) => {
  const { take, host, route } = createImporter();
  await take(config);
  expect(route(host("web")).map(formatAddress).join(" ")).toBe(expected);
});

test.each([
  ["Compression yes", "unsupported"],
  ["LocalCommand true", "command"],
  ["IdentityFile ~/.ssh/id", "missingKey"],
  ["CertificateFile ~/.ssh/id-cert.pub", "missingCertificate"],
  ["ForwardAgent yes", "noKeyToForward"],
  ["ServerAliveInterval 1h", "longKeepAlive"],
  ["ServerAliveInterval soon", "badValue"],
  ["LocalForward 80 localhost:80", "lowPort"],
  ["LocalForward 8080", "badValue"],
  ["LocalForward *:8080 localhost:80", "bindAddress"],
  ["LocalForward 2375 /run/docker.sock", "socket"],
  ["RemoteForward 1080", "remoteSocks"],
  ["Host *.internal\n User ada", "unmatched"],
  ['Match exec "true"\n User ada', "command", "skippedBlock"],
  ["Match localuser ada\n User ada", "condition", "skippedBlock"],
  ['Host "open\n Port 1', "badValue", "skippedBlock"],
])("%j is listed as %s, and does not stop the rest", async (lines, ...reasons) => {
  const { notes, hosts } = await createImporter().take(`Host web\n${lines}\nHost db`);
  expect(notes).toMatchObject(reasons.map((reason, at) => ({ reason, line: { number: 2 + at } })));
  expect(hosts.map(formatAddress)).toEqual(["me@web:22", "me@db:22"]);
});

test.each([
  ["Port 70000", "badSetting"],
  ["HostName: web.test", "badSetting"],
  ["\x1b[31mProxyCommand ssh -W %h:%p gate", "badSetting"],
  ["User two words", "badSetting"],
  ["HostName %r.test", "badAddress"],
  ["HostName web.test:22", "badAddress"],
  ["ProxyJump gate:port", "badSetting"],
  ["ProxyJump ga$te", "noJumpHost"],
  ["ProxyJump web", "jumpLoop"],
  ["ProxyCommand ssh -W %h:%p web", "jumpLoop"],
  ["ProxyCommand ssh -W %C:%p gate", "badSetting"],
])("with %j a host is left out, not pointed somewhere else", async (line, reason) => {
  const { notes, hosts } = await createImporter().take(`Host web\n${line}\nHost db\nHost *\nPort 2`);
  expect(notes).toContainEqual({ reason, line: lineNumber(2), text: "web" });
  expect(hosts).toMatchObject([{ label: "db" }]);
});

test.each([
  "cloudflared access ssh --hostname %h",
  "nc -X 5 -x proxy:1080 %h %p",
  "ssh gate nc -x proxy:1080 %h %p",
  "ssh gate docker exec -i box nc %h %p",
  "ssh -W $(lookup %h):%p gate",
  "ssh -W %h:%p gate || ssh -W %h:%p other",
  "ssh -F other.conf -W %h:%p gate",
  "ssh -o HostName=other -W %h:%p gate",
  "ssh -W %h:%p",
  "tsh proxy ssh %r@%h:%p",
  '"ssh -W %h:%p gate',
])("a host behind %j is left out by name, and so is one that jumps through it", async (command) => {
  const config = `Host web\n ProxyCommand ${command}\nHost inner\n ProxyJump web\nHost db`;
  const { notes, hosts } = await createImporter().take(config);
  expect(notes).toContainEqual({ reason: "proxyCommand", line: lineNumber(2), text: "web" });
  expect(notes).toContainEqual({ reason: "noJumpHost", line: lineNumber(4), text: "inner" });
  expect(hosts).toMatchObject([{ label: "db" }]);
});

test.each([
  ['Match host web !exec "at-office"\n ProxyJump gate\nHost web', "uncertain"],
  ["Match localnetwork 10.0.0.0/8 originalhost web\n HostName 10.0.0.5\nHost web\n HostName web.test", "uncertain"],
  ['Host "w*\n Port 2\nHost web', "uncertain"],
  ["Host web\n Include route\n HostName 10.0.0.5", "inInclude"],
  ["\nInclude addresses\nHost web", "inInclude"],
  ["\nInclude conf.d/*\nHost web\n HostName 10.0.0.5", "inInclude"],
  ["\nHost web !w*", "neverApplies"],
  ["CanonicalizeHostname yes\nCanonicalDomains corp.test\nHost web", "canonicalName"],
])("with %j the host's address or route is not known, so it is left out", async (config, reason) => {
  const { notes, hosts } = await createImporter().take(
    `Host db.test\nHostName %h\nPort 2\nProxyJump none\nHost *\n${config}`,
  );
  expect(notes).toContainEqual({ reason, line: lineNumber(7), text: "web" });
  expect(hosts).toMatchObject([{ label: "db.test" }]);
});

test("a host has Whelk's defaults, a label that fits, and signs in by key if it names one", async () => {
  const { hosts } = await createImporter().take(
    `Host ${"a".repeat(61)}\nHost b\n IdentityFile id\n ServerAliveInterval 1m5s`,
  );
  expect(hosts).toMatchObject([
    { label: `${"a".repeat(58)} …`, authMethod: "password", keepAliveSec: 30 },
    { authMethod: "key", keepAliveSec: 65 },
  ]);
});

test("a username is asked for once, and only when a host lacks one", async () => {
  const { plan, asked } = createImporter();
  await plan("Host a b\nHost *\n User ada");
  expect(asked).toEqual([]);
  await plan("Host a b c");
  expect(asked).toEqual(["username"]);
  expect(await createImporter({ username: null }).plan("Host a")).toBeUndefined();
});

test.each([
  ["HostKeyAlgorithms +ssh-rsa", true],
  ["KexAlgorithms curve25519-sha256,diffie-hellman-group1-sha1", true],
  ["Ciphers -aes128-cbc,3des-cbc", false],
  ["HostKeyAlgorithms ssh-ed25519", false],
])("with %j, legacy algorithms are %s", async (line, legacyAlgorithms) => {
  expect((await createImporter().plan(`Host web\n${line}`)).hosts).toMatchObject([{ legacyAlgorithms }]);
});

test("one line's forward starts by itself once for each machine that listens", async () => {
  const { tunnels } = await createImporter().plan(
    "Host a b\n HostName one.test\nHost a b c\n DynamicForward 1080\n RemoteForward 9000 localhost:80",
  );
  const starts = (type) => tunnels.filter((tunnel) => tunnel.type === type).map(({ autoStart }) => autoStart);
  expect(starts("dynamic")).toEqual([true, false, false]);
  expect(starts("remote")).toEqual([true, false, true]);
});

test("10,000 hosts under 50 patterns stay within the budget", async () => {
  const named = repeat(10_000, (n) => `Host web-${n}.dc${n % 50}\n HostName 10.0.${n >> 8}.${n & 255}`);
  const { hosts, notes } = await createImporter().plan(
    `${named}\n${repeat(50, (n) => `Host *.dc${n}\n Port ${n + 1}`)}`,
  );
  expect([hosts.length, hosts.at(-1).port, notes]).toEqual([10_000, 50, []]);
});

test("a pattern with many stars does not backtrack", async () => {
  const { hosts } = await createImporter().plan(
    `Host ${"a".repeat(60)}\nHost ${"*a".repeat(30)}*?*a?b *a*a*b*\n Port 2`,
  );
  expect(hosts).toMatchObject([{ port: 22 }]);
});

test.each([
  ["tooComplex", repeat(3000, (n) => `Host web-${n}\nHost * !db-${n}\n Port 2`)],
  ["tooMany", `${repeat(300, (n) => `DynamicForward ${2000 + n}`)}\n${repeat(300, (n) => `Host web-${n}`)}`],
])("a config that multiplies out is refused as %s", async (code, config) => {
  await expect(createImporter().plan(config)).rejects.toThrow(code);
});
