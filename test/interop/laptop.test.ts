// A laptop's ~/.ssh is made and used by OpenSSH's own tools, then zipped and imported.
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { zipSync } from "fflate";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { countChanges } from "~/exchange/plan";
import { pickSourceFolder } from "~/exchange/source-files";
import { findProgram } from "../../scripts/lib/programs";
import { capture } from "../../scripts/lib/run";
import { createTestCore, reaches } from "../fakes/core";
import { createImporter, looseFiles } from "../fakes/exchange";
import { startEngine, startOpenSsh, tempFolder } from "../harness";
import { startAuthority } from "../harness/authority";
import { forFile } from "../harness/lifetimes";
import { privateAccounts } from "../harness/nss-wrapper";
import { sshKeygen } from "../harness/ssh-keygen";

const PASSPHRASES = { id_ed25519: "open sesame", id_rsa: "open sesame", work: "pässphrase 密" };
const KEYS = {
  id_rsa: "-t rsa -b 2048",
  id_ed25519: "-t ed25519",
  work: "-t ecdsa",
  "keys/aws prod.pem": "-t rsa -b 2048 -m PEM",
  git: "-t ed25519",
};

const engine = await forFile(startEngine());
const authority = await forFile(startAuthority());
const home = await tempFolder();
afterAll(home.remove);
const inSsh = (name) => path.join(home.path, ".ssh", name);
const publicKeyOf = (name) => readFile(inSsh(`${name}.pub`), "utf8");

await Promise.all(["keys", "conf.d"].map((name) => mkdir(inSsh(name), { recursive: true, mode: 0o700 })));
for (const [name, flags] of Object.entries(KEYS)) {
  await sshKeygen("-q", ...flags.split(" "), "-a", "2", "-N", PASSPHRASES[name] ?? "", "-f", inSsh(name));
}
async function certify(name, principal, validity = "+1d") {
  const { text } = await authority.sign({ publicKey: await publicKeyOf("work") }, `-n ${principal} -V ${validity}`);
  await writeFile(inSsh(name), text);
}
await certify("work-cert.pub", "staff");
await certify("work-admin-cert.pub", "admin");

/** Starts a server that lets in only the key with this name. */
async function serverFor(key, options = {}) {
  const server = await forFile(startOpenSsh(options));
  if (key) await server.authorize(await publicKeyOf(key));
  return server;
}

/** Starts a server that has a host certificate, and lets in only a user certificate for `principal`. */
async function certifiedServerFor(principal) {
  const hostKey = await authority.generateKey();
  const principals = path.join(home.path, principal);
  await writeFile(principals, principal);
  const config = {
    HostKey: hostKey.file,
    HostCertificate: (await authority.sign(hostKey, "-h -n vault.corp.test")).file,
    TrustedUserCAKeys: authority.publicKeyFile,
    AuthorizedPrincipalsFile: principals,
  };
  return serverFor(undefined, { config });
}

const servers = {
  web: await serverFor("id_ed25519", { hostKeyTypes: ["ed25519", "ecdsa", "rsa"] }),
  nas: await serverFor("id_rsa", { hostKeyTypes: ["ecdsa", "ed25519"] }),
  router: await serverFor("id_rsa", { hostKeyTypes: ["rsa"], config: { HostKeyAlgorithms: "ssh-rsa" } }),
  aws: await serverFor("keys/aws prod.pem"),
  gate: await serverFor("work"),
  db: await serverFor("work"),
  git: await serverFor("git"),
  staff: await certifiedServerFor("staff"),
  admin: await certifiedServerFor("admin"),
};
const { username } = servers.web;

const ALIASES = {
  web: ["web1", "web2", "web3", "web4", "web5", "web6", "blog", "blog.example", "build"],
  nas: ["nas", "backup"],
  router: ["router"],
  aws: ["aws1", "aws2", "either-key"],
  gate: ["gate"],
  db: ["db1.corp", "db2.corp", "db3.corp", "deep", "old-style", "aliased"],
  git: ["agent-only"],
  staff: ["vault"],
  admin: ["vault-admin"],
};
const hosts = Object.entries(ALIASES).flatMap(([name, aliases]) => aliases.map((alias) => [alias, servers[name]]));

const FILES = {
  config: Buffer.from(
    `# Jürgen's laptop
Include conf.d/*.conf
Include ~/.ssh/home

Host web1 web2 web3 web4 web5 web6 blog blog.example
  Port ${servers.web.port}
Host build
  Port ${servers.web.port}
  ForwardAgent yes
Host agent-only
  Port ${servers.git.port}
Host *
  HostName 127.0.0.1
  HashKnownHosts yes
  StrictHostKeyChecking accept-new
  UpdateHostKeys yes
  LogLevel ERROR
`,
    "latin1",
  ),
  home: `Host nas backup
  Port ${servers.nas.port}
  HostKeyAlgorithms ecdsa-sha2-nistp256
  UpdateHostKeys no
  HashKnownHosts no
Host router
  Port ${servers.router.port}
  HostKeyAlgorithms +ssh-rsa
`,
  "conf.d/aws.conf": `Host either-key
  IdentityFile ~/.ssh/id_ed25519
Host aws1 aws2 either-key
  Port ${servers.aws.port}
  IdentityFile "%d/.ssh/keys/aws prod.pem"
  IdentitiesOnly yes
  UserKnownHostsFile ~/.ssh/aws_hosts
`,
  "conf.d/work.conf": `Host gate
  Port ${servers.gate.port}
Host deep
  ProxyJump gate,web1
Host old-style
  ProxyCommand ssh -W %h:%p gate
Host aliased
  HostKeyAlias database
  Port ${servers.db.port}
Host db1.corp db2.corp db3.corp deep old-style
  Port ${servers.db.port}
Host *.corp
  ProxyJump gate
Host vault
  Port ${servers.staff.port}
Host vault-admin
  Port ${servers.admin.port}
  CertificateFile ~/.ssh/work-admin-cert.pub
Host vault*
  HostKeyAlias vault.corp.test
  StrictHostKeyChecking yes
Match originalhost gate,*.corp,deep,old-style,aliased,vault*
  IdentityFile ~/.ssh/work
`,
  known_hosts: `@cert-authority *.corp.test ${authority.publicKey}
@revoked * ${(await authority.generateKey()).publicKey}
`,
};
for (const [name, contents] of Object.entries(FILES)) await writeFile(inSsh(name), contents, { mode: 0o600 });

