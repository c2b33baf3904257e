import { test } from "./support";

test.beforeEach(async ({ openSamples, ui }) => {
  await openSamples();
  await ui.connect();
});

test("browsing", async ({ page, stage, ui, scene }) => {
  stage.hold("sftp.list");
  await ui.tool("session.views.files");
  await scene("loading", ui.heading("files.loading.title"));
  stage.mend();
  await scene("list", ui.text("logs/access.log"));
  await ui.press("files.menu");
  await scene("folder-menu", ui.control("files.upload"));
  await ui.choose("files.sort.title");
  await scene("sort", ui.control("files.sort.newest"));
  await ui.dismiss();
  await ui.press("deploy");
  await scene("go-to", ui.heading("files.goTo.title"));
  await ui.dismiss();
  await ui.press("common.filter");
  await page.getByRole("searchbox").fill("s");
  await scene("filter", ui.text("files.count.some", { shown: 4, total: 7 }));
  await ui.press("backups");
  await scene("empty", ui.heading("files.empty.title"));

  stage.fail("sftp.list", "permissionDenied");
  await ui.press("files.refresh");
  await scene("denied", ui.heading("errors.permissionDenied"));
  stage.mend();
  await ui.press("files.sudo.continue");
  await scene("sudo", ui.field("files.sudo.password"));
  await ui.field("files.sudo.password").fill("a password");
  await ui.choose("common.continue");
  await ui.press("files.up");
  await scene("root", ui.control("nginx.conf"));
});

test("changing", async ({ page, stage, ui, scene }) => {
  await ui.tool("session.views.files");
  await ui.press("nginx.conf");
  await scene("file-menu", ui.control("files.openInEditor"));
  await ui.choose("files.permissions.title");
  await scene("permissions", ui.field("files.permissions.octal"));
  await ui.dismiss();
  await ui.press("files.menu");
  await ui.choose("files.create.directory");
  await ui.field("common.name").fill("sites/enabled");
  await ui.choose("files.create.confirm");
  await scene("bad-name", ui.text("files.names.slash"));
  await ui.choose("common.cancel");

  await ui.press("files.menu");
  await ui.choose("files.select.start");
  for (const name of ["logs", "latest.log"]) await ui.press(name);
  await scene("selection", ui.text("files.select.count", { count: 2 }));
  await ui.press("common.delete");
  await scene("delete", ui.text("common.cannotUndo"));
  stage.hold("sftp.removeFile");
  await ui.choose("common.delete");
  await scene("deleting", page.getByRole("progressbar"));
  stage.mend();
  stage.fail("sftp.removeDirectory", "permissionDenied");
  await scene("problem", ui.text("errors.permissionDenied"));
});

test("moving", async ({ page, stage, ui, scene }) => {
  await ui.tool("files.send.tool");
  await scene("send", ui.control("files.send.photos"));
  await ui.dismiss();
  await ui.tool("session.views.files");
  await ui.press("files.menu");
  await ui.choose("files.select.start");
  for (const name of ["logs", "nginx.conf"]) await ui.press(name);
  await ui.press("files.destination.start");
  await ui.press("backups");
  await scene("destination", ui.heading("files.empty.title"));
  await ui.press("files.places.title");
  for (const box of [0, 1]) await page.getByRole("checkbox").nth(box).click();
  await scene("places", ui.heading("files.places.start"));
  await ui.dismiss();

  stage.fail("sftp.rename", "permissionDenied");
  await ui.press("files.move.here");
  await ui.press("files.up");
  await scene("not-moved", ui.control("files.failureDetails"));
  await ui.press("files.failureDetails");
  await scene("not-moved-details", ui.control("transfers.failures.retry"));
});
