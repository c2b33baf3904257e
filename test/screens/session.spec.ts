import { startRelay } from "../harness";
import { test } from "./support";
import { SIZES } from "./support/camera";
import { showHealth } from "./support/health";

test("the terminal and its tools", async ({ openSamples, page, context, practice, ui, scene }) => {
  const terminal = ui.terminal();
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openSamples();
  await ui.connect();
  await showHealth(terminal, practice.home);
  await scene("terminal", terminal.element);
  const link = await terminal.pointOf("status.example");
  await page.touchscreen.tap(link.x, link.y);
  await scene("link", ui.heading("terminal.link.title"));
  await ui.dismiss();

  await ui.press("toolbar.more");
  await scene("tools", ui.control("toolbar.fontSize"));
  await ui.press("toolbar.fontSize");
  await scene("font-size", ui.control("terminal.fontSize.larger"));
  await ui.press("common.close");
  await ui.tool("common.search");
  await page.getByRole("searchbox").fill("502");
  await scene("search", page.getByText("2/2"));
  await ui.press("common.close");
  await ui.tool("toolbar.compose");
  await ui.press("Ctrl");
  await scene("compose", ui.field("terminal.compose.field"));

  const touch = await context.newCDPSession(page);
  await touch.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [await terminal.pointOf("health")] });
  await terminal.frame.locator(".xterm-selection div").first().waitFor();
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await scene("selection", page.getByRole("menu"));
});

test("tabs, menus and a lost link", async ({ openSamples, page, practice, stage, ui, scene }) => {
  await openSamples();
  await ui.connect();
  await ui.press("session.newTab");
  await scene("new-tab", ui.heading("session.newTab"));
  await ui.choose("db-primary");
  await page.getByRole("tab", { name: `db-primary, ${ui.t("session.states.open")}` }).waitFor();
  await ui.press("session.menu");
  await scene("menu", ui.control("session.details.title"));
  await ui.choose("session.details.title");
  await scene("details", ui.text("SSH-2.0"));
  await ui.dismiss();
  await ui.tool("session.disconnect");
  await scene("disconnect", ui.text("session.disconnectHelp"));
  await ui.dismiss();
  await ui.terminal().run("exit 3");
  await scene("closed", ui.text("session.exitCode", { code: 3 }));
  await ui.press("common.back");
  await scene("dock", ui.heading("hosts.title"));

  await ui.connect();
  stage.hold("connect");
  await practice.shutDown();
  await scene("reconnecting", ui.text("session.states.reconnecting"));
  await page.getByRole("tab", { name: "db-primary" }).click();
  stage.fail("connect", "connectionRefused");
  await ui.press("session.reconnect");
  await scene("failed", ui.text("errors.connectionRefused"));
});

test("three tabs and the switcher", async ({ openSamples, page, practice, ui, scene }) => {
  const terminal = ui.terminal();
  const onceReady = (command) => terminal.run(`until [ -e ready ]; do sleep 0.1; done; sleep 2; clear; ${command}`);
  await openSamples();
  await ui.connect();
  await onceReady("echo Deployed 14 services.");
  await ui.press("session.newTab");
  await ui.choose("db-primary");
  await page.getByRole("tab", { name: `db-primary, ${ui.t("session.states.open")}` }).waitFor();
  await onceReady(String.raw`printf 'Restore over the live database? [y/N] \a'; read`);
  await ui.tool("tabs.title");
  await ui.choose("session.newTab");
  await ui.heading("session.newTab").waitFor();
  await ui.choose("web-01");
  await page.getByRole("tab", { name: `web-01 (2), ${ui.t("session.states.open")}` }).waitFor();
  await terminal.run(String.raw`touch ready; clear; printf '\033]2;health check\a'`);
  await showHealth(terminal, practice.home);
  await page.getByRole("tab", { name: ui.t("tabs.unread") }).waitFor();
  await scene("three-tabs", page.getByRole("tab", { name: ui.t("tabs.attention") }));
  await ui.press("tabs.showAll", { amount: 3 });
  await scene("switcher", ui.text("Deployed 14 services."));
  await ui.choose("tabs.closeAll.action");
  await scene("close-all", ui.text("tabs.closeAll.shellsEnd"));
});

test("an outage in tmux", async ({ openSamples, context, practice, stage, ui, scene }) => {
  const relay = await startRelay({ port: practice.port });
  stage.connectThrough(relay.port);
  await openSamples({ hosts: [{ label: "web-01", resumeWithTmux: true }], knownHosts: [{}], tunnels: [] });
  await ui.connect();
  await ui.terminal().expectText("[whelk-");
  await ui.tool("session.disconnect");
  await scene("detach", ui.text("session.tmux.detachHelp"));
  await ui.dismiss();

  relay.stall();
  await ui.press("Esc");
  await ui.text("session.outage.work.inTmux").waitFor({ timeout: 30_000 });
  await scene("stalled", ui.control("session.reconnectAll"));
  await context.setOffline(true);
  await scene("offline", ui.text("session.outage.offline"));
  await context.setOffline(false);
  relay.restore();
  await ui.text("session.outage.work.inTmux").waitFor({ state: "hidden" });
  await ui.tool("session.disconnect");
  await ui.choose("session.tmux.end");
  await ui.heading("hosts.title").waitFor();
  await relay.stop();
});

test("split panes", async ({ openSamples, page, practice, ui, scene }) => {
  await page.setViewportSize(SIZES.tablet);
  await openSamples({ settings: { layout: "splitH" } });
  await ui.connect();
  await showHealth(ui.terminal(), practice.home);
  await scene("side-by-side", ui.control("nginx.conf"));
  await ui.press(`web-01 · ${ui.t("session.views.files")}`);
  await scene("choose-pane", ui.heading("session.layout.choose"));
  await ui.dismiss();
  await ui.press("session.menu");
  await ui.choose("session.layout.title");
  await ui.choose("session.layout.splitV");
  await ui.sheet.waitFor({ state: "hidden" });
  await scene("stacked", page.getByRole("slider"));
});
