import { test } from "./support";

test("host keys and failures", async ({ openSamples, stage, ui, scene }) => {
  const fingerprintSha256 = "SHA256:q7Lm0Xc2Vb9RtYe4Kd1HsWn6Zp3Fj8Ga5Uo+Ti/xEwA";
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
  const fingerprintSha256 = "SHA256:q7Lm0Xc2Vb9RtYe4Kd1HsWn6Zp3Fj8Ga5Uo+Ti/xEwA";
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
