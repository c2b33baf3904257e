import { expect, test } from "./support";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("a sheet follows a rotation, and a tap beside it asks before typed text is lost", async ({ app, page }) => {
  const name = page.getByRole("textbox", { name: "Name" });
  const tapBackdrop = () => app.button("Dismiss").click({ position: { x: 10, y: 150 } });
  await app.open({ route: "/keychain", hosts: [{}] });
  await app.button("Actions for Practice").click();
  await app.button("Rename").click();
  await name.fill("Half typed");
  for (const [width, height] of [
    [844, 390],
    [1180, 820],
    [820, 1180],
  ]) {
    await page.setViewportSize({ width, height });
    await expect
      .poll(async () => Math.abs(height - 75 - (await app.button("Cancel").boundingBox()).y))
      .toBeLessThan(10);
  }

  await tapBackdrop();
  await app.button("Keep editing").click();
  await expect(name).toHaveValue("Half typed");
  await tapBackdrop();
  await app.button("Discard").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await app.stored()).store.credentials.all()).toMatchObject([{ name: "Practice" }]);
});

/** Taps the right end of a control twice, 200 ms apart on the page's stopped clock, with `between` in between. */
async function doubleTap(page, control, between) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width - 22, y + height / 2);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await tap();
  await page.clock.runFor(200);
  await between();
  await tap();
  await page.clock.runFor(1000);
  await page.clock.resume();
}

test("the second half of a double tap reaches neither the screen below nor the next sheet", async ({ app, page }) => {
  const dialog = page.getByRole("dialog");
  const search = page.getByRole("searchbox");
  await page.clock.install();
  await app.open({ hosts: Array.from({ length: 14 }, (_, index) => ({ label: `web-${index + 10}` })) });

  await doubleTap(page, app.button("Actions for web-10"), () => expect(app.button("Dismiss")).toBeAttached());
  await app.button("Edit").last().click();
  await page.getByRole("textbox", { name: "Label" }).fill("web-09");
  await doubleTap(page, app.button("Save"), () => expect(search).toBeVisible());
  await expect(search).toBeVisible();

  await app.button("Actions for web-09").click();
  await dialog.getByRole("button", { name: "Delete" }).click();
  await doubleTap(page, app.button("Cancel"), () => expect(dialog).toBeHidden());
  await expect(dialog).toBeHidden();
  await expect(search).toBeVisible();
});

test("a sheet as tall as the screen stays on it through each rotation", async ({ app, page }) => {
  await app.openSession();
  await app.tool("Snippets");
  for (const width of [844, 390, 844, 390, 844, 390]) {
    await page.setViewportSize({ width, height: 844 + 390 - width });
    await expect
      .poll(async () => (await page.getByRole("heading", { name: "Snippets", exact: true }).boundingBox()).y)
      .toBeCloseTo(width === 844 ? 30 : 260, -2);
  }
});
