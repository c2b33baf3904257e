import { showSnippetDrawer } from "~/areas/snippets/snippet-drawer-sheet";
import { showSnippetValues } from "~/areas/snippets/snippet-values-sheet";
import { saveSnippet } from "~/snippets/changes";
import { addSession } from "../support/records";

function addSnippet({ store, services }) {
  const id = services.cipher.randomId();
  const variables = [{ name: "unit", defaultValue: "nginx" }];
  saveSnippet(store, id, { name: "Log", body: "journalctl -u {{unit}}", tags: ["logs"], runOnTap: true, variables });
  return store.snippets.get(id);
}

export const routes = {
  "/snippets": [() => {}, (core) => void addSnippet(core)],
  "/snippets/[id]": (core) => ({ id: addSnippet(core).id }),
};

export const sheets = {
  "snippet-drawer": async (core) => {
    addSnippet(core);
    return [showSnippetDrawer, { session: await addSession(core) }];
  },
  "snippet-values": (core) => [showSnippetValues, { snippet: addSnippet(core), delivery: "run", target: "web-1" }],
};
