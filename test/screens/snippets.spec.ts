import { test } from "./support";

test("a first snippet", async ({ app, ui, scene }) => {
  await app.open({ route: "/snippets" });
  await scene("empty", ui.heading("snippets.empty.title"));
  await ui.press("snippets.add");
  await scene("new", ui.heading("snippets.new"));
  await ui.field("snippets.fields.body").fill('journalctl -u "{{unit}}"');
  await ui.press("snippets.variables.add");
  await ui.press("common.save");
  await scene("invalid", ui.text("validation.name"));
});

test("saved snippets", async ({ openSamples, ui, scene }) => {
  const name = "Search the logs";
  await openSamples({ route: "/snippets" });
  await scene("list", ui.text(name));
  await ui.press("terminal.reorder.handle", { name });
  await scene("move", ui.control("terminal.reorder.top"));
  await ui.dismiss();
  await ui.press("snippets.row.edit", { name });
  await scene("edit", ui.heading("snippets.edit"));
  await ui.press("common.back");
  await ui.press("common.back");

  await ui.connect();
  await ui.tool("snippets.title");
  await scene("drawer", ui.text(name));
  await ui.choose("common.moreFor", { name });
  await scene("menu", ui.control("common.duplicate"));
  await ui.choose("snippets.run");
  await scene("values", ui.text("snippets.preview", { target: "web-01" }));
  await ui.dismiss();
  await ui.tool("snippets.title");
  await ui.choose("snippets.row.run", { name: "About this machine" });
  await scene("several-lines", ui.heading("terminal.paste.title", { count: 3 }));
});

test("a saved snippet that is no longer safe to send", async ({ openSamples, ui, scene }) => {
  const name = "Search the logs";
  await openSamples({
    snippets: [{ name, body: 'grep "{{text}}" log', variables: [{ name: "text", defaultValue: "" }] }],
  });
  await ui.connect();
  await ui.tool("snippets.title");
  await ui.choose("snippets.row.insert", { name });
  await scene("not-sent", ui.heading("snippets.notSent", { name }));
});
