import about from "./about.json";
import authorizedKeys from "./authorized-keys.json";
import common from "./common.json";
import editor from "./editor.json";
import errors from "./errors.json";
import exchange from "./exchange.json";
import files from "./files.json";
import fleet from "./fleet.json";
import hosts from "./hosts.json";
import keychain from "./keychain.json";
import lock from "./lock.json";
import mosh from "./mosh.json";
import overview from "./overview.json";
import plugins from "./plugins.json";
import programs from "./programs.json";
import session from "./session.json";
import settings from "./settings.json";
import signIn from "./sign-in.json";
import snippets from "./snippets.json";
import status from "./status.json";
import tabs from "./tabs.json";
import terminal from "./terminal.json";
import tmux from "./tmux.json";
import toolbar from "./toolbar.json";
import transfers from "./transfers.json";
import tunnels from "./tunnels.json";
import validation from "./validation.json";
import viewer from "./viewer.json";

export const zh = {
  about,
  authorizedKeys,
  common,
  editor,
  errors,
  exchange,
  files,
  fleet,
  hosts,
  keychain,
  lock,
  mosh,
  overview,
  plugins,
  programs,
  session,
  settings,
  signIn,
  snippets,
  status,
  tabs,
  terminal,
  tmux,
  toolbar,
  transfers,
  tunnels,
  validation,
  viewer,
};
