import { rm } from "node:fs/promises";
import { test } from "./support";

test("adding credentials", async ({ app, stage, ui, scene }) => {
  await app.open({ route: "/keychain" });
  await scene("empty", ui.heading("keychain.empty.title"));
  await ui.press("keychain.add.password");
  await scene("password", ui.text("keychain.passwordHelp"));
  await ui.press("common.back");

  await ui.press("keychain.add.generate");
  await scene("generate", ui.text("keychain.generate.rsa"));
  await ui.field("keychain.passphrase.label").fill("a passphrase");
  stage.hold("keys.generate");
  await ui.press("keychain.generate.confirm");
  await scene("generating", ui.text("keychain.passphrase.saved"));
  stage.mend();
  await scene("key", ui.heading("keychain.publicKey"));
  await ui.press("keychain.passphrase.save");
  await scene("ask-each-time", ui.text("keychain.passphrase.askHelp"));
  await ui.dismiss();
  await ui.press("common.back");

  await ui.press("keychain.add.title");
  await scene("add", ui.control("keychain.add.import"));
  await ui.choose("keychain.add.import");
  await scene("import", ui.text("keychain.import.formats"));
  await ui.pick(() => ui.press("keychain.import.file"), { "work.ppk": "PuTTY-User-Key-File-1: ssh-rsa\n" });
  await scene("import-refused", ui.text("keychain.problems.putty"));
});

test("saved credentials", async ({ openSamples, practice, stage, ui, scene }) => {
  await openSamples({
    route: "/keychain",
    async prepare({ keychain, services }) {
      await keychain.generateKey("Phone", { algo: "ed25519" });
      const lost = await keychain.generateKey("Old laptop", { algo: "rsa", passphrase: "a passphrase" });
      await services.secrets.remove(lost.secretRef);
    },
  });
  await scene("list", ui.control("Phone"));
  await ui.press("deploy");
  await scene("saved-password", ui.heading("keychain.usedBy"));
  await ui.press("common.delete");
  await scene("in-use", ui.heading("keychain.blocked.title"));
  await ui.dismiss();
  await ui.press("common.back");
  await ui.press("Old laptop");
  await scene("unavailable", ui.text("errors.credentialUnavailable"));
  await ui.press("keychain.enterAgain");
  await scene("replace", ui.heading("keychain.replace.privateKey"));
  for (let screens = 3; screens > 0; screens--) await ui.press("common.back");

  await ui.connect();
  await ui.press("session.menu");
  await ui.choose("keychain.install.menu");
  // A seeded key comes from the fake key tools, so the engine could not sign in with it.
  await ui.choose("keychain.add.generate");
  await ui.press("keychain.generate.confirm");
  await scene("install", ui.heading("keychain.install.title", { label: "web-01" }));
  stage.fail("program.start", "shellRefused");
  await ui.choose("keychain.install.confirm");
  await scene("install-failed", ui.text("errors.shellRefused"));
  stage.mend();
  await ui.choose("common.retry");
  await scene("installed", ui.heading("keychain.install.added"));
  await rm(`${practice.home}/.ssh/authorized_keys`);
  await ui.choose("keychain.install.use");
  await scene("install-refused", ui.text("keychain.install.refused"));
});
