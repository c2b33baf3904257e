import { createStore, type StoreApi } from "zustand/vanilla";
import { CrashReports } from "~/crash/crash-reports";
import { Files } from "~/files/files";
import { Saves } from "~/files/save/saves";
import { Editor } from "~/files/text/editor";
import { HostBook } from "~/hosts/host-book";
import { Keychain } from "~/keychain/keychain";
import { assignRoutes } from "~/keychain/known-hosts";
import { Vault } from "~/keychain/vault";
import { AppLock } from "~/lock/app-lock";
import { Plugins } from "~/sandbox/plugins";
import type { Services } from "~/services";
import { Prompts } from "~/connections/prompts";
import { Sessions } from "~/session/sessions";
import { Workspace } from "~/session/workspace";
import { openStore, type Store } from "~/store";
import { Transfers } from "~/transfers/transfers";
import { Tunnels } from "~/tunnels/tunnels";

/** The whole app without its screens. */
export interface Core {
  services: Services;
  store: Store;
  network: StoreApi<{ online: boolean }>;
  keychain: Keychain;
  hostBook: HostBook;
  prompts: Prompts;
  sessions: Sessions;
  workspace: Workspace;
  lock: AppLock;
  crashes: CrashReports;
  files: Files;
  saves: Saves;
  editor: Editor;
  transfers: Transfers;
  tunnels: Tunnels;
  plugins: Plugins;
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
  const sessions = new Sessions({ transport, store, keychain, hostBook, prompts, newId });
  const workspace = new Workspace(sessions);
  const lock = new AppLock(services, store, vault, sessions);
  const crashes = new CrashReports(services.crashReporter, store.settings, sessions, workspace);
  const files = new Files(sessions);
  const saves = new Saves(store, sessions, files, newId);
  const editor = new Editor(saves);
  const transfers = new Transfers({ store, sessions, files, saves, device: services.files, newId });
  const tunnels = new Tunnels(store, sessions, services);
  const plugins = new Plugins({ store, cipher, workspace, lock });

  assignRoutes(store);
  transport.onPanic((error) => crashes.report(error));
  void lock.check();
  void keychain.sweep();
  services.network.subscribe(({ online }) => {
    network.setState({ online });
    sessions.checkLinks(online);
  });
  services.activity.subscribe((state) => {
    if (state === "active") sessions.checkLinks(network.getState().online);
  });
  // Android can unmount the screens while sessions run on, so letting go cannot be left to a hook.
  sessions.state.subscribe(({ live }) => {
    if (live.length === 0) services.background.release();
  });

  return {
    services,
    store,
    network,
    keychain,
    hostBook,
    prompts,
    sessions,
    workspace,
    lock,
    crashes,
    files,
    saves,
    editor,
    transfers,
    tunnels,
    plugins,
  };
}