const askpass = path.join(home.path, "askpass");
const answers = Object.entries(PASSPHRASES).map(([name, passphrase]) => `*/${name}*) echo '${passphrase}';;`);
await writeFile(askpass, `#!/bin/sh\ncase "$1" in ${answers.join(" ")} esac\n`, { mode: 0o700 });
const env = {
  ...(await privateAccounts(home.path, home.path)),
  HOME: home.path,
  SSH_ASKPASS: askpass,
  SSH_ASKPASS_REQUIRE: "force",
};

/** Runs a script on the laptop, whose agent holds the key named git. */
function onLaptop(script) {
  // ssh-agent may be setgid, and would then drop LD_PRELOAD from its own environment.
  const variables = Object.entries(env).map((variable) => variable.join("="));
  const command = ["env", ...variables, "sh", "-ec", `ssh-add -q .ssh/git; ${script}`];
  return capture(findProgram("OpenSSH's client", "ssh-agent"), command, { cwd: home.path });
}

function newPhone() {
  const core = createTestCore({ transport: engine.transport });
  onTestFinished(() => core.sessions.closeAll());
  return createImporter({ core, username, passphrases: PASSPHRASES });
}

async function pickFolder({ core }) {
  core.services.files.toPick = [inSsh("")];
  return (await pickSourceFolder(core.services.files)).files;
}

test("each of the 25 hosts that ssh reaches connects with no question", { timeout: 180_000 }, async () => {
  const homes = hosts.map(([, server]) => `${server.home}\n`);
  expect(await onLaptop(hosts.map(([alias]) => `ssh -F .ssh/config ${alias} pwd`).join(";"))).toBe(homes.join(""));
  expect(await readFile(inSsh("known_hosts"), "utf8")).toMatch(/^\|1\|/m);

  const { core, take, host, asked } = newPhone();
  const files = await pickFolder({ core });
  const zip = zipSync(Object.fromEntries(files.map((file) => [`.ssh/${file.path}`, file.bytes])));
  const plan = await take(looseFiles({ "ssh.zip": zip }));
  expect(asked).toEqual(["id_ed25519", "work", expect.stringContaining("username")]);
  expect(plan.notes.filter(({ reason }) => !["unsupported", "unusedFile"].includes(reason))).toEqual([]);

  const refuse = Object.fromEntries(
    ["hostKey", "password", "key", "passphrase"].map((kind) => [kind, () => undefined]),
  );
  const prompts = core.answerPrompts({ ...refuse, signature: () => "allow" });
  const connect = async (alias) => (await reaches(core.sessions.open(host(alias)).connection, "open")).ssh;
  const reached = [];
  for (const [alias] of hosts) {
    reached.push(
      await connect(alias).then(
        async (ssh) => (await ssh.exec("pwd")).stdout,
        (error) => `${alias}: ${error}`,
      ),
    );
  }
  expect(reached).toEqual(homes);
  expect([reached.length, prompts]).toEqual([25, []]);

  const options = "-F none -o IdentityFile=none -o UserKnownHostsFile=/dev/null -o StrictHostKeyChecking=no";
  const onward = await (await connect("build")).exec(`ssh ${options} -p ${servers.git.port} 127.0.0.1 pwd`);
  expect(onward.stdout).toBe(`${servers.git.home}\n`);
});

test("the same folder again changes nothing, and later brings only a renewed certificate", async () => {
  const phone = newPhone();
  await phone.take(pickFolder(phone));
  const nothing = { hosts: 0, snippets: 0, tunnels: 0, keys: 0, certificates: 0, hostKeyRules: 0 };
  const importAgain = async () => countChanges(await phone.take(pickFolder(phone)));
  phone.asked.length = 0;
  expect(await importAgain()).toEqual({ added: nothing, updated: { hosts: 0, settings: 0 } });
  expect(phone.asked).toEqual([expect.stringContaining("username")]);

  await certify("work-admin-cert.pub", "admin", "+1h");
  expect((await importAgain()).added).toEqual(nothing);
  await certify("work-admin-cert.pub", "admin", "+2d");
  expect((await importAgain()).added).toEqual({ ...nothing, certificates: 1 });
  const { certificate } = phone.store.credentials.get(phone.host("vault-admin").credentialId);
  expect(await readFile(inSsh("work-admin-cert.pub"), "utf8")).toContain(certificate);
});
