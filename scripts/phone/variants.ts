import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

export interface Variant {
  firebase: boolean;
  /** For messages. */
  name: string;
  /** A folder of its own. */
  folder: string;
  /** Makes Expo's commands configure this variant, whatever Firebase files the checkout has, and stay offline. */
  env: Record<string, string>;
}

/** The app as it is built without Firebase, and with files that belong to no Firebase project. */
export function createVariants(scratch: string): Variant[] {
  return [false, true].map((firebase) => {
    const folder = path.join(scratch, firebase ? "firebase" : "plain");
    mkdirSync(folder);
    if (firebase) {
      writeFileSync(path.join(folder, "google-services.json"), "{}");
      writeFileSync(path.join(folder, "GoogleService-Info.plist"), '<plist version="1.0"><dict/></plist>');
    }
    return {
      firebase,
      name: firebase ? "with Firebase" : "without Firebase",
      folder,
      env: { WHELK_FIREBASE_DIR: folder, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_GIT_STATUS: "1" },
    };
  });
}
