import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { install, settle } from "./support/app";
import { addHost } from "./support/records";

test("Hosts is not drawn again while another screen covers it, and is up to date when it comes back", async () => {
  const useOnline = jest.spyOn(require("~/hooks/use-online"), "useOnline");
  const { core, mount } = install();
  const host = addHost(core);
  const { algo, fingerprint } = core.services.transport.addServer("web.example:22").script.hostKey;
  core.store.knownHosts.put({ ...host, algo, fingerprintSha256: fingerprint, addedAt: host.createdAt });
  await mount();
  await screen.findByLabelText(/^Connect to web-1/);
  act(() => router.navigate("/settings/theme"));
  await settle();
  // Each row and the network banner call this hook whenever they are drawn.
  expect(useOnline).toHaveBeenCalled();
  useOnline.mockClear();

  await act(async () => {
    await core.connections.of(host).lease({ purpose: "job" }).whenOpen(new AbortController().signal);
    core.store.hosts.update(host.id, { label: "web-2" });
  });
  expect(useOnline).not.toHaveBeenCalled();

  act(() => router.back());
  await screen.findByLabelText(/^Connect to web-2, .*Connected$/);
});
