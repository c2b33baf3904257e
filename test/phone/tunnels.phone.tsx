import { act, cleanup, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { addTunnel } from "./samples/tunnels";
import { install } from "./support/app";
import { addHost } from "./support/records";

test("only iOS says that tunnels pause off screen", async () => {
  const { core, mount } = install();
  addTunnel(core, addHost(core));
  await mount();
  act(() => router.navigate("/tunnels"));

  await screen.findByText("8080 → localhost:80", {}, { timeout: 30_000 });
  const notices = screen.queryAllByText("Tunnels pause when Whelk leaves the screen");
  cleanup();
  expect(notices).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});
