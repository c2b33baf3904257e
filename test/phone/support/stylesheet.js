const { execFileSync } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");

const OPTIONS = { inlineRem: 16, grouping: ["^group(/.*)?"], ignorePropertyWarningRegex: ["^--tw-"] };

/** A Jest transformer that compiles the stylesheet as nativewind does under Metro, so that classes become real styles. */
module.exports = {
  // The result depends on every source file.
  getCacheKey: () => randomUUID(),
  process(_source, file, { transformerConfig }) {
    const env = { ...process.env, NATIVEWIND_OS: transformerConfig.platform };
    const css = execFileSync("npx", ["tailwindcss", "--input", file], { env, stdio: "pipe" });
    const styles = JSON.stringify(cssToReactNativeRuntime(css, OPTIONS));
    // Under Jest, nativewind does not teach React Native's components `className` by itself.
    const components = 'require("react-native-css-interop/dist/runtime/components");';
    return { code: `${components} require("nativewind").StyleSheet.registerCompiled(${styles});` };
  },
};
