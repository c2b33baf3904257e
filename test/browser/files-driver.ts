import { expect, type Page } from "@playwright/test";

/** Works the Files pane of the session on screen. */
export function filesOf(page: Page) {
  const sheet = page.getByRole("dialog");
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  const row = (name: string) => page.getByLabel(new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&")}, `));
  const choose = (name: string) => sheet.getByRole("button", { name }).last().click();

  return {
    sheet,
    row,
    choose,
    async show() {
      const more = button("More keys and tools");
      await more.or(button("Files")).waitFor();
      if (await more.isVisible()) await more.click();
      await button("Files").click();
    },
    /** The names of the rows that are drawn, from the top. */
    names: () =>
      page
        .getByLabel(/, (file|folder|symlink), /)
        .evaluateAll((rows) =>
          rows
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((element) => element.ariaLabel.split(", ")[0]),
        ),
    async menu(action: string) {
      await button("Folder menu").click();
      await choose(action);
    },
    /** Picks one of an entry's actions. */
    async act(name: string, action: string) {
      await expect(row(name)).toBeVisible();
      await button(`Actions for ${name}`).or(row(name)).last().click();
      await choose(action);
    },
    /** Answers the sheet's text field. */
    async type(label: string, text: string) {
      const field = sheet.getByRole("textbox", { name: label });
      await field.fill(text);
      await field.press("Enter");
    },
  };
}
