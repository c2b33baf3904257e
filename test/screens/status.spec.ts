import { sickServer } from "../fakes/sick-server";
import { test } from "./support";

test("the status of a host in trouble", async ({ openSamples, page, photographing, stage, ui, scene }) => {
  await openSamples();
  await ui.connect();
  const server = sickServer();
  stage.playCommands(server);
  await ui.tool("session.views.status");
  // Each press cuts the pause between samples short, which fills the charts.
  while (server.sampleCount() <= (photographing ? 30 : 1)) await ui.press("status.sections.system");
  await scene("system", ui.heading("status.fileSystems.title"));
  await ui.text("status.operatingSystem").scrollIntoViewIfNeeded();
  await scene("file-systems", ui.text("status.fileSystems.hung"));

  await ui.press("/var");
  await scene("largest", ui.text("status.largest.partial"));

  await ui.press("status.sections.processes");
  await scene("processes", ui.control("node"));
  await ui.press("postgres");
  await scene("process", ui.control("status.processes.signals.KILL"));
  await ui.choose("status.processes.signals.TERM");
  await scene("signal", ui.text("sudo kill -TERM 812"));
  await ui.choose("common.cancel");

  await ui.press("status.sections.units");
  await scene("services", ui.control("cron.service"));
  await ui.press("backup.service");
  await ui.choose("status.actions.restart");
  await scene("restart", ui.text("sudo systemctl restart backup.service"));
  await ui.choose("status.actions.restart");
  await page.getByLabel(ui.t("files.sudo.password"), { exact: true }).fill("secret");
  await ui.choose("common.continue");
  await scene("restart-failed", ui.heading("status.actions.failed"));
  await ui.choose("common.close");

  await ui.press("status.sections.containers");
  await scene("containers-denied", ui.text("status.containers.rootSeesMore"));
  await ui.press("files.sudo.continue");
  await scene("containers", ui.control("shop-api"));

  await ui.press("status.sections.ports");
  await ui.press("status.ports.tunnelTo", { port: 5432 });
  await scene("ports", ui.text("tunnels.states.active"));

  stage.playCommands((command) => command.exit(127));
  await ui.press("files.sudo.leave");
  await scene("no-shell", ui.heading("status.failed"));
});
