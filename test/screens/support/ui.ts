import { expect, type Page } from "@playwright/test";
import { createInstance } from "i18next";
import { resources } from "~/locales/resources";
import { terminalOf } from "../../browser/terminal-driver";

const CONTROLS = ["button", "link", "switch", "radio", "checkbox"] as const;

export type Ui = ReturnType<typeof uiOf>;

/** Works the app in any language. A name is a key of the locale resources, or else text from the sample data. */
export function uiOf(page: Page, language: string) {
  const i18n = createInstance();
  void i18n.init({ resources, lng: language, initAsync: false, interpolation: { escapeValue: false } });
  const t = (name: string, values = {}) => i18n.t(name, { ...values, nsSeparator: false });

  const sheet = page.getByRole("dialog");
  const byRole = (role) => (name: string, values?: object) => {
    // A row's name goes on with its details.
    const start = new RegExp(`^${t(name, values).replace(/[$()*+.?[\\\]^{|}]/g, "\\$&")}($|[,:]? )`);
    return page.getByRole(role, { name: start });
  };
  const field = (name: string, values?: object) => byRole("textbox")(name, values).last();
  const control = (name: string, values?: object) =>
    CONTROLS.map((role) => byRole(role)(name, values)).reduce((either, other) => either.or(other));
  const press = (name: string, values?: object) => control(name, values).first().click();

  return {
    t,
    sheet,
    field,
    press,
    control: (name: string, values?: object) => control(name, values).last(),
    heading: (name: string, values?: object) => byRole("heading")(name, values).last(),
    text: (name: string, values?: object) => page.getByText(t(name, values)).filter({ visible: true }).last(),
    editor: page.frameLocator(`iframe[title="${t("editor.title")}"]`),
    terminal: (index = 0) => terminalOf(page, index, t("terminal.title")),

    /** Presses a tool of the session's toolbar. Under a terminal, that takes opening its panel. */
    async tool(name: string) {
      const more = control("toolbar.more");
      const tool = page.getByRole("button", { name: t(name), exact: true });
      await more.or(tool).first().waitFor();
      if (await more.isVisible()) await more.click();
      await tool.click();
    },

    /** Presses a control of the open sheet. */
    choose: (name: string, values?: object) => sheet.locator(control(name, values)).last().click(),

    async dismiss() {
      await sheet.getByRole("button", { name: t("common.dismiss") }).dispatchEvent("click");
      await expect(sheet).toBeHidden();
    },

    /** Answers the picker that `open` brings up, with files given as name and text. */
    async pick(open: () => Promise<void>, files: Record<string, string>) {
      const [picker] = await Promise.all([page.waitForEvent("filechooser"), open()]);
      await picker.setFiles(
        Object.entries(files).map(([name, text]) => ({ name, mimeType: "text/plain", buffer: Buffer.from(text) })),
      );
    },

    /** Taps a host on Hosts and waits for its shell. */
    async connect(label = "web-01") {
      await press("hosts.connectTo", { label });
      await expect(page.getByRole("tab", { name: `${label}, ${t("session.states.open")}` })).toBeVisible();
    },
  };
}
