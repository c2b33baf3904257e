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
