/** Stands in for the Kotlin and Swift under modules/. */
export const localModules = {
  SshEngine: { call: jest.fn(async () => "{}") },
  BackgroundWork: { start: jest.fn(async () => {}), stop: jest.fn(async () => {}), keepAwake: jest.fn() },
  LocalNotifications: { show: jest.fn(async () => {}), dismiss: jest.fn(async () => {}), addListener: jest.fn() },
  AppSwitcher: { setPreviewHidden: jest.fn(async () => {}), uptime: jest.fn(() => 0) },
  SaveDialog: { save: jest.fn(async () => true) },
  SoftKeyboard: { show: jest.fn(async () => {}) },
};
