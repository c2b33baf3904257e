import type { LocalNotifications } from "~/services/device";

/** The console stands for the system's notifications. */
export const notifications: LocalNotifications = {
  askPermission() {},
  show: (_, { title, text }) => console.info(`[notification] ${title}: ${text}`),
  dismiss() {},
  onOpen() {},
};
