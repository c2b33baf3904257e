import { showPluginResult } from "~/areas/plugins/plugin-result-sheet";
import { showPluginReview } from "~/areas/plugins/plugin-review-sheet";

const manifest = { id: "test.probe", name: "Probe", version: "1.0.0", description: "Tests", permissions: ["storage"] };
const file = { manifest, source: "", sourceHash: "0".repeat(64) };

function addPlugin({ plugins, store }, errors = 0) {
  const { id } = manifest;
  plugins.installed.install(file);
  plugins.installed.storageOf(id).set("key", "1");
  for (let line = 1; line <= errors; line++) {
    plugins.installed.logs.add(id, { kind: "refusal", code: "noPermission", method: "insertText" });
    plugins.installed.countError(id, { code: "threw", detail: "Error: no", line });
  }
  return store.plugins.get(id);
}

export const routes = {
  "/settings/plugins": [() => {}, (core) => void addPlugin(core, 3)],
  "/settings/plugins/[id]": [0, 3].map((errors) => (core) => ({ id: addPlugin(core, errors).id })),
};

export const sheets = {
  "plugin-review": [
    () => [showPluginReview, { file: { ...file, manifest: { ...manifest, permissions: [] } } }],
    (core) => [showPluginReview, { file, installed: { ...addPlugin(core), permissions: [] } }],
  ],
  "plugin-result": () => [showPluginResult, { name: "Probe", command: "Go", text: "one\ntwo" }],
};
