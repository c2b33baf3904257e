import type { NetworkMonitor } from "~/services/device";

export const network: NetworkMonitor = {
  subscribe(listener) {
    const report = () => listener({ online: navigator.onLine });
    window.addEventListener("online", report);
    window.addEventListener("offline", report);
    report();
    return () => {
      window.removeEventListener("online", report);
      window.removeEventListener("offline", report);
    };
  },
};
