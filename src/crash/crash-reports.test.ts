import { setImmediate as settle } from "node:timers/promises";
import { inspect } from "node:util";
import { expect, test } from "vitest";
import { AppError } from "~/errors/app-error";
import { createTestCore } from "../../test/fakes/core";

test("nothing is collected before opting in, or after opting out", async () => {
  const { crashes, store, services } = createTestCore();
  crashes.report(new TypeError("before"));
  await settle();
  expect(services.crashReporter).toMatchObject({ enabled: false, context: undefined, entries: [] });

  store.settings.set("crashReporting", true);
  await settle();
  expect(services.crashReporter).toMatchObject({ enabled: true, context: { sessionState: "none" }, entries: [] });

  store.settings.set("crashReporting", false);
  crashes.report(new TypeError("after"));
  await settle();
  expect(services.crashReporter).toMatchObject({ enabled: false, entries: [] });
});

test.each([true, false])("each launch tells the service that the setting is %s", async (enabled) => {
  const { store, services } = createTestCore();
  store.settings.set("crashReporting", enabled);
  await settle();
  services.crashReporter.enabled = !enabled;

  createTestCore(services);
  await settle();
  expect(services.crashReporter.enabled).toBe(enabled);
});

test("a report holds a code, frames and the session's state, and no host, user, path or secret", async () => {
  const [host, username, path, password] = ["db7.example.org", "marguerite", "/srv/payroll", "hunter2"];
  const text = `${username}@${host}:${path} ${password}`;
  const { crashes, store, services, sessions, workspace, addHost } = createTestCore();
  store.settings.set("crashReporting", true);
  const session = sessions.open(await addHost({ host, username, password }));
  workspace.show(session);

  crashes.report(new TypeError(text));
  crashes.report(Object.assign(new AppError("notFound"), { path, cause: new Error(text) }));
  crashes.report(text);
  crashes.report(session.host, { sessionState: "open", host });
  await settle();

  const { entries, context } = services.crashReporter;
  expect(entries.map((entry) => [entry.error.message, entry.context])).toEqual([
    ["TypeError", { sessionState: "connecting" }],
    ["AppError.notFound", { sessionState: "connecting" }],
    ["NotAnError", { sessionState: "connecting" }],
    ["NotAnError", { sessionState: "open" }],
  ]);
  expect(entries[0].error.stack).toMatch(/at \w+ \(bundle:\d+:\d+\)/);
  expect(context).toEqual({ sessionState: session.status.getState().state });
  const everything = inspect(services.crashReporter, { showHidden: true, depth: null });
  for (const secret of [host, username, path, password]) expect(everything).not.toContain(secret);

  sessions.close(session);
  await settle();
  expect(services.crashReporter.context).toEqual({ sessionState: "none" });
});

test("a refusal by the service is dropped, and later reports still go", async () => {
  const { crashes, store, services } = createTestCore();
  services.crashReporter.setEnabled = () => Promise.reject(new Error("Refused"));
  store.settings.set("crashReporting", true);
  crashes.report(new Error("failed"));
  await settle();
  expect(services.crashReporter.entries).toHaveLength(1);
});
