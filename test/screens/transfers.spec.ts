import { randomBytes } from "node:crypto";
import { mkdir, symlink, writeFile } from "node:fs/promises";
import { startRelay } from "../harness";
import { test } from "./support";

test("the queue", async ({ openSamples, page, practice, stage, ui, scene }) => {
  // Random bytes do not compress, so the download lasts through the scenes.
  await writeFile(`${practice.home}/db-dump.sql.gz`, randomBytes(48e6));
  const relay = await startRelay({ port: practice.port, bitsPerSecond: 4e6 });
  try {
    stage.connectThrough(relay.port);
    await openSamples({ route: "/transfers" });
    await scene("empty", ui.heading("transfers.empty.title"));
    await ui.press("common.back");
    await ui.connect();
    await ui.tool("session.views.files");
    await ui.control("nginx.conf").waitFor();
    await ui.press("files.menu");
    await ui.pick(() => ui.choose("files.upload"), { "nginx.conf": "mine", "site.crt": "new" });
    await scene("replace", ui.heading("editor.ask.exists.title"));
    await ui.choose("editor.ask.skip");
    await ui.control("site.crt").waitFor();

    stage.fail("sftp.copy", "permissionDenied");
    await ui.press("README.txt");
    await ui.choose("files.download");
    await scene("failure-toast", ui.text("errors.permissionDenied"));
    stage.mend();
    await ui.press("site.crt");
    await ui.choose("files.download");
    await scene("save-or-share", ui.control("transfers.saveToDevice"));
    await ui.choose("transfers.saveToDevice");
    await ui.press("db-dump.sql.gz");
    await ui.choose("files.download");
    await ui.press("transfers.title");
    await scene("list", page.getByText(/B\/s$/));
    await ui.press("common.moreFor", { name: ui.t("transfers.title") });
    await scene("menu", ui.control("transfers.all.cancel"));
  } finally {
    await relay.stop();
  }
});

test("folders", async ({ openSamples, page, practice, stage, ui, scene }, { outputDir }) => {
  const [mine, theirs] = [`${outputDir}/storefront`, `${practice.home}/storefront`];
  for (const folder of [mine, theirs]) {
    await mkdir(`${folder}/assets`, { recursive: true });
    const names = ["index.html", "robots.txt", "checkout.html", "assets/app.js", "assets/app.css", "assets/logo.svg"];
    for (const name of names) await writeFile(`${folder}/${name}`, name.repeat(900));
  }
  await symlink("../../nginx.conf", `${theirs}/assets/nginx.conf`);
  await symlink("releases/41", `${theirs}/current`);
  const relay = await startRelay({ port: practice.port, bitsPerSecond: 8e6 });
  async function download() {
    await ui.press("common.moreFor", { name: "storefront" });
    await ui.choose("files.download");
  }

  try {
    stage.connectThrough(relay.port);
    await openSamples();
    await ui.connect();
    await ui.tool("session.views.files");
    await ui.control("storefront").waitFor();
    await ui.press("files.menu");
    const [picker] = await Promise.all([page.waitForEvent("filechooser"), ui.choose("transfers.uploadFolder")]);
    await picker.setFiles(mine);
    await scene("folder-existing", ui.control("transfers.existing.keepBoth"));
    await ui.choose("transfers.existing.keepBoth");
    await ui.text("transfers.uploaded", { name: "storefront" }).waitFor();
    await download();
    await ui.text("transfers.failures.toast", { name: "storefront", count: 2 }).waitFor();
    await writeFile(`${theirs}/assets/app.js`, randomBytes(90e6));
    await download();
    await ui.press("transfers.title");
    await scene("folder-list", page.getByText(/B\/s$/));
    await ui.press("transfers.failures.show", { count: 2 });
    await scene("folder-failures", ui.text("errors.symlinkNotFollowed"));
    await ui.dismiss();
    relay.cut();
    await scene("waiting", ui.text("transfers.waitingFor.connection"));
  } finally {
    await relay.stop();
  }
});
