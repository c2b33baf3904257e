import { main, ScriptError } from "../scripts/lib/main";
import { run } from "../scripts/lib/run";
import { choosePort, startAppServer, warmUp } from "./app-server";
import { previewSettingsJson, type PracticeLogin } from "./preview-settings";
import { buildBinaries } from "./processes/binaries";
import { startEngineHost } from "./processes/engine-host";
import { CHECKOUT_FOLDER, startCheckoutPracticeServer } from "./processes/practice-server";
import { startShopServer } from "./processes/shop-servers";

const running: { stop(): Promise<void> }[] = [];
const stopAll = () => Promise.allSettled(running.map((part) => part.stop()));

main(async () => {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => void stopAll().then(() => process.exit(0)));
  }
  await serve().finally(stopAll);
});

async function serve() {
  const port = await choosePort();
  const [byName, byAddress] = [`http://localhost:${port}`, `http://127.0.0.1:${port}`];

  console.log("Building the SSH engine, the practice server and the web view pages…");
  await Promise.all([buildBinaries(), run("npm", ["run", "--silent", "pages"])]);

  const engine = await startEngineHost({ origins: [byName, byAddress] });
  running.push(engine);
  const practice = await startCheckoutPracticeServer();
  running.push(practice);
  const healthy = await startShopServer(CHECKOUT_FOLDER, "healthy", practice.password);
  running.push(healthy);
  const sick = await startShopServer(CHECKOUT_FOLDER, "sick", practice.password);
  running.push(sick);
  const app = startAppServer(port, previewSettingsJson(engine.address, practice, { healthy, sick }));
  running.push(app);

  await Promise.all([
    warmUp(byAddress).then(() => printWelcome(byName, practice)),
    failOnExit("The engine host", engine.exited),
    failOnExit("Expo's server", app.exited),
  ]);
}

async function failOnExit(name: string, exited: Promise<unknown>) {
  await exited;
  throw new ScriptError(`${name} stopped.`);
}

function printWelcome(origin: string, { host, port, username, password }: PracticeLogin) {
  console.log(`
Whelk is ready.

  Fresh install   ${origin}/
  Sample hosts    ${origin}/?sample

Practice server (a real shell on this computer, as you)

  Host            ${host}
  Port            ${port}
  Username        ${username}
  Password        ${password}

Press Ctrl-C to stop.
`);
}
