import { updateGroup } from "~/hosts/groups";
import { healthyServer } from "../fakes/healthy-server";
import { CONTAINERS, sickServer } from "../fakes/sick-server";
import { test } from "./support";

test("the overview of a group", async ({ openSamples, stage, ui, scene }) => {
  const inProduction = (label) => ({ label, groupName: "Production" });
  await openSamples({
    changes: {
      "api-staging": inProduction("web-02"),
      "ci-runner": inProduction("web-03"),
      nas: { ...inProduction("web-04"), credentialId: undefined },
    },
    prepare: ({ store }) => updateGroup(store, "Production", { isProduction: true }),
  });
  // Every sample host is the same server, so each plays the part that is next when it connects.
  const parts = [
    ...[0.41, 0.84, 0.37].map((diskShare) => healthyServer({ diskShare })),
    healthyServer({ containers: CONTAINERS }),
    sickServer(),
  ];
  stage.playCommands((command) => parts.shift()(command));
  const openOverview = async () => {
    await ui.press("common.moreFor", { name: "Production" });
    await ui.choose("overview.title");
  };
  await openOverview();
  await ui.text("overview.problems.container", { name: "shop-api", fault: ui.t("status.faults.restarting") }).waitFor();
  await scene("list", ui.text("overview.problems.noAnswer", { name: "/mnt/backup" }));
  await ui.press("common.filter");
  await scene("filter", ui.heading("common.filter"));
  await ui.choose("overview.filters.unreachable");
  await scene("no-matches", ui.heading("overview.empty.title"));

  await ui.press("common.back");
  stage.fail("connect", "unreachable");
  await openOverview();
  await scene("unreachable", ui.text("overview.tapToRetry").first());
});
