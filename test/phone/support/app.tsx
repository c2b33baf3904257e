import { QueryClient } from "@tanstack/react-query";
import { act, cleanup, render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { useOpenSheets } from "~/components/sheets/registry";
import { start } from "~/start";
import { MemoryKeyValue } from "../../fakes/services";
import { FakeTransport } from "../../fakes/transport";

const createCore = jest.spyOn(require("~/core"), "createCore");
const register = jest.spyOn(AppRegistry, "registerComponent");
const mountQueries = jest.spyOn(QueryClient.prototype, "mount");

// An app is never shut down, so this ends what would reach into the next test, or keep Jest running with its timers.
afterEach(() => {
  cleanup();
  for (const sheet of useOpenSheets.getState().sheets) sheet.remove();
  for (const { value: core } of createCore.mock.results) {
    core.sessions.closeAll();
  }
  for (const client of mountQueries.mock.contexts) client.clear();
});

/** Runs index.tsx, as a phone does at launch, and returns the services that it handed in. */
export function phoneServices() {
  require("../../../index");
  return createCore.mock.calls[0][0];
}

/** Starts a fresh install on the phone's services, with scripted servers in place of the engine. */
export function install(overrides = {}) {
  start({ ...phoneServices(), keyValue: new MemoryKeyValue(), transport: new FakeTransport(), ...overrides });
  const Root = register.mock.lastCall[1]();

  return {
    core: createCore.mock.results.at(-1).value,
    async mount() {
      render(<Root />);
      await settle();
    },
  };
}

/** Lets promises, effects and the renders that they cause finish. */
export function settle() {
  return act(() => new Promise((resolve) => setImmediate(resolve)));
}

/** What is on screen that a browser draws and React Native throws on. */
export function browserOnlyContent(node = screen.toJSON(), parent = "the root") {
  if (node === null) return [];
  if (Array.isArray(node)) return node.flatMap((child) => browserOnlyContent(child, parent));
  if (typeof node === "string") return /^Text(Input)?$/.test(parent) ? [] : [`bare text "${node}" in ${parent}`];
  if (/^[a-z]/.test(node.type)) return [`the HTML element <${node.type}>`];
  return browserOnlyContent(node.children, node.type);
}
