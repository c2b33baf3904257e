import { buildBinaries } from "../../harness";
import { findChromium } from "../../../scripts/lib/chromium";
import { ScriptError } from "../../../scripts/lib/main";
import { exportApp } from "./export-app";

export default async function globalSetup() {
  try {
    findChromium();
    await Promise.all([buildBinaries(), exportApp()]);
  } catch (error) {
    // With no stack, Playwright prints the message alone.
    if (error instanceof ScriptError) error.stack = "";
    throw error;
  }
}
