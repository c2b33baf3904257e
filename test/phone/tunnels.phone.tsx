import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { addTunnel } from "./samples/tunnels";
import { install } from "./support/app";
import { findText } from "./support/queries";
import { addHost } from "./support/records";

test("only iOS says that tunnels pause off screen", async () => {
  const { core, mount } = install();
  addTunnel(core, addHost(core));
  await mount();
  act(() => router.navigate("/tunnels"));

  await findText("8080 → localhost:80");
  const notices = screen.queryAllByText("Tunnels pause when Whelk leaves the screen");
  expect(notices).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});
