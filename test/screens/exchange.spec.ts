import { generateKeyPairSync } from "node:crypto";
import { test } from "./support";
import { readSample } from "./support/samples";

test("export and import", async ({ app, ui, scene }) => {
  const choose = (files) => ui.pick(() => ui.press("exchange.import.files"), files);
  const sample = readSample("test/formats/export-1.json");
  await app.open({ route: "/settings/exchange" });
  await scene("empty", ui.text("exchange.export.empty"));
  await choose({ "whelk.json": sample.replace("2222", "70000") });
  await scene("refused", ui.text("validation.port"));
  await choose({ "whelk.json": sample });
  await scene("preview", ui.text("exchange.preview.check"));
  await ui.press("common.back");

  const hosts = Array.from({ length: 20 }, (_, index) => `Host node-${index + 1}\n  HostName %h.example\n`);
  await choose({ config: hosts.join("") });
  await scene("username", ui.heading("exchange.username.title"));
  await ui.field("hosts.fields.username").fill("deploy");
  await ui.choose("common.continue");
  await ui.press("exchange.preview.confirm");
  await scene("imported", ui.control("common.missing.action"));

  await ui.press("common.missing.action");
  await ui.press("hosts.new");
  await ui.press("hosts.fields.jumpHost");
  await scene("many-choices", ui.sheet.getByText("node-1", { exact: true }));
});

test("a computer's folder", async ({ app, ui, scene }) => {
  const choose = (files) => ui.pick(() => ui.press("exchange.import.files"), files);
  const newKey = (options = {}) =>
    generateKeyPairSync("ed25519").privateKey.export({ format: "pem", type: "pkcs8", ...options });
  const hostKey = `ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAI${"A".repeat(43)}`;
  const hosts = `Host web
  HostName web.example.com
  ForwardAgent yes
Host db
  ProxyJump jump
  IdentityFile ~/Downloads/aws.pem
Host wiki
  ProxyCommand cloudflared access ssh --hostname %h
Host *
  User deploy
  ControlMaster auto
  AddKeysToAgent yes`;
  await app.open();
  await ui.press("exchange.import.fromComputer");
  await scene("from-computer", ui.text("exchange.import.openssh"));
  await choose({
    config: `Include ~/.orbstack/ssh/config\n${hosts}`,
    id_ed25519: newKey({ cipher: "aes-256-cbc", passphrase: "phrase" }),
    known_hosts: `web.example.com ${hostKey}\n@cert-authority *.example.com ${hostKey}`,
  });
  await scene("passphrase", ui.text("exchange.passphrase.message"));
  await ui.field("keychain.passphrase.label").fill("phrase");
  await ui.choose("common.continue");
  await scene("missing-include", ui.text("exchange.include.missing"));
  await ui.press("exchange.include.ignore");
  await scene("problems", ui.text("exchange.include.ignored"));
  await ui.press("exchange.preview.confirm");
  await scene("keys-imported", ui.control("common.missing.action"));
  await choose({
    config: "Host web\n HostName www.example.com\n Port 2222\nHost cache\nHost *\n User deploy",
    work: newKey(),
  });
  await scene("updates", ui.text("exchange.savedKeys.title"));
});
