import { hermesGlobals, hermesProperties, hermesSyntax } from "./hermes.mjs";
import { devAndTest, frameworks, phoneFolders, phoneLibraries } from "./imports.mjs";
import { logicLayers, requireDownwardImports } from "./layers.mjs";

const app = ["index.tsx", "src/**/*.{ts,tsx}", "modules/*/index.ts"];
const logic = `src/{${logicLayers.join(",")}}/**`;
const tests = "**/*.test.*";

const banImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });
const banSyntax = (...selectors) => ({ "no-restricted-syntax": ["error", ...selectors] });

const moduleMocks = {
  selector: "CallExpression[callee.object.name='vi'][callee.property.name=/^(mock|doMock)$/]",
  message: "Hand a fake in from test/ instead of mocking a module.",
};

const asyncEffects = {
  selector:
    "CallExpression:matches([callee.name=/^use.*Effect$/], [callee.property.name=/^use.*Effect$/]) > [async=true]",
  message: "An async effect cannot clean up after itself.",
};

const webBranches = {
  selector: [
    "BinaryExpression:has(> MemberExpression[property.name=/^(EXPO_)?OS$/]) > Literal[value='web']",
    "SwitchStatement[discriminant.property.name=/^(EXPO_)?OS$/] > SwitchCase[test.value='web']",
    "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
  ].join(", "),
  message: "The app is written for phones. What differs in a browser is a stand-in in dev/.",
};

const contexts = {
  selector: [
    "CallExpression:matches([callee.name='useContext'], [callee.property.name='useContext'])",
    "CallExpression[callee.name='use'][arguments.0.name=/Context$/]",
  ].join(", "),
  message: "Read a context through its hook in src/hooks/.",
};

const bareFlashLists = {
  selector: "JSXOpeningElement[name.name='FlashList']",
  message: "FlashList can throw when its items become fewer. Use RecyclingList or LongList.",
};

const ownRules = { "return-types": { create: requireReturnTypes }, layers: { create: requireDownwardImports } };

const everywhere = [moduleMocks, asyncEffects];
const onPhones = [...everywhere, webBranches, bareFlashLists, ...hermesSyntax];

/** The architecture's rules. A later block replaces an earlier one's options for the same rule, so each repeats them. */
export const houseRules = [
  { plugins: { whelk: { rules: ownRules } }, rules: banSyntax(...everywhere) },
  { files: ["src/**"], ignores: [tests], rules: { "whelk/layers": "error" } },
  {
    files: [...app, "{dev,scripts,plugins}/**/*.{ts,tsx}"],
    ignores: [tests],
    rules: { "whelk/return-types": "error" },
  },
  { files: app, ignores: [tests], rules: { "no-console": "error", ...banImports(devAndTest) } },
  {
    files: ["src/**"],
    ignores: [tests, "src/native/**"],
    rules: banImports(devAndTest, phoneLibraries, phoneFolders),
  },
  {
    files: [logic, "src/core.ts"],
    // This one service is a component, and so names React's types.
    ignores: [tests, "src/services/page-view.ts"],
    rules: banImports(devAndTest, phoneFolders, frameworks),
  },
  {
    files: app,
    ignores: [tests, "src/webviews/**"],
    rules: {
      "no-restricted-globals": ["error", ...hermesGlobals],
      "no-restricted-properties": ["error", ...hermesProperties],
      ...banSyntax(...onPhones, contexts),
    },
  },
  { files: ["src/hooks/**"], ignores: [tests], rules: banSyntax(...onPhones) },
  {
    files: ["**/*.web.{ts,tsx,js,jsx}"],
    rules: banSyntax({ selector: "Program", message: "The bundler swaps no files. Hand a stand-in in from dev/." }),
  },
];

/** Unlike typescript-eslint's rule, this one leaves out components, which are known by their capital letter. */
function requireReturnTypes(context) {
  const report = (node) => context.report({ node, message: "An exported function states its return type." });
  return {
    "ExportNamedDeclaration > FunctionDeclaration:not([returnType]) > Identifier.id[name=/^[a-z]/]": report,
    "ExportNamedDeclaration > * > VariableDeclarator[init.type=/Function/]:not([init.returnType]) > Identifier.id[name=/^[a-z]/]:not([typeAnnotation])":
      report,
  };
}
