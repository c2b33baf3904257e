import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, rmSync } from "node:fs";
import { homedir } from "node:os";
import path from "node:path";
import { main, ScriptError } from "./lib/main";
import { ENGINE_DIR } from "./lib/paths";
import { findProgram } from "./lib/programs";
import { run } from "./lib/run";
import { runMobileTool } from "./phone/gomobile";

/** Compiles the engine into the library that modules/ssh-engine links. */
main(() => {
  const platform = process.argv[2];
  if (platform === "android") return bindAndroid();
  if (platform === "ios") return bindIos();
  throw new ScriptError("Usage: bind-engine.ts android|ios");
});

async function bindAndroid(): Promise<void> {
  const usual = path.join(homedir(), process.platform === "darwin" ? "Library/Android/sdk" : "Android/Sdk");
  const sdk = process.env.ANDROID_HOME || usual;
  requireFolder("The Android SDK", sdk, "ANDROID_HOME");
  requireFolder("The Android NDK", process.env.ANDROID_NDK_HOME || path.join(sdk, "ndk"), "ANDROID_NDK_HOME");
  const jar = findProgram("A JDK", "jar");

  const bound = emptyOutputFolder("android");
  const archive = path.join(bound, "engine.aar");
  // Devices with 16 KB memory pages refuse a library that is aligned to less.
  const linker = "-ldflags=-w -extldflags=-Wl,-z,max-page-size=16384";
  await runMobileTool("gomobile", [
    "bind",
    "-target=android",
    "-androidapi=24",
    "-trimpath",
    linker,
    "-o",
    archive,
    ".",
  ]);
  await run(jar, ["xf", archive], { cwd: bound });
  rmSync(archive);
}

async function bindIos(): Promise<void> {
  if (spawnSync("xcrun", ["--sdk", "iphoneos", "--show-sdk-path"]).status !== 0) {
    throw new ScriptError("Xcode with the iOS SDK is needed and was not found.");
  }
  const framework = path.join(emptyOutputFolder("ios"), "Engine.xcframework");
  await runMobileTool("gomobile", ["bind", "-target=ios", "-iosversion=16.4", "-trimpath", "-o", framework, "."]);
}

function requireFolder(prerequisite: string, folder: string, variable: string): void {
  if (existsSync(folder)) return;
  throw new ScriptError(`${prerequisite} is needed and was not found (tried ${folder}; set ${variable}).`);
}

function emptyOutputFolder(platform: string): string {
  const folder = path.join(ENGINE_DIR, "..", platform, "bound");
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  return folder;
}
