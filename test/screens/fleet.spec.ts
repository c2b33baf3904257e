import { writeFile } from "node:fs/promises";
import { updateGroup } from "~/hosts/groups";
import { test } from "./support";

/** Every sample host is the same server, so the first to get here plays the sick one. */
const HEALTH = `#!/bin/sh
if mkdir sick 2>/dev/null; then set -- failed 98 1; else set -- active 41 0; fi
printf 'nginx     %s\\npostgres  active\\n/var      %s%% used\\n' $1 $2
exit $3
`;

test("a command on many hosts", async ({ openSamples, practice, ui, scene }) => {
  await writeFile(`${practice.home}/health`, HEALTH, { mode: 0o700 });
  const inProduction = (label) => ({ label, groupName: "Production" });
  await openSamples({
    changes: {
      "api-staging": inProduction("web-02"),
      "ci-runner": inProduction("web-03"),
      nas: { ...inProduction("web-04"), credentialId: undefined },
    },
    prepare: ({ store }) => updateGroup(store, "Production", { isProduction: true }),
  });
  await ui.press("common.moreFor", { name: "Production" });
  await ui.choose("fleet.action");
  await ui.field("fleet.command").fill("./health");
  await scene("confirm", ui.control("fleet.confirm", { count: 6 }));
  await ui.choose("web-04");
  await ui.choose("fleet.confirm", { count: 5 });
  await scene("results", ui.control("fleet.again.failed", { number: 1 }));
  await ui.press("fleet.again.failed", { number: 1 });
  await scene("again", ui.heading("fleet.again.title"));
  await ui.dismiss();

  await ui.press("fleet.edit");
  await ui.field("fleet.command").fill("seq -f 'Copied file %g' 9000; sleep 99");
  await ui.choose("fleet.confirm", { count: 5 });
  await scene("running", ui.text("Copied file 9000"));
  await ui.press("common.back");
  await ui.choose("common.stop");

  await ui.press("common.moreFor", { name: "Production" });
  await ui.choose("fleet.action");
  await ui.field("fleet.command").fill("./health");
  await ui.choose("fleet.confirm", { count: 6 });
  await scene("waiting", ui.text("fleet.summary", { done: 5, total: 6 }));
});
