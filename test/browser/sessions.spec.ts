import { expect, test } from "./support";
import { terminalOf } from "./terminal-driver";

const tab = (page, name) => page.getByRole("tab", { name, exact: true });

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

  await app.button("Disconnect").click();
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
  await app.button("Font size and text tools").click();
  await app.button("Search output").click();
  await app.button("Scroll up a page").click();
  await terminal.expectText(/^row-1$/m);
  await app.button("Session menu").click();
  await app.button("Copy text on screen").click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain("row-1\nrow-2\n");
  await app.button("Scroll down a page").click();
  await terminal.expectText("row-70");
});
