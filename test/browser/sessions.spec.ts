import { freePort } from "../harness";
import { expect, test } from "./support";
import { terminalOf } from "./terminal-driver";
import { tunnelOf } from "./tunnel-driver";

/** A tab out of sight is marked as soon as its shell prints. */
const tab = (page, name) =>
  page.getByRole("tab", { name, exact: true }).or(page.getByRole("tab", { name: `${name}, New output`, exact: true }));

/** Playwright's own offline mode would also cut the page off from its engine. */
const setOnline = (page, online) =>
  page.evaluate((value) => {
    Object.defineProperty(navigator, "onLine", { value, configurable: true });
    dispatchEvent(new Event(value ? "online" : "offline"));
  }, online);

async function openSecondTab(app, page) {
  await app.button("New tab").click();
  await page.getByRole("dialog").getByRole("button", { name: "Practice" }).click();
  await expect(tab(page, "Practice (2), Connected")).toBeVisible();
}

test("tabs keep their screens through switches and a visit to Hosts", async ({ app, page }) => {
  const terminal = terminalOf(page);
  await app.openSession();
  await terminal.run("echo first-$((1+0))");
  await openSecondTab(app, page);
  await terminal.run("echo second-$((1+1))");
  await terminal.expectText("second-2");

  await tab(page, "Practice, Connected").click();
  await terminal.expectText("first-1");
  await app.button("Back").click();
  await expect(app.hostRow()).toContainText("Connected");
  await tab(page, "Practice (2), Connected").click();
  await terminal.expectText("second-2");

  await app.tool("Disconnect");
  await page.getByRole("dialog").getByRole("button", { name: "Disconnect" }).click();
  await terminal.expectText("first-1");
  await terminal.run("exit");
  await app.button("Close tab").click();
  await expect(app.hostRow()).toContainText("ago");
});

test("a flood in one tab leaves another working", async ({ app, page }) => {
  const terminal = terminalOf(page);
  await app.openSession();
  await terminal.run("yes");
  await terminal.expectText(/^(y\n){20}/);
  await openSecondTab(app, page);
  await terminal.run("echo calm-$((1+1))");
  await terminal.expectText("calm-2");
});

test("a session outlives a restart of its server, with its scrollback", async ({ app, page, practice }) => {
  const terminal = terminalOf(page);
  await app.openSession();
  await terminal.run("echo before-$((1+0))");
  await terminal.expectText("before-1");

  await practice.shutDown();
  await expect(page.getByRole("alert")).toContainText("Reconnecting");
  await practice.restart();
  await expect(tab(page, "Practice, Connected")).toBeVisible();
  await terminal.run("echo after-$((1+1))");
  await terminal.expectText(/before-1.*after-2/s);

  await app.button("Session menu").click();
  await app.button("Connection details").click();
  await expect(page.getByRole("dialog")).toContainText(/\d+ ms.*SSH-2\.0.*mlkem768x25519/s);
  await expect(page.getByRole("dialog")).toContainText(practice.fingerprint);
});

test("one banner tells of an offline spell, and every tab comes back by itself", async ({ app, page, practice }) => {
  await app.openSession();
  await terminalOf(page).run("true");
  await openSecondTab(app, page);
  await terminalOf(page).run("true");
  expect(practice.connectionCount()).toBe(1);

  await setOnline(page, false);
  await practice.shutDown();
  await expect(page.getByRole("alert")).toHaveText(/You are offline.*Shells outside tmux have ended/);
  await practice.restart();
  await setOnline(page, true);
  for (const name of ["Practice", "Practice (2)"]) await expect(tab(page, `${name}, Connected`)).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a host that only a tunnel keeps connected shows on Hosts, and can be disconnected there", async ({
  app,
  page,
  practice,
}) => {
  const bindPort = await freePort();
  await app.open({ hosts: [{}], knownHosts: [{}], tunnels: [{ type: "dynamic", bindPort }] });
  await app.button("Tunnels").click();
  const { row, toggle } = tunnelOf(page, `${bindPort} → SOCKS5`);
  await toggle.click();
  await expect(row).toContainText("Active");
  await app.button("Back").click();
  await expect(app.hostRow()).toContainText("Connected");

  await page.getByRole("button", { name: "In use without a tab" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Practice" }).click();
  await app.button("Disconnect").click();
  await expect.poll(practice.connectionCount).toBe(0);
  expect(practice.eventsOf("shell")).toEqual([]);
});

test("a connected host that is edited to another address no longer shows as connected", async ({
  app,
  page,
  practice,
}) => {
  await app.openSession();
  await app.button("Back").click();
  await app.button("Actions for Practice").click();
  await page.getByRole("dialog").getByRole("button", { name: "Edit" }).click();
  await page.getByRole("textbox", { name: "Port", exact: true }).fill(String(await freePort()));
  await app.button("Save").click();
  await expect(tab(page, `${practice.username}@${practice.host}:${practice.port}, Connected`)).toBeVisible();
  await expect(app.hostRow()).toContainText("ago");

  await app.hostRow().click();
  await expect(page.getByRole("heading", { name: "Connection refused" })).toBeVisible();
});

test("a failed connection names its cause and can be tried again", async ({ app, page, practice }) => {
  await app.open({ hosts: [{}], knownHosts: [{}] });
  await practice.shutDown();
  await app.hostRow().click();
  await expect(page.getByRole("heading", { name: "Connection refused" })).toBeVisible();

  await practice.restart();
  await app.button("Reconnect").click();
  await expect(tab(page, "Practice, Connected")).toBeVisible();
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 1100, height: 800 } });

  test("two shells share the screen, and the divider resizes both", async ({ app, page, practice }) => {
    const widths = () =>
      Promise.all([0, 1].map(async (index) => (await terminalOf(page, index).element.boundingBox()).width));
    await app.openSession();
    await openSecondTab(app, page);
    await app.button("Session menu").click();
    await app.button("Panel layout").click();
    await page.getByRole("radio", { name: "Side by side" }).click();
    await expect.poll(widths).toEqual([550, 550]);

    await page.getByRole("slider").hover();
    await page.mouse.down();
    await page.mouse.move(1050, 400, { steps: 40 });
    await page.mouse.up();
    await expect.poll(async () => (await widths()).sort()).toEqual([275, 825]);
    await expect.poll(() => practice.eventsOf("window-change").some(({ cols }) => cols < 40)).toBe(true);
  });
});

test("the scrollback can be paged and copied without a drag", async ({ app, page, context }) => {
  const terminal = terminalOf(page);
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.openSession();
  await terminal.run("seq -f row-%g 70");
  await terminal.expectText(/row-70.*\$$/s);
  await app.tool("Search");
  await app.button("Scroll up a page").click();
  await terminal.expectText(/^row-1$/m);
  await app.button("Session menu").click();
  await app.button("Copy text on screen").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain("row-1\nrow-2\n");
  await app.button("Scroll down a page").click();
  await terminal.expectText("row-70");
});
