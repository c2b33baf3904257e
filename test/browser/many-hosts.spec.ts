import { expect, test } from "./support";

test("selected hosts join a group, whose production mark reaches the tab and a confirmation", async ({ app, page }) => {
  const sheet = page.getByRole("dialog");
  await app.open({ hosts: [{ label: "web-1" }, { label: "web-2" }, { label: "pi" }], knownHosts: [{}] });
  await app.button("Actions for web-1").click();
  await app.button("Select").click();
  await page.getByRole("searchbox").fill("web");
  await expect(page.getByRole("checkbox", { name: "pi," })).toBeHidden();
  await app.button("Select all").click();
  await app.button("Actions for 2 hosts").click();
  await app.button("Set group").click();
  await page.getByRole("radio", { name: "New group" }).click();
  await sheet.getByRole("textbox").fill("Shop");
  await app.button("Save").click();
  await app.button("Cancel selection").click();
  await page.getByRole("searchbox").clear();
  await app.button("Actions for Shop").click();
  await app.button("Mark as production").click();
  await app.button("Shop, 2 hosts, Production").click();

  await page.reload();
  await expect(app.hostRow("pi")).toBeVisible();
  await expect(app.hostRow("web-1")).toBeHidden();
  await page.getByRole("searchbox").fill("web-1");
  await app.connect("web-1");
  await expect(page.getByRole("tab", { name: "web-1, Connected, Production" })).toBeVisible();

  // This prompt names no host, so it has the mark from the screen.
  await app.tool("Files");
  await app.button("Folder menu").click();
  await app.button("New folder").click();
  await expect(sheet).toContainText("Productionweb-1");
  await app.button("Cancel").click();
  await app.button("New tab").click();
  await expect(sheet.getByRole("button", { name: "PROD" })).toHaveCount(2);
});

test("a pasted key goes onto a group's hosts and off again, and a host with a question waits for a tap", async ({
  app,
  page,
}) => {
  const sheet = page.getByRole("dialog");
  const hosts = [{ label: "web-1" }, { label: "web-2", hostKeyAlias: "unknown" }];
  await app.open({ hosts: hosts.map((host) => ({ ...host, groupName: "Shop" })), knownHosts: [{}] });
  const withKey = async (action, confirm) => {
    await app.button("Actions for Shop").click();
    await app.button(action).click();
    await sheet.getByRole("button", { name: "Paste a public key" }).click();
    await sheet.getByRole("textbox").fill(`ssh-ed25519 AAAAC3NzaC1lZDI1NTE5AAAAI${"A".repeat(43)} New phone`);
    await app.button("Continue").click();
    await app.button(confirm).click();
  };

  await withKey("Install key", "Install on 2 hosts");
  await expect(sheet).toContainText("1 of 2 done");
  await sheet.getByRole("button", { name: "Tap to answer" }).click();
  await app.button("Trust and connect").click();
  await expect(sheet).toContainText(/web-1Key installed.*web-2Already installed/);
  await app.button("Done").click();

  await withKey("Remove key from hosts", "Remove from 2 hosts");
  await expect(sheet).toContainText(/2 of 2 done.*Key removed/);
});

test("rows come back from a search exactly where they were, and so cover no divider", async ({ app, page }) => {
  await app.open({ hosts: [{ label: "db" }, { label: "pi" }, { label: "web" }] });
  const place = await app.hostRow("web").boundingBox();
  await page.getByRole("searchbox").fill("me@elsewhere.test");
  await expect(app.hostRow("web")).toBeHidden();
  await page.getByRole("searchbox").fill("db");
  await expect(app.hostRow("db")).toBeVisible();
  await page.getByRole("searchbox").clear();
  await expect.poll(() => app.hostRow("web").boundingBox()).toEqual(place);
});
