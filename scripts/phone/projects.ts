import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";
import { readText } from "../lib/files";
import { ScriptError } from "../lib/main";
import { ROOT } from "../lib/paths";
import { capture } from "../lib/run";
import { localModuleFiles, requireText } from "./files";
import { checkAndroidPermissions, checkIosPermissions } from "./permissions";
import { createVariants, type Variant } from "./variants";

const PREBUILD_INPUTS = ["app.config.ts", "assets", "modules", "package.json", "plugins", "react-native.config.js"];

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

/** Generates the Android and iOS projects in a copy of the checkout, and reads what they link and ask for. */
export async function checkProjects(scratch: string): Promise<void> {
  await checkSingleCopies();
  for (const variant of createVariants(scratch)) {
    const { folder, env } = variant;
    for (const input of PREBUILD_INPUTS) cpSync(path.join(ROOT, input), path.join(folder, input), { recursive: true });
    symlinkSync(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"));
    await capture("npx", ["expo", "prebuild", "--no-install"], { cwd: folder, env });

    await checkLinking(variant, "ios");
    checkAndroidPermissions(folder, await checkLinking(variant, "android"));
    checkIosPermissions(folder);
    checkSceneLifecycle(folder);
    requireText(path.join(folder, "android/app/src/main/AndroidManifest.xml"), "|navigation");
    if (variant.firebase) {
      requireText(path.join(folder, "android/app/build.gradle"), "google-services", "firebase.crashlytics");
      requireText(path.join(folder, "ios/Whelk/AppDelegate.swift"), "FirebaseApp.configure()");
    }
  }
}

/** A build links one copy of a native library, so JavaScript from a second copy would call the wrong native code. */
async function checkSingleCopies(): Promise<void> {
  const report = await capture("npx", ["expo-modules-autolinking", "verify", "--json"]);
  const [twice] = (JSON.parse(report) as { duplicates: { name: string }[] }).duplicates;
  if (twice) throw new ScriptError(`The native library ${twice.name} is installed more than once.`);
}

/** The scene's delegate makes the window and starts React Native, so the app's delegate must do neither. */
function checkSceneLifecycle(project: string): void {
  const delegate = path.join(project, "ios/Whelk/AppDelegate.swift");
  requireText(path.join(project, "ios/Whelk/Info.plist"), "UIApplicationSceneManifest", "EXExpoAppSceneDelegate");
  requireText(delegate, "ExpoReactNativeFactoryProvider");
  if (/UIWindow\(|startReactNative/.test(readText(delegate))) {
    throw new ScriptError("The generated AppDelegate.swift still starts the app without a scene.");
  }
}

/** Returns the folders of the Android libraries that are linked. */
async function checkLinking({ firebase, name, folder, env }: Variant, platform: "android" | "ios"): Promise<string[]> {
  const ask = (command: string, target: string) =>
    capture("npx", ["expo-modules-autolinking", command, "--json", "--platform", target], { cwd: folder, env });

  const family = platform === "ios" ? "apple" : platform;
  const resolved = await ask("resolve", family);
  for (const file of localModuleFiles(/^[\w-]+\/expo-module\.config\.json$/)) {
    const config = JSON.parse(readText(file)) as Record<typeof family, { modules: string[] }>;
    const missing = config[family].modules.find((module) => !resolved.includes(`"${module}"`));
    if (missing) throw new ScriptError(`The ${platform} project does not link ${missing}.`);
  }

  const { dependencies } = JSON.parse(await ask("react-native-config", platform)) as ReactNativeModules;
  for (const library of ["@react-native-firebase/app", "@react-native-firebase/crashlytics"]) {
    if (library in dependencies === firebase) continue;
    throw new ScriptError(`The ${platform} project ${name} ${firebase ? "does not link" : "links"} ${library}.`);
  }

  return [
    ...(JSON.parse(resolved) as ExpoModules).modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}
