import type { SshTransport } from "~/ssh/transport";
import type { CrashReporter } from "./crash-reporter";
import type { AppActivity, BackgroundWork, Display, LocalNotifications, NetworkMonitor } from "./device";
import type { DeviceFiles } from "./device-files";
import type { PageView } from "./page-view";
import type { Biometrics, Cipher, SecretStore } from "./security";
import type { DeviceStorage } from "./storage";

/** Whatever differs between a phone, the browser preview and a test. An entry point hands these to `start`. */
export interface Services {
  transport: SshTransport;
  keyValue: DeviceStorage;
  secrets: SecretStore;
  cipher: Cipher;
  biometrics: Biometrics;
  files: DeviceFiles;
  network: NetworkMonitor;
  activity: AppActivity;
  /** Milliseconds on a clock that cannot be set, and that runs on while the device sleeps. */
  uptime: () => number;
  background: BackgroundWork;
  notifications: LocalNotifications;
  display: Display;
  PageView: PageView;
  /** Null in a build with no crash service. */
  crashReporter: CrashReporter | null;
}
