import { AppState } from "react-native";
import type { AppActivity } from "~/services/device";

export const activity: AppActivity = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" || state === "inactive" || state === "background") listener(state);
    });
    return () => subscription.remove();
  },
};
