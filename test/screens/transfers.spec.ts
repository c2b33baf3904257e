import { truncate, writeFile } from "node:fs/promises";
import { startRelay } from "../harness";
import { test } from "./support";

test("the queue", async ({ openSamples, page, practice, stage, ui, scene }) => {
  await writeFile(`${practice.home}/db-dump.sql.gz`, "");
  await truncate(`${practice.home}/db-dump.sql.gz`, 48e6);
  const relay = await startRelay({ port: practice.port, bitsPerSecond: 4e6 });
  try {
    stage.connectThrough(relay.port);
    await openSamples({ route: "/transfers" });
    await scene("empty", ui.heading("transfers.empty.title"));
    await ui.press("common.back");
    await ui.connect();
    await ui.press("session.views.files");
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
