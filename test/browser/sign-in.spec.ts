import { startScriptedServer } from "../harness/scripted-server";
import { expect, test } from "./support";

test("user@host in the search connects, is approved in the browser, and is then saved", async ({
  app,
  page,
  context,
}) => {
  const attempts = [];
  const link = "http://127.0.0.1/approve/1f";
  const server = await startScriptedServer({
    banner: `Visit ${link}\r\n`,
    onAttempt: (attempt) => attempts.push(attempt),
  });
  page.once("close", server.stop);
  await context.route(link, (route) => route.fulfill({ body: "Approved" }));

  await app.open({ hosts: [{}] });
  await page.getByRole("searchbox").fill(`ana@${server.host}:${server.port}`);
  await page.getByRole("button", { name: "Connect to ana@" }).click();
  await app.button("Trust and connect").click();
  const [browser] = await Promise.all([context.waitForEvent("page"), app.button("Open 127.0.0.1").click()]);
  await expect(browser).toHaveURL(link);
  attempts[0].accept();
  await browser.close();

  await expect(page.getByRole("tab", { name: "ana@127.0.0.1, Connected" })).toBeVisible();
  await app.button("Save host").click();
  await expect(app.button("Save host")).toBeHidden();
  const saved = (await app.stored()).store.hosts.all().at(-1);
  expect([saved.username, saved.port, saved.isTemporary]).toEqual(["ana", server.port, undefined]);
});
