import { expect, test } from "../support";

test("1. Empty first run", async ({ app, page }) => {
  await app.open();

  await expect(page.getByRole("heading", { name: "No hosts yet" })).toBeVisible();
  await expect(app.button("Add host")).toBeVisible();
});

test("2. Port validation", async ({ app, page }) => {
  await app.open();
  await app.button("Add host").click();
  await page.getByRole("textbox", { name: "Label" }).fill("Web");
  await page.getByRole("textbox", { name: "Host" }).fill("root@example.com");
  await page.getByRole("textbox", { name: "Port" }).fill("70000");
  await app.button("Save").click();

  await expect(page.getByRole("alert")).toHaveText("Enter a port from 1 to 65535");
  expect((await app.stored()).store.hosts.all()).toEqual([]);
});

test("11. Offline", async ({ app, page, context }) => {
  await app.open({ hosts: [{}] });
  await expect(app.hostRow()).toBeEnabled();
  await context.setOffline(true);

  await expect(page.getByRole("alert")).toContainText("You are offline");
  await expect(app.hostRow()).toBeDisabled();

  await app.button("Actions for Practice").click();
  await app.button("Edit").click();
  await page.getByRole("textbox", { name: "Label" }).fill("Renamed");
  await app.button("Save").click();
  await expect(app.hostRow("Renamed")).toBeDisabled();

  await context.setOffline(false);
  await expect(app.hostRow("Renamed")).toBeEnabled();
});
