import { createStore } from "zustand/vanilla";
import { SPLIT_PERCENT } from "~/store/workspace";
import { sortByText } from "~/utils/sort";
import type { Session } from "./session";
import type { Sessions } from "./sessions";

export const paneViews = ["terminal", "files", "tunnels", "status"] as const;

export type PaneView = (typeof paneViews)[number];
type PaneIndex = 0 | 1;

export interface Pane {
  session: Session;
  view: PaneView;
}

interface Arrangement {
  /** Without a split, only the focused pane is drawn. */
  panes: readonly [Pane | undefined, Pane | undefined];
  focused: PaneIndex;
  /** The first pane of a split takes this share of the screen. */
  splitPercent: number;
  /** These are the sessions by when they were last shown, latest first. */
  recent: readonly Session[];
}

/** Gives the view that a session opens in, and that the back button returns to. */
export function mainView(session: Session): PaneView {
  const status = session.status.getState();
  return status.state === "open" && !status.hasShell ? "files" : "terminal";
}

function same(a: Pane | undefined, b: Pane): boolean {
  return a?.session === b.session && a.view === b.view;
}

/** A web view costs tens of megabytes, so only this many terminals stay loaded. Others are rebuilt when shown. */
const TERMINALS_KEPT = 4;

interface MountedPane {
  key: string;
  pane: Pane;
  /** This is undefined for a terminal that is kept loaded out of sight. */
  index?: PaneIndex;
}

/** Gives the panes to mount, in an order that never changes, since moving a web view reloads it. */
export function mountedPanes({ panes, focused, recent }: Arrangement, split: boolean): MountedPane[] {
  const mounted = new Map<string, MountedPane>();
  const mount = (pane: Pane | undefined, index?: PaneIndex) => {
    const key = `${pane?.session.id}/${pane?.view}`;
    if (pane) mounted.set(key, { key, pane, index });
  };
  for (const session of recent.slice(0, TERMINALS_KEPT)) mount({ session, view: "terminal" });
  for (const index of split ? ([0, 1] as const) : [focused]) mount(panes[index], index);
  return sortByText([...mounted.values()], ({ key }) => key);
}

/** This class knows which session, and which view of it, each pane shows. No view is ever in both panes. */
export class Workspace {
  readonly state = createStore<Arrangement>(() => ({
    panes: [undefined, undefined],
    focused: 0,
    splitPercent: SPLIT_PERCENT.even,
    recent: [],
  }));

  constructor(private readonly sessions: Sessions) {
    sessions.changed.subscribe((session) => {
      if (same(this.active, { session, view: "terminal" }) && mainView(session) === "files") this.show(session);
    });
    sessions.removed.subscribe((session) => this.forget(session));
  }

  /** The pane that the toolbar, snippets and plugins act on. */
  get active(): Pane | undefined {
    const { panes, focused } = this.state.getState();
    return panes[focused];
  }

  /** Shows a view in the focused pane, or moves the focus to the pane that already has it. */
  show(session: Session, view = mainView(session)): void {
    const { panes, focused, recent } = this.state.getState();
    const pane = { session, view };
    const index = same(panes[0], pane) ? 0 : same(panes[1], pane) ? 1 : focused;
    this.state.setState({
      panes: index === 0 ? [pane, panes[1]] : [panes[0], pane],
      focused: index,
      recent: [session, ...recent.filter((other) => other !== session)],
    });
  }

  /** Sets both panes as an earlier launch left them. */
  restore(panes: Arrangement["panes"], focused: PaneIndex, splitPercent = SPLIT_PERCENT.even): void {
    const recent = new Set([panes[focused], ...panes].flatMap((pane) => pane?.session ?? []));
    this.state.setState({ panes, focused, splitPercent, recent: [...recent] });
    this.fill(focused);
  }

  focus(focused: PaneIndex): void {
    if (focused !== this.state.getState().focused) this.state.setState({ focused });
  }

  setSplitPercent(splitPercent: number): void {
    this.state.setState({ splitPercent });
  }

  /** Gives an empty pane the most useful view that is not on screen: another terminal, else the files. */
  fill(index: PaneIndex): void {
    const { panes, recent } = this.state.getState();
    if (panes[index]) return;
    const other = panes[1 - index];
    const candidates = [...recent, ...this.sessions.all()].map((session): Pane => ({ session, view: "terminal" }));
    const pane =
      candidates.find((candidate) => !same(other, candidate)) ?? (other && { ...other, view: "files" as const });
    if (pane) this.state.setState({ panes: index === 0 ? [pane, other] : [other, pane] });
  }

  private forget(session: Session): void {
    const { panes, focused, recent } = this.state.getState();
    const [first, second] = panes.map((pane) => (pane?.session === session ? undefined : pane));
    const survivor = first ? 0 : 1;
    this.state.setState({
      panes: [first, second],
      focused: !first === !second ? focused : survivor,
      recent: recent.filter((other) => other !== session),
    });
    this.fill(this.state.getState().focused);
  }
}
