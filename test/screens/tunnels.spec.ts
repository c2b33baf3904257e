import { test } from "./support";

test("a first tunnel", async ({ openSamples, ui, scene }) => {
  await openSamples({ route: "/tunnels", tunnels: [] });
  await scene("empty", ui.heading("tunnels.empty.title"));
  await ui.press("tunnels.add");
  await scene("new", ui.heading("tunnels.new"));
  await ui.field("tunnels.fields.bindPort").fill("80");
  await ui.press("common.save");
  await scene("invalid", ui.text("validation.bindPort"));
});

test("saved tunnels", async ({ openSamples, page, stage, ui, scene }) => {
  const name = "8080 → localhost:80";
  await openSamples({ route: "/tunnels" });
  await ui.press("tunnels.run", { name });
  await ui.text("tunnels.states.active").waitFor();
  stage.fail("forward.open", "portInUse");
  await ui.press("tunnels.run", { name: "3000 → grafana:3000" });
  await scene("list", ui.text("errors.portInUse"));
  await ui.press(name);
  await scene("menu", ui.control("common.copyAddress"));
  await ui.choose("common.edit");
  await scene("edit", ui.text("tunnels.editStops"));
  await ui.press("common.back");
  await ui.press("common.back");
  await scene("without-tab", ui.text("session.withoutTab.title"));
  await ui.text("session.withoutTab.title").click();
  await scene("disconnect-host", ui.heading("session.withoutTab.choose"));
  await ui.dismiss();
  await ui.connect();
  await ui.tool("session.views.tunnels");
  await scene("pane", ui.text("errors.portInUse"));

  await page.evaluate(() => localStorage.setItem("device:suspends", "true"));
  await page.goto("/tunnels");
  await scene("ios-notice", ui.text("tunnels.pause.title"));
});
