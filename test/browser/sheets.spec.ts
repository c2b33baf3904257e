import { expect, test } from "./support";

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
