import { expect, test } from "../support";
import { PROMPT, terminalOf } from "../terminal-driver";

test("6. Snippet run", async ({ app, page }) => {
  await app.openSession({ snippets: [{ body: "uptime" }] });
  const terminal = terminalOf(page);
  await terminal.expectText(PROMPT);

  await app.tool("Snippets");
  const row = page.getByRole("button", { name: "Insert uptime" });
  await row.hover();
  await page.mouse.down();
  await expect(row).toBeHidden();
  await page.mouse.up();

  await terminal.expectText(`${PROMPT} uptime`);
  await terminal.expectText("load average");
});
