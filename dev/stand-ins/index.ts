import { activity } from "~/native/activity";
import { cipher } from "~/native/cipher";
import type { Services } from "~/services";
import { createNativeTransport } from "~/ssh/native/transport";
import { connectEngine, type EngineAddress } from "../processes/engine-client";
import { background } from "./background";
import { biometrics } from "./biometrics";
import { crashReporter } from "./crash-reporter";
import { createDeviceFiles } from "./device-files";
import { display } from "./display";
import { openStorageArea } from "./key-value";
import { network } from "./network";
import { notifications } from "./notifications";
import { PageView } from "./page-view";
import { secrets } from "./secrets";

/** The phone's services as a browser can give them. The cipher, the activity monitor and the engine are the real ones. */
export function createStandIns(engine: EngineAddress): Services {
  return {
    transport: createNativeTransport(connectEngine(engine).call),
    keyValue: openStorageArea("data"),
    secrets,
    cipher,
    biometrics,
    files: createDeviceFiles(engine),
    network,
    activity,
    uptime: () => performance.now(),
    background,
    notifications,
    display,
    PageView,
    crashReporter,
  };
}
