import common from "./common.json";
import errors from "./errors.json";
import hosts from "./hosts.json";
import session from "./session.json";
import settings from "./settings.json";
import terminal from "./terminal.json";
import validation from "./validation.json";

export const zh = { common, errors, hosts, session, settings, terminal, validation };
