import { expect, test } from "vitest";
import { createCore } from "~/core";
import { createTestCore } from "../../test/fakes/core";
import { previewSettingsJson } from "../preview-settings";
import { loadSample } from "./load";

test("the sample shop follows its servers to their new ports, and stays trusted", async () => {
  const { services } = createTestCore();
  const { hostKey } = services.transport.addServer("shop:22", {}).script;
  const at = (port) => ({ host: "127.0.0.1", port, username: "demo", password: "secret", hostKey });
  for (const port of [3000, 4000]) {
    const { practice, shop } = JSON.parse(
      previewSettingsJson(undefined, at(2222), { healthy: at(port), sick: at(port + 1) }),
    );
    await loadSample(services, practice, shop);
  }

  const { store } = createCore(services);
  const shopHosts = store.hosts.all().filter(({ groupName }) => groupName === "Shop");
  expect(shopHosts.map(({ port }) => port).sort()).toEqual([4000, 4000, 4000, 4000, 4000, 4001]);
  expect(
    store.knownHosts
      .all()
      .map(({ port }) => port)
      .sort(),
  ).toEqual([4000, 4001]);
  expect(store.groups.all()).toMatchObject([{ isProduction: true }]);
});
