import { freePort } from "../../harness";
import { startWebServer } from "../../harness/web-server";
import { expect, test } from "../support";
import { tunnelOf } from "../tunnel-driver";

test("9. Tunnel in use", async ({ app, page }) => {
  const sites = await Promise.all([startWebServer("A"), startWebServer("B")]);
  const bindPort = await freePort();
  const [a, b] = sites.map(({ port }) => tunnelOf(page, `${bindPort} → 127.0.0.1:${port}`));
  const answer = async () => (await fetch(`http://127.0.0.1:${bindPort}`, { headers: { connection: "close" } })).text();
  const tunnels = sites.map(({ port }) => ({ bindPort, destPort: port }));
  await app.open({ hosts: [{}], knownHosts: [{}], tunnels, route: "/tunnels" });

  await a.toggle.click();
  await expect(a.row).toContainText("Active");
  await b.toggle.click();
  await expect(b.row).toContainText("Failed");
  await expect(b.row).toContainText("Port in use");
  await expect(a.row).toContainText("Active");
  expect(await answer()).toBe("A");

  await a.toggle.click();
  await expect(b.row).toContainText("Active");
  expect(await answer()).toBe("B");
  await Promise.all(sites.map((site) => site.stop()));
});
