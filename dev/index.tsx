import "@expo/metro-runtime";
import { start } from "~/start";
import { fetchPreviewSettings } from "./preview-settings";
import { loadSample } from "./sample/load";
import { createStandIns } from "./stand-ins";

async function startPreview() {
  const { engine, practice } = await fetchPreviewSettings();
  const services = createStandIns(engine);

  const address = new URL(location.href);
  if (address.searchParams.has("sample")) {
    await loadSample(services, practice);
    // Otherwise a reload would bring deleted samples back.
    address.searchParams.delete("sample");
    history.replaceState(null, "", address);
  }

  start(services);
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview could not start. ${String(error)}`;
  console.error(error);
});
