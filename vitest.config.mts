import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

/** CI tries once more a test that drives a browser or somebody else's server. Fault tests opt out. */
const retry = process.env.CI ? 1 : 0;

export default defineConfig({
  resolve: { alias: { "~": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    globalSetup: "test/harness/global-setup.ts",
    // By default, a machine with two cores would get a single worker.
    maxWorkers: Math.max(availableParallelism() - 1, 2),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
    projects: [
      {
        extends: true,
        test: { name: "unit", include: ["{src,dev,test}/**/*.test.ts"], exclude: ["test/{interop,pages,phone}/**"] },
      },
      { extends: true, test: { name: "jni", include: ["test/phone/jni/*.test.ts"] } },
      { extends: true, test: { name: "interop", retry, include: ["test/{interop,pages/interop}/**/*.test.ts"] } },
      { extends: true, test: { name: "chromium", retry, include: ["test/pages/*.test.ts"] } },
      {
        extends: true,
        test: { name: "webkit", retry, include: ["test/pages/**/*.test.ts"], provide: { browser: "webkit" } },
      },
    ],
  },
});
