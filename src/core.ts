import { createStore, type StoreApi } from "zustand/vanilla";
import { Alerts } from "~/background/alerts";
import { BackgroundHold } from "~/background/background-hold";
import { Connections } from "~/connections/connections";
import { Prompts } from "~/connections/prompts";
import { CrashReports } from "~/crash/crash-reports";
import { Files } from "~/files/files";
import { Saves } from "~/files/save/saves";
import { Drafts } from "~/files/text/drafts";
import { Editor } from "~/files/text/editor";
import { CommandRuns } from "~/fleet/command-run";
import { HostBook } from "~/hosts/host-book";
import { Keychain } from "~/keychain/keychain";
import { assignRoutes } from "~/keychain/known-hosts";
import { Vault } from "~/keychain/vault";
import { AppLock } from "~/lock/app-lock";
import { Restoration } from "~/restoration/restoration";
import { MoshServers } from "~/mosh/mosh-servers";
import { Plugins } from "~/sandbox/plugins";
import type { Services } from "~/services";
import { paceForEcho } from "~/session/echo-pacing";
import { recordHostTimes } from "~/session/host-times";
import { Sessions } from "~/session/sessions";
import { Workspace } from "~/session/workspace";
import { StartupSnippets } from "~/snippets/startup";
import { openStore, type Store } from "~/store";
import { Transfers } from "~/transfers/transfers";
import { Tunnels } from "~/tunnels/tunnels";
import { Viewers } from "~/viewer/viewers";

/** The whole app without its screens. */
export interface Core {
  services: Services;
  store: Store;
  network: StoreApi<{ online: boolean }>;
  keychain: Keychain;
  hostBook: HostBook;
  prompts: Prompts;
  connections: Connections;
  sessions: Sessions;
  startupSnippets: StartupSnippets;
  workspace: Workspace;
  lock: AppLock;
  crashes: CrashReports;
  files: Files;
  saves: Saves;
  editor: Editor;
  viewers: Viewers;
  commandRuns: CommandRuns;
  transfers: Transfers;
  tunnels: Tunnels;
  background: BackgroundHold;
  alerts: Alerts;
  plugins: Plugins;
  restoration: Restoration;
}

export function createCore(services: Services): Core {
  const { transport, cipher } = services;
  const newId = () => cipher.randomId();
  const store = openStore(services.keyValue);
  const network = createStore(() => ({ online: true }));
  const vault = new Vault(services.secrets, cipher, store.settings);
  const keychain = new Keychain(store, vault, cipher, transport.keys);
  const hostBook = new HostBook(store, keychain, newId);
  const prompts = new Prompts();
  const connections = new Connections({ transport, store, keychain, hostBook, prompts, network, newId });
  const moshServers = new MoshServers(transport, store, newId);
  const sessions = new Sessions(store, connections, moshServers, newId);
  const startupSnippets = new StartupSnippets(store, sessions);
  const workspace = new Workspace(sessions);
  const lock = new AppLock(services, store, vault, sessions);
  const crashes = new CrashReports(services.crashReporter, store.settings, sessions, workspace);
  const files = new Files(connections, store);
  const saves = new Saves(store, files, newId);
  const editor = new Editor({ store, files, saves, cipher }, new Drafts(store.drafts, vault));
  const transfers = new Transfers({ store, connections, files, saves, device: services.files, newId });
  const tunnels = new Tunnels(store, connections, services);
  const background = new BackgroundHold(services.background, { connections, tunnels, prompts, network });
  const alerts = new Alerts(services.notifications, services.activity, store, sessions);
  const plugins = new Plugins({ store, cipher, workspace, lock });
  const viewers = new Viewers(services.activity);
  const restoration = new Restoration({ store, connections, sessions, workspace, files, viewers, tunnels });

  assignRoutes(store);
  hostBook.removeUnusedTemporary();
  paceForEcho(connections, sessions);
  recordHostTimes(store, connections, sessions, workspace);
  lock.onceUnlocked(() => restoration.start());
  lock.onceUnlocked(() => transfers.restore());
  lock.onceUnlocked(() => void editor.drafts.load());
  transport.onPanic((error) => crashes.report(error));
  void lock.check();
  void keychain.sweep();
  const checkNetwork = () => {
    connections.checkAll();
    moshServers.redialAll();
  };
  services.network.subscribe(({ online }) => {
    network.setState({ online });
    checkNetwork();
  });
  services.activity.subscribe((state) => {
    if (state !== "active") void editor.drafts.flush();
    if (state === "active") checkNetwork();
  });

  return {
    services,
    store,
    network,
    keychain,
    hostBook,
    prompts,
    connections,
    sessions,
    startupSnippets,
    workspace,
    lock,
    crashes,
    files,
    saves,
    editor,
    viewers,
    commandRuns: new CommandRuns(connections),
    transfers,
    tunnels,
    background,
    alerts,
    plugins,
    restoration,
  };
}
