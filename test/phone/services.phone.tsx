import { addEventListener, configure } from "@react-native-community/netinfo";
import { render, screen } from "@testing-library/react-native";
import { getItemAsync, setItemAsync } from "expo-secure-store";
import { createRef } from "react";
import { Platform, Text, View } from "react-native";
import { browserOnlyContent, install, phoneServices, settle } from "./support/app";
import { localModules } from "./support/local-modules";
import { findButton } from "./support/queries";
import { addSession } from "./support/records";

const { background, cipher, crashReporter, keyValue, network, notifications, PageView, secrets, transport } =
  phoneServices();

test("the transport calls the native engine", async () => {
  localModules.SshEngine.call.mockResolvedValue('{"error":"hostNotFound"}');
  await expect(transport.connect({ host: "web.example", port: 22 })).rejects.toMatchObject({ code: "hostNotFound" });
  expect(localModules.SshEngine.call).toHaveBeenCalledWith(expect.stringContaining("web.example"));
});

test("notifications go to the native module, and a tap comes back", () => {
  const { show, addListener } = localModules.LocalNotifications;
  const onOpen = jest.fn();
  notifications.onOpen(onOpen);
  notifications.askPermission();
  notifications.show("tab", { channel: "Alerts", title: "web", text: "done" });
  addListener.mock.lastCall[1]({ id: "tab" });
  expect(show).toHaveBeenCalledWith("tab", "Alerts", "web", "done");
  expect(onOpen).toHaveBeenCalledWith("tab");
});

test("a tap that comes before the screens are mounted still opens its tab", async () => {
  const { core, mount } = install();
  const session = await addSession(core);
  localModules.LocalNotifications.addListener.mock.lastCall[1]({ id: session.id });
  await mount();
  await findButton("Paste");
  expect(core.workspace.active.session).toBe(session);
});

test("a build without Firebase has no crash reporter", () => {
  expect(crashReporter).toBeNull();
});

test("values are stored and removed", () => {
  keyValue.set("key", "value");
  expect(keyValue.get("key")).toBe("value");
  keyValue.remove("key");
  expect(keyValue.get("key")).toBeUndefined();
});

test("clearing leaves no key, not even the one that overwrites the old text", () => {
  keyValue.set("key", "value");
  keyValue.clear();
  expect(keyValue.keys()).toEqual([]);
});

test("sealed bytes open only with their key", async () => {
  const key = cipher.randomBytes(32);
  const sealed = await cipher.seal(key, Uint8Array.of(1, 2, 3));
  expect(sealed).toHaveLength(12 + 3 + 16);
  expect([...(await cipher.open(key, sealed))]).toEqual([1, 2, 3]);
  await expect(cipher.open(cipher.randomBytes(32), sealed)).rejects.toBeDefined();
});

test("opened bytes leave out the spare room that older Android versions return", async () => {
  const key = cipher.randomBytes(32);
  const sealed = await cipher.seal(key, Uint8Array.of(1, 2, 3));
  const aes = require("expo-crypto/build/aes/ExpoCryptoAES").default;
  jest.spyOn(aes, "decryptAsync").mockResolvedValueOnce(Uint8Array.of(1, 2, 3, ...new Uint8Array(16)));
  expect([...(await cipher.open(key, sealed))]).toEqual([1, 2, 3]);
});

test("a secret stays on this device, and a gated one needs biometrics", async () => {
  await secrets.set("vault", "key", { prompt: "Unlock" });
  expect(setItemAsync).toHaveBeenLastCalledWith("vault", "key", {
    keychainAccessible: "whenUnlockedThisDeviceOnly",
    requireAuthentication: true,
    authenticationPrompt: "Unlock",
  });
});

test("a second biometric prompt waits for the first", async () => {
  let answer;
  getItemAsync.mockClear().mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const reads = ["first", "second"].map((key) => secrets.get(key, { prompt: "Unlock" }));
  await settle();
  expect(getItemAsync).toHaveBeenCalledTimes(1);

  answer("secret");
  expect(await Promise.all(reads)).toEqual(["secret", null]);
});

test("a network without internet is online, and nothing is polled", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emit] = addEventListener.mock.lastCall;
  emit({ type: "wifi", isInternetReachable: false });
  emit({ type: "none" });

  expect(listener.mock.calls).toEqual([[{ online: true }], [{ online: false }]]);
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(addEventListener.mock.invocationCallOrder[0]);
});

test("background work starts and stops the native side", () => {
  background.hold({ channel: "Sessions", title: "Whelk", text: "1 session" });
  background.release();
  expect(localModules.BackgroundWork.start).toHaveBeenCalledWith("Sessions", "Whelk", "1 session");
  expect(localModules.BackgroundWork.stop).toHaveBeenCalled();
  expect(background.suspends).toBe(Platform.OS === "ios");
});

test("the wake lock is taken only on request, and goes with the background work", () => {
  const keepAwake = localModules.BackgroundWork.keepAwake.mockClear();
  background.hold({ channel: "Sessions", title: "Whelk", text: "1 session" });
  expect(keepAwake).not.toHaveBeenCalled();
  background.keepAwake(true);
  background.release();
  expect(keepAwake.mock.calls).toEqual([[true], [false]]);
});

test("a page has no origin and cannot navigate away", () => {
  render(<PageView html="<p>" label="Terminal" />);
  const { source, onShouldStartLoadWithRequest } = screen.getByLabelText("Terminal").props;
  const urls = ["about:blank", "https://example.org", "file:///etc/hosts", "whelk://session", "data:text/html,"];

  expect(source).toEqual({ html: "<p>" });
  expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual(["about:blank"]);
});

test("focusing a page asks for the keyboard", () => {
  const page = createRef();
  render(<PageView ref={page} html="<p>" label="Terminal" />);
  page.current.focus();
  expect(localModules.SoftKeyboard.show).toHaveBeenCalledTimes(1);
});

test("the screen check finds bare text and HTML elements", () => {
  render(
    <View>
      <Text>fine</Text>
      {0}
      <div />
    </View>,
  );
  expect(browserOnlyContent()).toEqual(['bare text "0" in View', "the HTML element <div>"]);
});
