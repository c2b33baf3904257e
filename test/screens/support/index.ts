import path from "node:path";
import type { Locator } from "@playwright/test";
import { test as base, expect } from "../../browser/support";
import { audit } from "./audit";
import { photograph } from "./camera";
import { type SampleOptions, sampleSeed } from "./samples";
import { setStage } from "./stage";
import { type Ui, uiOf } from "./ui";

export { expect };

interface Fixtures {
  /** Whether scenes are photographed or audited. The project sets it. */
  photographing: boolean;
  ui: Ui;
  stage: Awaited<ReturnType<typeof setStage>>;
  /** Starts the app with the sample records. */
  openSamples: (options?: SampleOptions) => Promise<void>;
  /** Enters what is on screen in the catalogue, once `landmark` shows. */
  scene: (name: string, landmark: Locator) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  photographing: [false, { option: true }],
  practiceOptions: {
    username: "deploy",
    env: { PS1: String.raw`\[\e[32m\]deploy@web-01\[\e[0m\]:\[\e[34m\]\w\[\e[0m\]$ ` },
  },
  ui: ({ page, locale }, provide) => provide(uiOf(page, locale)),
  stage: [async ({ page, practice }, provide) => provide(await setStage(page, practice)), { auto: true }],
  openSamples: ({ app, practice }, provide) => provide((options = {}) => app.open(sampleSeed(practice, options))),
  scene: ({ page, locale, photographing }, provide, { file }) =>
    provide(async (name, landmark) => {
      const scene = `${path.basename(file, ".spec.ts")}-${name}`;
      await expect(landmark, scene).toBeVisible();
      await (photographing ? photograph(page, locale, scene) : audit(page, scene));
    }),
});
