import { randomUUID } from "node:crypto";
import { addRules } from "~/keychain/host-key-rules";
import { wireString, wireUint32 } from "~/keychain/wire-writer";
import { fakeCertificate } from "../fakes/certificate";
import { startScriptedServer } from "../harness/scripted-server";
import { test } from "./support";

const fingerprintSha256 = "SHA256:q7Lm0Xc2Vb9RtYe4Kd1HsWn6Zp3Fj8Ga5Uo+Ti/xEwA";

test("host keys and failures", async ({ openSamples, stage, ui, scene }) => {
  await openSamples({ knownHosts: [{ host: "bastion.example", port: 22, fingerprintSha256 }] });
  await ui.press("hosts.connectTo", { label: "bastion" });
  await scene("changed-key", ui.heading("errors.hostKeyChanged"));
  await ui.dismiss();
  await ui.press("common.back");

  stage.fail("connect", "hostNotFound");
  await ui.press("hosts.connectTo", { label: "web-01" });
  await scene("not-found", ui.heading("errors.hostNotFound"));
  stage.fail("connect", "unreachable");
  await ui.press("session.reconnect");
  await scene("unreachable", ui.heading("errors.unreachable"));
  stage.hold("connect");
  await ui.press("session.reconnect");
  await scene("connecting", ui.heading("session.states.connecting"));
  stage.mend();
  await scene("unknown-key", ui.heading("session.hostKey.unknownTitle"));
});

test("questions", async ({ openSamples, practice, ui, scene }) => {
  await practice.restart({ banner: "Authorised use only.\n" });
  await openSamples({
    changes: { bastion: { credentialId: undefined }, "web-01": { authMethod: "key", credentialId: undefined } },
    route: "/keychain/generate",
  });
  await ui.field("common.name").fill("Phone");
  await ui.field("keychain.passphrase.label").fill("a passphrase");
  await ui.press("keychain.passphrase.save");
  await ui.field("keychain.passphrase.repeat").fill("a passphrase");
  await ui.press("keychain.generate.confirm");

  await ui.press("hosts.connectTo", { label: "web-01" });
  await scene("key", ui.text("session.signIn.chooseKey"));
  await ui.choose("Phone");
  await scene("passphrase", ui.field("session.signIn.passphraseFor", { name: "Phone" }));
  await ui.dismiss();

  await practice.restart({
    auth: [["password"], ["keyboard-interactive"]],
    rounds: [{ instruction: "Open your authenticator app.", questions: [{ text: "Verification code:", answer: "1" }] }],
  });
  await ui.press("hosts.connectTo", { label: "bastion" });
  await scene("password", ui.field("hosts.fields.password"));
  await ui.choose("session.signIn.submit");
  await scene("empty-password", ui.text("keychain.emptyAnswer.error"));
  await ui.choose("keychain.emptyAnswer.send");
  await scene("refused", ui.text("errors.authFailed"));
  await ui.field("hosts.fields.password").fill(practice.password);
  await ui.choose("session.signIn.submit");
  await scene("challenge", ui.field("Verification code:"));
});

test("keys that are trusted on other routes", async ({ openSamples, ui, scene }) => {
  const routes = [["gateway.eu-central.example:22", "[2001:db8::5]:2222"], ["vpn.example:22"]];
  await openSamples({
    knownHosts: [
      { host: "bastion.example", port: 22, fingerprintSha256, routes },
      { host: "10.0.0.5", port: 22, routes: [[], ["vpn.example:22"]] },
    ],
  });
  await ui.press("hosts.connectTo", { label: "bastion" });
  await scene("key-on-new-route", ui.text("keychain.knownHosts.elsewhere"));
  await ui.dismiss();
  await ui.press("settings.title");
  await ui.press("keychain.knownHosts.title");
  await scene("known-routes", ui.text("keychain.knownHosts.direct"));
});

