import { test } from "./support";

test("a first host", async ({ app, page, ui, scene }) => {
  await app.open({ route: "/no-such-page" });
  await scene("not-found", ui.heading("common.missing.title"));
  await ui.press("common.missing.action");
  await scene("empty", ui.heading("hosts.empty.title"));
  await ui.press("hosts.add");
  await scene("new", ui.heading("hosts.new"));
  await ui.field("hosts.fields.port").fill("70000");
  await ui.press("common.save");
  await scene("invalid", ui.text("validation.port"));
  await ui.press("keychain.methods.label");
  await scene("auth-method", page.getByRole("radio").first());
  await ui.dismiss();
  await ui.field("hosts.fields.host").fill("ssh -J ops@gate.example deploy@10.0.0.5");
  await ui.control("hosts.fields.jumpHost").scrollIntoViewIfNeeded();
  await scene("pasted-jump-host", ui.text("hosts.fields.newJumpHostHelp", { address: "ops@gate.example:22" }));
  await ui.press("common.back");
  await scene("discard", ui.heading("common.discard.title"));
});

test("saved hosts", async ({ openSamples, page, context, ui, scene }) => {
  await openSamples({
    async prepare({ store, keychain }) {
      const [web, , bastion] = store.hosts.all();
      const key = await keychain.generateKey("Phone", { algo: "ed25519" });
      store.hosts.update(web.id, { jumpHostId: bastion.id, authMethod: "key", credentialId: key.id });
    },
  });
  const row = ui.control("hosts.connectTo", { label: "web-01" });
  await scene("list", row);
  await ui.press("common.moreFor", { name: "bastion" });
  await scene("menu", ui.control("common.duplicate"));
  await ui.choose("common.delete");
  await scene("in-use", ui.heading("hosts.blocked.title"));
  await ui.choose("web-01");
  await scene("edit", ui.heading("hosts.edit"));
  await ui.control("tunnels.add").scrollIntoViewIfNeeded();
  await scene("edit-end", ui.control("tunnels.add"));
  await ui.press("common.back");

  await row.dragTo(row, { sourcePosition: { x: 300, y: 20 }, targetPosition: { x: 20, y: 20 }, steps: 8, force: true });
  await scene("swiped", ui.control("common.duplicate"));
  await ui.press("common.delete");
  await scene("delete", ui.text("hosts.delete.message"));
  await ui.dismiss();
  await context.setOffline(true);
  await scene("offline", ui.text("common.offline.title"));
  await page.getByRole("searchbox").fill("mail");
  await scene("no-matches", ui.text("common.noMatches"));
});

test("a host's menu leads straight to its files", async ({ openSamples, ui, scene }) => {
  await openSamples();
  await ui.press("common.moreFor", { name: "web-01" });
  await ui.choose("session.views.files");
  await scene("files", ui.text("logs/access.log"));
  await ui.tool("session.views.terminal");
  await ui.terminal().expectText("deploy@web-01");
});

test("damage", async ({ openSamples, page, pageErrors, ui, scene }) => {
  await openSamples({ prepare: ({ services }) => services.keyValue.set("plugins", "{ cut off") });
  await scene("unreadable", ui.text("hosts.unreadable.help"));
  await ui.press("settings.title");
  // The next screen needs it to draw a size.
  await page.evaluate(() => Reflect.set(Number.prototype, "toPrecision", undefined));
  await ui.press("exchange.title");
  await scene("crashed", ui.text("about.crashed.help"));
  pageErrors.splice(0, Infinity, ...pageErrors.filter((error) => !error.includes("toPrecision")));
});
