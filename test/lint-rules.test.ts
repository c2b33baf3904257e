import { ESLint } from "eslint";
import typescript from "typescript-eslint";
import { expect, test } from "vitest";

// These files are not on disk, so no TypeScript project holds them.
const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });

async function rulesBrokenBy(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map((message) => message.ruleId ?? message.message);
}

const imports = "no-restricted-imports";
const layers = "whelk/layers";
const syntax = "no-restricted-syntax";
const properties = "no-restricted-properties";

test.each([
  ["src/app/a.tsx", 'import "../../dev/sample";', imports],
  ["src/native/a.ts", 'import "~/../test/fakes/transport";', imports],
  ["index.tsx", 'import "./dev";', imports],
  ["src/session/a.ts", 'import "react";', imports],
  ["src/store/a.ts", 'import "react-native-mmkv";', imports],
  ["src/utils/a.ts", 'import "expo-crypto";', imports],
  ["src/tunnels/a.ts", 'import "zustand";', imports],
  ["src/hosts/a.ts", 'import "~/hooks/use-core";', layers],
  ["src/store/a.ts", 'import "../snippets/variables";', layers],
  ["src/hooks/a.ts", 'import "~/components/sheets/confirm";', layers],
  ["src/areas/files/a.ts", 'export * from "~/areas/session/panes";', layers],
  ["src/unlisted/a.ts", 'import "~/store";', layers],
  ["src/components/a.tsx", 'import "react-native-webview";', imports],
  ["src/hooks/a.ts", 'import "~/native/cipher";', imports],
  ["src/hooks/a.ts", 'import "../../modules/ssh-engine";', imports],
  ["src/components/a.web.tsx", "export const a = 1;", syntax],
  ["src/components/a.tsx", 'run(Platform.OS === "web");', syntax],
  ["src/hooks/a.ts", "Platform.select({ web: 1 });", syntax],
  ["src/components/a.tsx", "export function A() { useFocusEffect(async () => {}); }", syntax],
  ["src/components/a.tsx", "export function A() { return useContext(Theme); }", syntax],
  ["src/components/a.tsx", "export function A() { return use(ThemeContext); }", syntax],
  ["src/store/a.test.ts", 'vi.mock("./a");', syntax],
  ["src/ssh/a.ts", "run(options.signal.reason);", syntax],
  ["src/ssh/a.ts", "signal.throwIfAborted();", properties],
  ["src/hosts/a.ts", "hosts.toSorted();", properties],
  ["src/hosts/a.ts", "Object.groupBy(hosts, group);", properties],
  ["src/session/a.ts", "Promise.withResolvers();", properties],
  ["src/session/a.ts", "console.log(1);", "no-console"],
  ["src/hooks/a.tsx", "export function useA() { return 1; }", "whelk/return-types"],
  ["scripts/a.ts", "export const a = () => 1;", "whelk/return-types"],
])("%s may not hold %s", async (file, code, rule) => {
  expect(await rulesBrokenBy(file, code)).toEqual([rule]);
});

test.each([
  ["src/native/a.ts", 'import "react-native-mmkv";'],
  ["index.tsx", 'import "~/native/cipher";'],
  ["src/tunnels/a.ts", 'import "zustand/vanilla";'],
  ["src/session/a.ts", 'import "~/ssh/native/transport";'],
  ["src/session/a.test.ts", 'import "../../test/fakes/transport";'],
  ["src/hooks/a.ts", "export function useA(): Theme { return useContext(ThemeContext); }"],
  ["src/components/a.tsx", 'export function A() { return Platform.OS === "ios"; }'],
  ["src/webviews/a.ts", "signal.throwIfAborted();"],
  ["test/fakes/a.ts", "export const a = () => [].toSorted();"],
])("%s may hold %s", async (file, code) => {
  expect(await rulesBrokenBy(file, code)).toEqual([]);
});

test("a promise may not float", async () => {
  const [{ messages }] = await new ESLint().lintText("Promise.resolve();", { filePath: "scripts/lib/paths.ts" });
  expect(messages.map((message) => message.ruleId)).toEqual(["@typescript-eslint/no-floating-promises"]);
});
