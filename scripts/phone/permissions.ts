import { existsSync } from "node:fs";
import path from "node:path";
import { readText } from "../lib/files";
import { ScriptError } from "../lib/main";
import { requireText } from "./files";

const ANDROID = [
  "ACCESS_NETWORK_STATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WAKE_LOCK",
].map((name) => `android.permission.${name}`);

const IOS = [
  "NSFaceIDUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const MANIFEST = "src/main/AndroidManifest.xml";

/** Merges the app's permissions with its libraries', as Gradle would. Those that only Maven serves are not seen. */
export function checkAndroidPermissions(project: string, libraries: string[]): void {
  const app = path.join(project, "android/app");
  const tags = [app, ...libraries]
    .filter((folder) => existsSync(path.join(folder, MANIFEST)))
    .flatMap((folder) => readText(folder, MANIFEST).match(/<uses-permission[^>]*>/g) ?? []);
  const nameOf = (tag: string) => /android:name="(.*?)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = tags.map(nameOf).filter((name) => !removed.includes(name));

  requireExactly("Android", asked, ANDROID);
  requireText(path.join(app, MANIFEST), 'android:allowBackup="false"', "android:dataExtractionRules=");
}

export function checkIosPermissions(project: string): void {
  const app = path.join(project, "ios/Whelk");
  const asked = readText(app, "Info.plist").match(/\w+UsageDescription|UIBackgroundModes|UIFileSharingEnabled/g);
  requireExactly("iOS", asked ?? [], IOS);
  for (const language of ["en", "de", "es", "zh-Hans"]) {
    requireText(path.join(app, `Supporting/${language}.lproj/InfoPlist.strings`), ...IOS);
  }
}

function requireExactly(platform: string, asked: string[], used: string[]): void {
  const extra = asked.find((name) => !used.includes(name));
  if (extra) throw new ScriptError(`The ${platform} app asks for ${extra}, which Whelk does not use.`);
  const missing = used.find((name) => !asked.includes(name));
  if (missing) throw new ScriptError(`The ${platform} app does not ask for ${missing}.`);
}
