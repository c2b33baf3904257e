import { freePort } from "../harness";
import { startWebServer } from "../harness/web-server";
import { expect, test } from "./support";
import { tunnelOf } from "./tunnel-driver";

const field = (page, name) => page.getByRole("textbox", { name, exact: true }).last();
const inSheet = (page, name) => page.getByRole("dialog").getByRole("button", { name });

test("a tunnel is made in a session, used, edited and deleted", async ({ app, page, context }) => {
  const [site, bindPort] = [await startWebServer("Behind the tunnel"), await freePort()];
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.openSession();
  await app.tool("Tunnels");
  await app.button("Add tunnel").click();
  await field(page, "Destination host").fill(`localhost:${site.port}`);
  await field(page, "Bind port").fill("80");
  await app.button("Save").click();
  await expect(page.getByRole("alert")).toHaveText("Enter a port from 1024 to 65535");
  await field(page, "Bind port").fill(String(bindPort));
  await app.button("Save").click();

  const { row, toggle } = tunnelOf(page, `${bindPort} → localhost:${site.port}`);
  await toggle.click();
  await expect(row).toContainText("Active");
  await row.click();
  await inSheet(page, "Copy address").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`127.0.0.1:${bindPort}`);

  await row.click();
  const [tab] = await Promise.all([context.waitForEvent("page"), inSheet(page, "Open in browser").click()]);
  await expect(tab.getByText("Behind the tunnel")).toBeVisible();
  await tab.close();
  await expect(row).toContainText(/[1-9][\d.]* k?B up, [1-9][\d.]* k?B down/);
  await site.stop();
  await expect(fetch(`http://127.0.0.1:${bindPort}`)).rejects.toThrow();
  await expect(row).toContainText("The destination refused the connection");

  await row.click();
  await inSheet(page, "Edit").click();
  await page.getByRole("radio", { name: "Dynamic" }).click();
  await app.button("Save").click();
  const proxy = tunnelOf(page, `${bindPort} → SOCKS5`);
  await expect(proxy.row).toContainText("Dynamic · Stopped");

  await proxy.row.click();
  await inSheet(page, "Delete").click();
  await expect(page.getByRole("heading", { name: "Delete this tunnel?" })).toBeVisible();
  await inSheet(page, "Delete").click();
  await expect(page.getByRole("heading", { name: "No tunnels yet" })).toBeVisible();
});

test("a host's tunnels are saved and discarded with it, and start when it connects", async ({
  app,
  page,
  practice,
}) => {
  const bindPort = await freePort();
  const stored = async () => (await app.stored()).store.tunnels.all();
  await app.open({ knownHosts: [{}], route: "/hosts/new" });
  const login = { Label: "Practice", Host: `${practice.username}@${practice.host}:${practice.port}` };
  for (const [name, text] of Object.entries({ ...login, Password: practice.password }))
    await field(page, name).fill(text);
  await app.button("Add tunnel").click();
  await app.button("Add tunnel").click();
  await page.getByRole("radio", { name: "Dynamic" }).last().click();
  await field(page, "Bind port").fill(String(bindPort));
  await page.getByRole("switch", { name: "Auto-start" }).last().click();
  await app.button("Save").click();
  await expect(page.getByText("Enter a port from 1024 to 65535")).toBeVisible();
  expect(await stored()).toEqual([]);
  await app.button("Remove Unfinished tunnel").click();
  await expect(field(page, "Bind port")).toHaveValue(String(bindPort));
  await app.button("Add tunnel").click();
  await field(page, "Destination host").fill("db");
  await app.button("Remove Unfinished tunnel").click();
  await app.button("Save").click();

  await app.button("Actions for Practice").click();
  await inSheet(page, "Edit").click();
  await app.button(`Remove ${bindPort} → SOCKS5`).click();
  await app.button("Back").click();
  await app.button("Discard").click();
  expect(await stored()).toMatchObject([{ type: "dynamic", bindPort, autoStart: true }]);

  await app.connect();
  await app.tool("Tunnels");
  await expect(tunnelOf(page, `${bindPort} → SOCKS5`).row).toContainText("Active");
});
