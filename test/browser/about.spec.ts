import { version } from "../../package.json";
import { expect, test } from "./support";

test("About shows the version, and the licences of Whelk, a font, a Go module and a package", async ({ app, page }) => {
  async function expectLicence(name, text) {
    await page.getByRole("button", { name }).click();
    await expect(page.getByRole("dialog")).toContainText(text);
    await app.button("Close").click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }

  await app.open({ route: "/settings/about" });
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expectLicence("MIT licence", "The Whelk contributors");

  await page.getByRole("link", { name: "Other licences" }).click();
  for (const [name, text] of [
    ["RobotoMono", "SIL Open Font License"],
    ["golang.org/x/crypto", "The Go Authors"],
    ["@xterm/xterm", "The xterm.js authors"],
  ]) {
    await page.getByRole("searchbox").fill(name);
    await expectLicence(name, text);
  }
});
