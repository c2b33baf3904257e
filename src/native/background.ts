import { AppRegistry, PermissionsAndroid, Platform } from "react-native";
import type { BackgroundWork } from "~/services/device";
import { BackgroundWorkModule, KEEP_TIMERS_TASK } from "../../modules/background-work";

export function createBackgroundWork(): BackgroundWork {
  if (Platform.OS === "android") AppRegistry.registerHeadlessTask(KEEP_TIMERS_TASK, () => () => new Promise(() => {}));
  let shouldAsk = Platform.OS === "android" && Platform.Version >= 33;

  return {
    suspends: Platform.OS === "ios",

    hold({ channel, title, text }) {
      void BackgroundWorkModule.start(channel, title, text);
      if (!shouldAsk) return;
      shouldAsk = false;
      // Without the permission the service still runs, with its notification hidden.
      PermissionsAndroid.request("android.permission.POST_NOTIFICATIONS").catch(() => {});
    },

    keepAwake: (awake) => BackgroundWorkModule.keepAwake?.(awake),

    release() {
      BackgroundWorkModule.keepAwake?.(false);
      void BackgroundWorkModule.stop();
    },
  };
}
