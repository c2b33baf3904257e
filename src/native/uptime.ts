import { AppSwitcher } from "../../modules/app-switcher";

// Not `performance.now`, which stops while the device sleeps.
export function uptime(): number {
  return AppSwitcher.uptime();
}
