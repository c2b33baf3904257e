import path from "node:path";

/** The folders of `src/` that hold no React, from the bottom up. */
export const logicLayers = [
  "constants",
  "errors",
  "utils",
  "ssh",
  "services",
  "terminal",
  "store",
  "addresses",
  "keychain",
  "hosts",
  "connections",
  "mosh",
  "tmux",
  "session",
  "lock",
  "crash",
  "snippets",
  "files",
  "transfers",
  "viewer",
  "fleet",
  "tunnels",
  "status",
  "overview",
  "background",
  "restoration",
  "sandbox",
  "exchange",
  "core",
];

/** Every folder of `src/`, from the bottom up. Each imports only from those before it. */
const layers = [
  "generated",
  ...logicLayers,
  "native",
  "webviews",
  "locales",
  "hooks",
  "components",
  "areas/about",
  "areas/lock",
  "areas/sudo",
  "areas/terminal",
  "areas/snippets",
  "areas/transfers",
  "areas/viewer",
  "areas/editor",
  "areas/files",
  "areas/tunnels",
  "areas/status",
  "areas/keychain",
  "areas/sign-in",
  "areas/plugins",
  "areas/exchange",
  "areas/fleet",
  "areas/overview",
  "areas/hosts",
  "areas/session",
  "areas/settings",
  "app",
  "start",
];

const SRC = path.join(import.meta.dirname, "../../src");

function layerOf(file) {
  const [first, second] = path.relative(SRC, file).split(path.sep);
  return first === "areas" ? `${first}/${second}` : first.replace(/\.tsx?$/, "");
}

/** Reports each import that leads to a higher folder, or to one that has no place in the list. */
export function requireDownwardImports(context) {
  const from = layerOf(context.filename);
  return {
    "[source.value=/^(~|\\.)[^?]*(?<!\\.css)$/]"({ source }) {
      const to = layerOf(
        path.resolve(
          path.dirname(context.filename),
          source.value.replace(/^~/, () => SRC),
        ),
      );
      const unlisted = [from, to].find((layer) => !layers.includes(layer));
      if (to === "..") return;
      if (unlisted) context.report({ node: source, message: `Give ${unlisted} its place in scripts/lint/layers.mjs.` });
      else if (layers.indexOf(to) > layers.indexOf(from)) {
        context.report({ node: source, message: `Imports run one way, and ${to} is above ${from}.` });
      }
    },
  };
}
