import { afterEach, expect, test, vi } from "vitest";
import { createTestCore, reaches } from "../../test/fakes/core";

afterEach(() => vi.useRealTimers());

async function openTab() {
  const core = createTestCore();
  const { transport, notifications, activity } = core.services;
  const server = transport.addServer("web.test:22", {});
  core.answerPrompts({ hostKey: () => true });
  core.alerts.words = { channel: "Alerts", bell: "Bell", locked: "Attention" };
  const session = core.sessions.open(await core.addHost({ password: "secret" }));
  await reaches(session, "open");
  vi.useFakeTimers();
  const shown = vi.spyOn(notifications, "show");
  return {
    core,
    session,
    notifications,
    activity,
    told: () => shown.mock.calls.map(([, { title, text }]) => `${title}: ${text}`),
    async print(...pieces) {
      for (const piece of pieces) {
        server.shell.print(piece ? `\x1b]9;${piece}\x07` : "\x07");
        await vi.advanceTimersByTimeAsync(1000);
      }
    },
  };
}

test("off screen, bells notify once until the tab is seen, and the system is asked on return", async () => {
  const { session, activity, notifications, print, told } = await openTab();
  activity.emit("background");
  await print(...Array(100).fill(""));
  expect([told(), notifications.timesAsked]).toEqual([["Web: Bell"], 0]);

  activity.emit("active");
  session.terminal.setVisible(true);
  expect([notifications.shown.size, notifications.timesAsked]).toEqual([0, 1]);
  session.terminal.setVisible(false);
  activity.emit("background");
  await print("");
  expect(told()).toHaveLength(2);
});

test("a stream of notifications is thinned out, and its last is never lost", async () => {
  const { activity, print, told } = await openTab();
  activity.emit("background");
  await print(...Array.from({ length: 45 }, (_, index) => `step ${index + 1}`), "");
  await vi.advanceTimersByTimeAsync(120_000);
  expect(told()).toEqual(["Web: step 1", "Web: step 30", "Web: step 45"]);
});

test("under App lock, a notification has neither the host nor the text", async () => {
  const { core, activity, print, told } = await openTab();
  core.store.settings.set("appLock", true);
  activity.emit("background");
  await print("the code is 1234");
  expect(told()).toEqual(["Attention: "]);
});

test("on screen, a text is announced in the app, and a bell in view does nothing", async () => {
  const { core, session, notifications, print, told } = await openTab();
  const announced = [];
  core.alerts.announced.subscribe(({ text }) => announced.push(text));
  session.terminal.setVisible(true);
  await print("", "done");
  expect([announced, told(), notifications.timesAsked]).toEqual([["done"], [], 0]);
});

test("a tap opens the tab, and closing the tab withdraws all that it had to say", async () => {
  const { core, session, activity, notifications, print } = await openTab();
  const opened = [];
  core.alerts.tapped.subscribe(({ session }) => session && opened.push(session.id));
  activity.emit("background");
  await print("first", "second");
  notifications.tapped.emit(session.id);
  core.sessions.close(session);
  notifications.tapped.emit(session.id);
  await vi.advanceTimersByTimeAsync(60_000);
  expect([opened, notifications.shown.size]).toEqual([[session.id], 0]);
});
