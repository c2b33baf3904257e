import "@expo/metro-runtime";
import "./like-a-phone.css";
import { start } from "~/start";
import { fetchPreviewSettings } from "./preview-settings";
import { loadSample } from "./sample/load";
import { createStandIns } from "./stand-ins";

async function startPreview() {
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
