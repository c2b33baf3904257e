import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { AppError } from "~/errors/app-error";
import { install } from "./support/app";
import { findText } from "./support/queries";
import { addSession } from "./support/records";

test("only iOS names the Local Network setting when a server does not answer", async () => {
  const { core, mount } = install();
  jest.spyOn(core.services.transport, "connect").mockRejectedValue(new AppError("unreachable"));
  await addSession(core, {}, "failed");
  await mount();
  act(() => router.navigate("/session"));

  await findText(Platform.OS === "ios" ? /Local Network/ : /firewall/);
  expect(screen.queryByText(Platform.OS === "ios" ? /firewall/ : /Local Network/)).toBeNull();
});
