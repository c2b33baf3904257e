import type { LocalNotifications } from "~/services/device";
import { LocalNotificationsModule } from "../../modules/background-work";

/** A notification that the system refuses is no failure, since the tab is marked too. */
function ignore(): void {}

export const notifications: LocalNotifications = {
  askPermission: () => void LocalNotificationsModule.askPermission?.().catch(ignore),
  show: (id, { channel, title, text }) => void LocalNotificationsModule.show(id, channel, title, text).catch(ignore),
  dismiss: (id) => void LocalNotificationsModule.dismiss(id).catch(ignore),
  onOpen: (listener) => void LocalNotificationsModule.addListener("onOpen", ({ id }) => listener(id)),
};
