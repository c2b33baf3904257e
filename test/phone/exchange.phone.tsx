import { act, fireEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import sample from "../formats/export-1.json";
import { browserOnlyContent, install } from "./support/app";
import { findButton, findText } from "./support/queries";

test("an import is refused, previewed and reported with a phone's views", async () => {
  const { core, mount } = install();
  async function choose(contents, expected) {
    const bytes = new TextEncoder().encode(typeof contents === "string" ? contents : JSON.stringify(contents));
    const file = { name: "whelk.json", size: null, read: async () => bytes, release: async () => {} };
    jest.spyOn(core.services.files, "pick").mockResolvedValueOnce([file]);
    await press("Choose files or a zip", expected);
  }
  async function press(name, expected) {
    fireEvent.press(await findButton(name));
    await findText(expected);
    expect(browserOnlyContent()).toEqual([]);
  }

  await mount();
  act(() => router.navigate("/settings/exchange"));
  await choose({ ...sample, hosts: [{}] }, "Host 1, field “id”: This field is missing");
  await choose(sample, "Startup snippets");
  await press("Import", "Imported 3 hosts, 2 snippets, 3 tunnels");
  expect(core.store.hosts.all()).toMatchObject(sample.hosts);

  await choose("Include more\nHost Bastion\n User ada\n Compression yes", "Hosts left out");
  await press("Continue without it", "Saved hosts to update");
  await press("Import", "Updated 1 host");
});
