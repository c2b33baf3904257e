import { readFileSync } from "node:fs";
import { expect, type Page } from "@playwright/test";
import { expectNoCutOffText } from "./cut-off-text";
import { settle } from "./settle";
import { setTheme } from "./theme";

const AXE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");
const LEAST_TARGET = 44;
/** The dialog is react-native-web's rendering of a modal, which the sheet library gives no way to name. Phones have none. */
const RULES = { "aria-dialog-name": { enabled: false } };

/** Expects nothing that axe calls serious, in either theme, no cut-off text and no control too small for a thumb. */
export async function audit(page: Page, scene: string) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(`${AXE}; undefined`);
  await settle(page, 0);
  await expectNoCutOffText(page, scene);
  expect.soft(await page.evaluate(smallTargets, LEAST_TARGET), `small targets in ${scene}`).toEqual([]);
  expect.soft(await page.evaluate(violations, { rules: RULES }), scene).toEqual([]);

  // Only colours differ between the themes. The next scene starts in the theme that this one ends in.
  const dark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  await setTheme(page, dark ? "light" : "dark");
  await settle(page, 0);
  expect.soft(await page.evaluate(violations, { runOnly: "color-contrast" }), scene).toEqual([]);
}

async function violations(options: object) {
  // What lies beneath a sheet is a scene of its own.
  const results = await window.axe.run(document.querySelector("[aria-modal]") ?? document, {
    ...options,
    resultTypes: ["violations"],
    preload: false,
    // A web view's bridge takes all of its messages, so axe would wait half a second for an answer that never comes.
    iframes: false,
  });
  return results.violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

function smallTargets(least: number) {
  const roles = ["button", "link", "switch", "radio", "checkbox", "tab", "menuitem", "slider"];
  return Array.from(document.querySelectorAll<HTMLElement>(`input, ${roles.map((role) => `[role=${role}]`).join()}`))
    .filter((control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < least)
    .map((control) => control.ariaLabel ?? control.textContent);
}
