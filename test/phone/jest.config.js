const { availableParallelism } = require("node:os");
const path = require("node:path");

const SOURCE = "\\.[jt]sx?$";
const support = (file) => path.join(__dirname, "support", file);

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform[SOURCE];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, "../.."),
    roots: ["<rootDir>/test/phone"],
    testMatch: ["**/*.phone.tsx"],
    testPathIgnorePatterns: platform === "ios" ? ["back-button"] : [],
    resolver: support("resolver.js"),
    setupFilesAfterEnv: [support("native-mocks.ts")],
    transform: {
      [SOURCE]: [babelJest, { ...babelOptions, plugins: [support("require-context.js")] }],
      "\\.css$": [support("stylesheet.js"), { platform }],
    },
    // Metro compiles every package too, and several ship only as ES modules.
    transformIgnorePatterns: ["/node_modules/(@babel|@jest|react|react-test-renderer|zod)/"],
  };
}

module.exports = {
  projects: ["ios", "android"].map(project),
  maxWorkers: Math.max(availableParallelism() - 1, 2),
  testTimeout: 180_000,
};
