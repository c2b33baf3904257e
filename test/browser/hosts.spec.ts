import { expect, test } from "./support";

test("a pasted address fills the fields, and leaving asks first", async ({ app, page }) => {
  const field = (name) => page.getByRole("textbox", { name, exact: true });
  await app.open();
  await app.button("Add host").click();
  await field("Host").fill("  SSH -p 2222 deploy@Web.Example.com ");

  await expect(field("Host")).toHaveValue("web.example.com");
  await expect(field("Port")).toHaveValue("2222");
  await expect(field("Username")).toHaveValue("deploy");

  await field("Host").clear();
  await field("Host").pressSequentially("root@[::1]:22");
  await field("Label").focus();
  await expect(field("Host")).toHaveValue("::1");
  await expect(field("Username")).toHaveValue("root");

  await app.button("Back").click();
  await app.button("Keep editing").click();
  await expect(field("Host")).toHaveValue("::1");
  await app.button("Back").click();
  await app.button("Discard").click();
  await expect(app.button("Add host")).toBeVisible();
});

test("a pasted command keeps its jump host, and one with another proxy is not saved as direct", async ({
  app,
  page,
}) => {
  const field = (name) => page.getByRole("textbox", { name, exact: true });
  await app.open();
  await app.button("Add host").click();
  await field("Label").fill("Inner");
  await field("Host").fill('ssh -o ProxyCommand="cloudflared access ssh" deploy@inner.example');
  await app.button("Save").click();
  await expect(page.getByRole("alert").first()).toContainText("cannot use the pasted command's proxy");
  expect((await app.stored()).store.hosts.all()).toEqual([]);

  await field("Host").fill("ssh -J ops@gate.example:2222 deploy@web.example");
  await expect(app.button("Jump host: gate.example (new)")).toBeVisible();
  await app.button("Save").click();
  await expect(app.hostRow("Inner")).toBeVisible();
  const [gate, inner] = (await app.stored()).store.hosts.all();
  expect(gate).toMatchObject({ id: inner.jumpHostId, username: "ops", host: "gate.example", port: 2222 });
});

test("hosts are searched, duplicated by a swipe and deleted from a long press", async ({ app, page }) => {
  await app.open({
    hosts: [{ label: "db", groupName: "Production" }, { label: "pi" }],
    tunnels: [{ bindPort: 5432, destPort: 5432 }],
  });
  await page.getByRole("searchbox").fill("PROD");
  await expect(app.hostRow("pi")).toBeHidden();

  await app.hostRow("db").hover({ position: { x: 300, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(20, (await app.hostRow("db").boundingBox()).y + 20, { steps: 8 });
  await page.mouse.up();
  await app.button("Duplicate").click();
  await expect(app.hostRow("db (copy)")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  expect((await app.stored()).store.tunnels.all()).toHaveLength(2);

  await app.hostRow("db (copy)").hover();
  await page.mouse.down();
  await expect(page.getByRole("heading", { name: "1 selected" })).toBeVisible();
  await page.mouse.up();
  await app.button("Delete").click();
  await expect(page.getByRole("heading", { name: "Delete db (copy)?" })).toBeVisible();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(app.hostRow("db")).toBeVisible();
  await expect(app.hostRow("db (copy)")).toBeHidden();
  expect((await app.stored()).store.tunnels.all()).toHaveLength(1);
});

test("a refused password can be retried and saved, and the third failure closes the session", async ({
  app,
  page,
  practice,
}) => {
  const password = page.getByRole("textbox", { name: "Password" });
  const tryPassword = async (text) => {
    await expect(password).toHaveValue("");
    await password.fill(text);
    await app.button("Sign in").click();
  };
  await app.open({ hosts: [{ password: "wrong" }], knownHosts: [{}] });
  await app.hostRow().click();

  await expect(page.getByRole("alert")).toContainText("Authentication failed");
  await expect(page.getByRole("link", { name: "Edit host" })).toBeVisible();
  await password.press("Enter");
  await app.button("Sign in").click();
  await expect(app.button("Send it empty")).toBeVisible();
  await tryPassword("still wrong");
  await tryPassword("wrong again");
  await expect(page.getByRole("tab", { name: "Practice, Session closed" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Authentication failed" })).toBeVisible();

  await app.button("Reconnect").click();
  await page.getByRole("checkbox", { name: "Save this password" }).click();
  await tryPassword(practice.password);
  await expect(page.getByRole("tab", { name: "Practice, Connected" })).toBeVisible();
  await expect
    .poll(async () => {
      const { store, keychain } = await app.stored();
      return Promise.all(store.credentials.all().map((credential) => keychain.readSecret(credential)));
    })
    .toEqual([{ password: practice.password }]);
});

test("language and theme take effect at once and are kept", async ({ app, page }) => {
  await app.open({ route: "/settings" });
  await page.getByRole("link", { name: "Theme" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await app.button("Back").click();
  await page.getByRole("link", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(page.getByRole("heading", { name: "Sprache" })).toBeVisible();

  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Noch keine Hosts" })).toHaveCSS("color", "rgb(255, 255, 255)");
});
