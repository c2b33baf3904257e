// These are all the commands that Whelk gives tmux. They pass through the login shell, so they hold no backslash and no
// exclamation mark that fish or csh would change, and no name that the server chose.
import { quote } from "shlex";
import type { RemotePath } from "~/ssh/sftp";
import { ADD_LOGIN_PATH, throughSh } from "~/ssh/through-sh";
import { withVariables } from "~/ssh/variables";
import type { HistoryRequest } from "~/terminal/protocol";
import { SEPARATE_EMOJI_MODE } from "~/terminal/widths";

export const NOT_INSTALLED = 127;
export const PROGRAM_HAS_SCREEN = 10;
/** This many lines of history are sent first, so that scrolling can start while the rest is on its way. */
const RECENT_LINES = 200;
/** The title is the one that a program has set, or else the window's name. */
const TITLE = "#{?#{==:#{pane_title},#{host}},#{window_name},#{pane_title}}";

/** A tab attaches to its own session by name, and creates it if need be. It attaches to any other by id. */
export type Attachment = "own" | { sessionId: string };

function script(...steps: string[]): string {
  return throughSh([ADD_LOGIN_PATH, `command -v tmux >/dev/null || exit ${NOT_INSTALLED}`, ...steps].join("; "));
}

/**
 * Sets `$client` and `$session` to the tab's tmux client and the session that it shows. The client is known by a variable
 * in its environment, so nothing has to be stored in tmux. BusyBox's `ps` has no `-p`, and the BSDs have no /proc.
 */
function findClient(tab: string): string {
  const environment = "{ xargs -0 echo </proc/$pid/environ || ps eww -p $pid; } 2>/dev/null";
  return [
    "client= session=",
    "for each in $(tmux list-clients -F '#{client_pid},#{client_tty},#{session_id}' 2>/dev/null)",
    "do pid=${each%%,*} each=${each#*,}",
    `${environment} | grep -qF WHELK_TAB=${tab}. && client=\${each%,*} session=\${each#*,}`,
    "done",
  ].join("; ");
}

/** Gives a script that fails unless the tab has a client, and in which `$client` and `$session` are set. */
function scriptForClient(tab: string, ...steps: string[]): string {
  return script(findClient(tab), '[ -n "$client" ] || exit 1', ...steps);
}

export function listScript(tab: string): string {
  return script(
    findClient(tab),
    'echo; echo "shown $session"',
    "exec tmux -u list-sessions -F 'session #{session_id} #{session_attached} #{session_name}' ';' " +
      "list-windows -a -F 'window #{session_id} #{window_id} #{window_index} #{window_active} #{window_name}'",
  );
}

/** Each connection has its own agent socket. Shells in tmux outlast it, so they get a symlink that every attach renews. */
function linkAgent(tab: string): string {
  const link = `"$HOME/.ssh/${tab}.agent"`;
  return `[ -S "$SSH_AUTH_SOCK" ] && mkdir -p -m 700 "$HOME/.ssh" && ln -sf "$SSH_AUTH_SOCK" ${link} && export SSH_AUTH_SOCK=${link}`;
}

/**
 * mosh-server passes on a copy only if it names the clipboard `c`, and tmux names none for any terminal called `xterm*`.
 * So this one client gets a terminal type of its own, whose description is in a variable and in no file. That needs Mosh
 * 1.4 and tmux 3.2, which brought `-T`. The session starts first, so that a new tmux server inherits neither variable.
 */
function passCopiesThroughMosh(tab: string, to: Attachment): string {
  const name = "whelk-256color";
  const source = `{ echo '${name}|Whelk over Mosh,'; echo ' Tc,Ms=^[]52;c%p1%.0s;%p2%s^G,use=xterm-256color,'; }`;
  const variables = `TERM=${name} TERMINFO="$compiled"`;
  return [
    // Whelk sets this variable for mosh-server, so it is missing if the tab has fallen back to SSH.
    '[ -n "$MOSH_SERVER_NETWORK_TMOUT" ]',
    "mosh-server --version 2>&1 | grep -qE 'mosh (1[.][4-9]|[2-9])'",
    `compiled=$(${source} | tic -0 -I -T -q -r -x -Q2 - 2>/dev/null)`,
    ...(to === "own" ? [`{ tmux -u new-session -d -s ${tab} -x - -y - 2>/dev/null; true; }`] : []),
    `${variables} tmux -T RGB has-session 2>/dev/null`,
    `export ${variables}`,
  ].join(" && ");
}

