import "@expo/metro-runtime";
import "./like-a-phone.css";
import { start } from "~/start";
import { fetchPreviewSettings } from "./preview-settings";
import { loadSample } from "./sample/load";
import { createStandIns } from "./stand-ins";

/** These screens show what only a running app holds. A reload there starts at Hosts, as every launch on a phone does. */
const TRANSIENT_SCREENS = ["/editor", "/viewer", "/run", "/overview"];

async function startPreview() {
  if (TRANSIENT_SCREENS.includes(location.pathname)) return location.replace("/");
  const { engine, practice, shop } = await fetchPreviewSettings();
  const services = createStandIns(engine);

  const address = new URL(location.href);
  if (!address.searchParams.has("sample")) return start(services);

  await loadSample(services, practice, shop);
  // The app runs at the plain address, or each reload would bring deleted samples back.
  address.searchParams.delete("sample");
  location.replace(address);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview could not start. ${String(error)}`;
  console.error(error);
});
