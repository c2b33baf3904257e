const path = require("node:path");

// The values are in src/constants/theme.ts, and reach these classes as CSS variables.
const tokens = ["ground", "ink", "muted", "line", "wash", "accent", "danger", "ok", "waiting"];

module.exports = {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: Object.fromEntries(tokens.map((token) => [token, `var(--${token})`])),
    fontFamily: { regular: ["RobotoMono-Regular"], strong: ["RobotoMono-Medium"] },
    extend: { maxWidth: { readable: "720px" } },
  },
};
