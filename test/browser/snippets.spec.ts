import { sortSnippets } from "~/snippets/snippet-list";
import { expect, test } from "./terminal-support";
import { PROMPT, terminalOf } from "./terminal-driver";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const row = (page, start) => page.getByRole("button", { name: `${start},` });

test("a snippet written from the drawer asks for its variable, and inserts it as text", async ({
  app,
  page,
  practice,
}) => {
  await app.openSession();
  const terminal = terminalOf(page);
  await terminal.expectText(PROMPT);
  await app.tool("Snippets");
  await app.button("Add snippet").click();

  await expect(app.button("Add snippet")).toBeHidden();
  await field(page, "Name").fill("Greet");
  await field(page, "Body").fill(`printf '<%s>' '{{.Names}}' "{{who}}"`);
  await app.button("Add variable").click();
  await expect(field(page, "Variable name")).toHaveValue("who");
  await field(page, "Default").fill("world");
  await app.button("Save").click();
  await expect(page.getByRole("alert")).toContainText("Line 1, {{who}}: Move the variable out of the quotes");

  await field(page, "Body").fill("printf '<%s>' '{{.Names}}'");
  await field(page, "Body").press("Space");
  await app.button("Insert into body").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.button("Save").click();

  await app.tool("Snippets");
  await row(page, "Insert Greet").click();
  await expect(field(page, "who")).toHaveValue("world");
  await field(page, "who").fill("a\tb");
  await expect(app.button("Insert")).toBeDisabled();
  await field(page, "who").fill("it's $(id)!!");
  await expect(page.getByText(String.raw`printf '<%s>' '{{.Names}}' 'it'\''s $(id)'\!\!`)).toBeVisible();
  await app.button("Insert").click();

  await expect.poll(() => practice.input().toString()).toContain("\\!\\!");
  expect(practice.input().toString()).not.toContain("\r");
  await expect(app.button("Insert")).toBeHidden();
  await terminal.press("Enter");
  await terminal.expectText("<{{.Names}}><it's $(id)!!>");
});

test("snippets are searched, filtered and reordered with no session open", async ({ app, page }) => {
  const snippets = [..."abcd"].map((name, index) => ({ name, body: `job${index}`, tags: index % 2 ? ["odd"] : [] }));
  await app.open({ snippets });
  await app.button("Snippets").click();
  const rows = page.getByRole("button", { name: /^Edit / });
  const order = () => rows.evaluateAll((all) => all.map((each) => each.ariaLabel["Edit ".length]).join(""));

  await page.getByRole("searchbox").fill("JOB2");
  await expect.poll(order).toBe("c");
  await app.button("Clear").click();

  const tag = page.getByRole("checkbox", { name: "odd" });
  await tag.click();
  await expect.poll(order).toBe("bd");
  await app.button("Move d").click();
  await app.button("Move to top").click();
  await expect.poll(order).toBe("db");
  await tag.click();
  await expect.poll(order).toBe("adcb");

  await page.reload();
  await expect.poll(order).toBe("adcb");
});

test("the drawer reorders by a drag, and a double tap runs a snippet once", async ({ app, page, practice, touch }) => {
  await app.openSession({ snippets: [{ body: "whoami", runOnTap: true }, { body: "id" }, { body: "pwd" }] });
  const terminal = terminalOf(page);
  await terminal.expectText(PROMPT);
  await app.tool("Snippets");

  await app.button("Move whoami").hover();
  const { x, y } = await app.button("Move whoami").boundingBox();
  await touch.drag({ x: x + 20, y: y + 20 }, { x: x + 20, y: y + 200 }, { steps: 20 });
  const order = async () => sortSnippets((await app.stored()).store.snippets.all()).map(({ name }) => name);
  await expect.poll(order).toEqual(["id", "pwd", "whoami"]);

  await row(page, "Run whoami").evaluate((button) => [button.click(), button.click()]);
  await expect(app.button("Close")).toBeHidden();
  await terminal.run("true");
  await expect.poll(() => practice.input().toString()).toBe("\x1b[200~whoami\x1b[201~\rtrue\r");
});

test("a startup snippet asks, runs on connecting only, and leaves its host when deleted", async ({
  app,
  page,
  practice,
}) => {
  await app.open({ hosts: [{}], knownHosts: [{}], snippets: [{ name: "Begin", body: "n=6\necho got $((n * 7))" }] });
  await app.button("Actions for Practice").click();
  await app.button("Edit").click();
  await app.button("Startup snippet: None").click();
  await page.getByRole("radio", { name: "Begin" }).click();
  await expect(app.button("Startup snippet: Begin")).toBeVisible();
  await app.button("Save").click();

  await app.hostRow().click();
  await expect(page.getByRole("heading", { name: "Paste and run 2 lines?" })).toBeVisible();
  expect(practice.input().toString()).not.toContain("echo");
  await app.button("Paste and run").click();
  const terminal = terminalOf(page);
  await terminal.expectText("got 42");

  await practice.restart();
  await terminal.expectText(`got 42 ${PROMPT} ${PROMPT}`);
  await terminal.run("sleep 0.5; echo now $((n + 1))");
  await terminal.expectText("now 1");

  await app.tool("Snippets");
  await app.button("Actions for Begin").click();
  await app.button("Delete").click();
  await expect(page.getByText("It is the startup snippet of 1 host")).toBeVisible();
  await app.button("Delete").click();
  await expect(page.getByText("No snippets yet")).toBeVisible();
  expect((await app.stored()).store.hosts.all()[0].startupSnippetId).toBeUndefined();
});