test("a typed address that waits for approval", async ({ openSamples, page, stage, ui, scene }) => {
  const attempts = [];
  const banner =
    "# This host requires an additional check.\n# To authenticate, visit: https://login.example/a/1f9c07be42\n";
  const server = await startScriptedServer({ banner, onAttempt: (attempt) => attempts.push(attempt) });
  page.once("close", server.stop);
  stage.connectThrough(server.port);
  await openSamples();
  await page.getByRole("searchbox").fill("root@mail.example");
  await scene("typed-address", ui.text("signIn.temporary.saveLater"));
  await ui.text("signIn.temporary.saveLater").click();
  await ui.choose("session.hostKey.trust");
  await scene("approval", ui.text("signIn.approval.waiting"));
  attempts[0].accept();
  await scene("not-saved", ui.control("signIn.temporary.save"));
});

test("certificates and authorities", async ({ app, openSamples, practice, ui, scene }) => {
  const rule = (kind, hosts) => ({ kind, hosts, algo: "ssh-rsa", fingerprintSha256 });
  const rules = [rule("revoked", "*"), rule("key", `|1|${"A".repeat(27)}=|${"B".repeat(27)}=`)];
  await practice.restart({ auth: [["publickey"]] });
  await openSamples({ route: "/keychain", prepare: ({ store }) => addRules(store, rules, randomUUID) });
  await ui.press("keychain.add.title");
  await ui.choose("keychain.add.generate");
  await ui.field("common.name").fill("Work");
  await ui.press("keychain.generate.confirm");
  await ui.heading("signIn.certificate.title").waitFor();
  const key = (await app.stored()).store.credentials.all().at(-1);
  await ui.pick(() => ui.press("keychain.import.file"), { "id-cert.pub": fakeCertificate(key, { hoursLeft: -3 }) });
  await ui.control("signIn.certificate.remove").waitFor();
  await ui.press("common.back");
  await scene("certificate-in-list", ui.heading("keychain.title"));
  await ui.press("common.back");

  await ui.press("hosts.connectTo", { label: "bastion" });
  await ui.choose("Work");
  await scene("expired-certificate", ui.control("signIn.certificate.renew"));
  await ui.choose("signIn.certificate.renew");
  await ui.pick(() => ui.press("keychain.import.file"), { "id.pub": key.publicKey });
  await scene("not-a-certificate", ui.text("signIn.certificate.problems.notACertificate"));
  await ui.pick(() => ui.press("keychain.import.file"), { "id-cert.pub": fakeCertificate(key, { hoursLeft: 8 }) });
  await scene("renewed-certificate", ui.text("signIn.certificate.saved"));
  await ui.press("common.back");

  await ui.press("settings.title");
  await ui.press("keychain.knownHosts.title");
  await ui.press("signIn.authority.add");
  await ui.press("common.save");
  await scene("authority", ui.text("signIn.authority.badKey"));
  await ui.field("keychain.publicKey").fill(`@cert-authority *.example,10.0.0.* ${key.publicKey}`);
  await ui.press("common.save");
  await scene("known-rules", ui.text("signIn.rules.authority.name"));
});

test("agent forwarding", async ({ openSamples, stage, ui, scene }) => {
  let key;
  await openSamples({
    prepare: async ({ keychain }) => (key = await keychain.generateKey("GitHub", { algo: "ed25519" })),
  });
  await ui.press("common.moreFor", { name: "web-01" });
  await ui.choose("common.edit");
  await ui.press("signIn.agent.forward");
  await ui.control("GitHub").scrollIntoViewIfNeeded();
  await scene("forwarded-keys", ui.control("GitHub"));
  await ui.press("common.save");

  await ui.connect();
  const signIn = Buffer.concat([wireString("session"), Buffer.of(50), wireString("git")]);
  const identity = Buffer.from(key.publicKey.split(" ")[1], "base64");
  stage.askAgent(Buffer.concat([Buffer.of(13), wireString(identity), wireString(signIn), wireUint32(0)]));
  await scene("signature", ui.text("signIn.agent.purposes.signIn", { name: "git" }));
});