export function attachScript(tab: string, to: Attachment, uses: { agent: boolean; mosh: boolean }): string {
  // -E keeps this connection's variables out of a session that is the user's.
  const commands =
    to === "own"
      ? [
          "set-environment -gu WHELK_TAB",
          `new-session -A -s ${tab}`,
          `set-option -t =${tab}: set-titles-string ${quote(TITLE)}`,
          `set-option -t =${tab}: set-titles on`,
        ]
      : [`attach-session -E -t ${quote(to.sessionId)}`];
  return script(
    // The client that a dropped connection left behind would hold the window's size.
    findClient(tab),
    '[ -z "$client" ] || tmux detach-client -t "$client"',
    "locale charmap 2>/dev/null | grep -qi utf || " +
      "for each in $(locale -a 2>/dev/null | grep -iE '^(C|en_US).utf-?8$' | head -n 1); do export LC_CTYPE=$each; done",
    `tmux -V | grep -qE ' ([12][.]|3[.][0-3][a-z]?$)' && printf '\\033[?${SEPARATE_EMOJI_MODE}h'`,
    ...(uses.agent ? [linkAgent(tab)] : []),
    ...(uses.mosh ? [passCopiesThroughMosh(tab, to)] : []),
    `export WHELK_TAB=${tab}.; exec tmux -u ${commands.join(" ';' ")}`,
  );
}

/** If the tab has a client, that moves to the window's session. */
export function selectScript(tab: string | undefined, sessionId: string, windowId: string): string {
  const select = `tmux select-window -t ${quote(`${sessionId}:${windowId}`)} || exit`;
  if (tab === undefined) return script(select);
  const switchClient = `exec tmux switch-client -E -c "$client" -t ${quote(sessionId)}`;
  return scriptForClient(tab, select, switchClient);
}

/** Prints `marker`, and then the folder of the pane that the tab shows. */
export function folderScript(tab: string, marker: string): string {
  const print = `exec tmux -u display-message -p -t "$session:" '${marker}#{pane_current_path}'`;
  return scriptForClient(tab, print);
}

/** The window takes its folder from this script, since tmux would run a `#(command)` in the argument of `-c`. */
export function newWindowScript(tab: string, folder: RemotePath): string {
  const open = withVariables('cd "$folder" && exec tmux new-window -t "$session:"', { folder });
  return scriptForClient(tab, open);
}

/** A session that has already gone is no failure. */
export function endScript(tab: string): string {
  return script(`tmux kill-session -t =${tab} || if tmux has-session -t =${tab}; then exit 1; fi`);
}

/** Prints `marker`, a pane's recent lines, `marker` and all its lines. One tmux command takes both, so they end alike. */
export function historyScript(tab: string, { lines, draggedAt }: HistoryRequest, marker: string): string {
  const format =
    "#{pane_active} #{pane_id} #{alternate_on}#{pane_in_mode} #{pane_left} #{pane_right} #{pane_top} #{pane_bottom}";
  const { column = -1, row = -1 } = draggedAt ?? {};
  const isUnderFinger = `[ $l -le ${column} ] && [ $r -ge ${column} ] && [ $t -le ${row} ] && [ $b -ge ${row} ]`;
  const capture = (count: number): string => `capture-pane -p -e -J -t "$2" -S -${count}`;
  return scriptForClient(
    tab,
    // The active pane sorts first. So it wins where it is zoomed over another, and where no pane is under the finger.
    `panes=$(tmux list-panes -t "$session:" -F '${format}' | sort -r)`,
    `set -- $(echo "$panes" | while read a id busy l r t b; do ${isUnderFinger} && echo $a $id $busy; done) $panes`,
    '[ -n "$2" ] || exit 1',
    ...(draggedAt ? [`[ $1 = 0 ] || [ $3 = 00 ] || exit ${PROGRAM_HAS_SCREEN}`] : []),
    `echo ${marker}`,
    `exec tmux -u ${capture(RECENT_LINES)} ';' display-message -p ${marker} ';' ${capture(lines)}`,
  );
}
