import { activity } from "~/native/activity";
import { createBackgroundWork } from "~/native/background";
import { biometrics } from "~/native/biometrics";
import { cipher } from "~/native/cipher";
import { createCrashReporter } from "~/native/crash/reporter";
import { display } from "~/native/display";
import { createDeviceFiles } from "~/native/files/device-files";
import { keyValue } from "~/native/key-value";
import { createNetworkMonitor } from "~/native/network";
import { notifications } from "~/native/notifications";
import { PageView } from "~/native/page-view";
import { secrets } from "~/native/secrets";
import { transport } from "~/native/transport";
import { uptime } from "~/native/uptime";
import { start } from "~/start";

start({
  crashReporter: createCrashReporter(),
  transport,
  keyValue,
  secrets,
  cipher,
  biometrics,
  files: createDeviceFiles(),
  network: createNetworkMonitor(),
  activity,
  uptime,
  background: createBackgroundWork(),
  notifications,
  display,
  PageView,
});
