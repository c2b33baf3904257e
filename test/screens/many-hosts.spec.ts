import { randomUUID } from "node:crypto";
import { updateGroup } from "~/hosts/groups";
import { test } from "./support";
import { readSample } from "./support/samples";

const PUBLIC_KEY = `ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAI${"A".repeat(43)} New phone`;

test("pinned hosts, groups, a selection and production", async ({ openSamples, page, ui, scene }) => {
  await openSamples({
    changes: { "web-01": { isPinned: true } },
    prepare({ store }) {
      updateGroup(store, "Production", { isProduction: true });
      updateGroup(store, "Staging", { isFolded: true });
    },
  });
  await scene("list", ui.heading("hosts.list.pinned"));
  await ui.press("common.moreFor", { name: "Production" });
  await scene("group-menu", ui.control("hosts.groups.select"));
  await ui.choose("hosts.groups.select");
  await ui.press("hosts.groups.all", { name: "Staging" });
  await scene("selection", ui.heading("files.select.count", { count: 5 }));
  await ui.press("common.moreFor", { name: ui.t("hosts.count", { count: 5 }) });
  await scene("selection-menu", ui.control("hosts.bulk.group"));
  await ui.dismiss();
  await ui.press("common.delete");
  await scene("delete", ui.text("hosts.delete.several"));
  await ui.dismiss();
  await ui.press("files.select.end");
  await ui.press("common.moreFor", { name: "web-01" });
  await ui.choose("common.edit");
  await scene("editor", ui.text("hosts.production.byGroup", { name: "Production" }));
  await ui.press("common.back");
  await ui.connect();
  await scene("tab", page.getByRole("tab", { name: ui.t("hosts.production.name") }));
});

test("a new phone", async ({ openSamples, ui, scene }) => {
  const waiting = { credentialId: undefined, missingCredential: { id: randomUUID(), name: "LDAP" } };
  await openSamples({
    route: "/settings/exchange",
    changes: { "web-01": { ...waiting, isProduction: true }, bastion: waiting },
  });
  await ui.press("exchange.export.letIn");
  await ui.choose("authorizedKeys.paste");
  await ui.field("keychain.publicKey").fill(PUBLIC_KEY.slice(0, 50));
  await ui.choose("common.continue");
  await scene("paste-key", ui.text("authorizedKeys.problems.notAKey"));
  await ui.field("keychain.publicKey").fill(PUBLIC_KEY);
  await ui.choose("common.continue");
  await ui.choose("files.select.all");
  await scene("install-key", ui.text("authorizedKeys.install.help"));
  await ui.sheet.getByRole("button", { name: /\d/ }).click();
  await scene("key-results", ui.control("common.done"));
  await ui.choose("web-01");
  await scene("shared-password", ui.text("exchange.newPhone.alsoFor", { count: 1, name: "LDAP", labels: "bastion" }));
  await ui.choose("common.cancel");
  await ui.choose("common.done");
  await scene("export", ui.control("exchange.export.forNewPhone"));
  await ui.pick(() => ui.press("exchange.import.files"), {
    "whelk.json": readSample("test/formats/export-new-phone.json"),
  });
  await scene("import", ui.control("exchange.newPhone.settings"));
});
