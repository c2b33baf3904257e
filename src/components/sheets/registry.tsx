import { useFocusEffect } from "expo-router";
import { type ComponentType, createContext, type ReactNode, useCallback } from "react";
import { create } from "zustand";

export interface SheetProps<Result = never> {
  /** Closes the sheet, and hands `result` to whoever opened it. */
  close: (result?: Result) => void;
}

export interface OpenSheet {
  id: number;
  /** Sheets that are stacked on each other share a frame, which slides away with the last of them. */
  frame: number;
  content: ReactNode;
  hostIds: readonly string[] | undefined;
  draggable: boolean;
  /** True while the sheet, which has been answered, slides away. */
  leaving: boolean;
  dismiss: () => void;
  remove: () => void;
}

/** Every sheet takes this prop, and shows the production mark if one of these hosts has it. */
interface AboutHosts {
  aboutHostIds?: readonly string[];
}

/** This context holds the ids of the hosts that the sheet is about. */
export const SheetHostIds = createContext<readonly string[] | undefined>(undefined);

let screenHostIds: readonly string[] | undefined;

function setScreenHosts(hostIds: readonly string[]): () => void {
  screenHostIds = hostIds;
  return () => {
    if (screenHostIds === hostIds) screenHostIds = undefined;
  };
}

/** While the screen is in front, a confirmation that names no hosts of its own is about this host. */
export function useScreenHost(hostId: string | undefined): void {
  useFocusEffect(useCallback(() => setScreenHosts(hostId ? [hostId] : []), [hostId]));
}

/** Resolves with undefined when the sheet is dismissed or `signal` aborts. */
export type ShowSheet<Props, Result> = (props: Props & AboutHosts, signal?: AbortSignal) => Promise<Result | undefined>;

export const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

function change(update: (sheets: OpenSheet[]) => OpenSheet[]): void {
  useOpenSheets.setState(({ sheets }) => ({ sheets: update(sheets) }));
}

const guards = new Map<number | undefined, () => Promise<true | undefined>>();

/** Has `dismissTop` ask `mayClose` first for the sheet that is on top now, until the result is called. */
export function guardTop(mayClose: () => Promise<true | undefined>): () => void {
  const id = useOpenSheets.getState().sheets.at(-1)?.id;
  guards.set(id, mayClose);
  return () => guards.delete(id);
}

/** Closes the top sheet for the backdrop, a swipe or the back button. It returns whether it closed the last sheet. */
export function dismissTop(): boolean {
  const { sheets } = useOpenSheets.getState();
  const top = sheets.at(-1);
  if (!top || sheets[0]?.leaving) return false;

  const mayClose = guards.get(top.id);
  if (mayClose) void mayClose().then((agreed) => agreed && top.dismiss());
  else top.dismiss();
  return !mayClose && sheets.length === 1;
}

let lastId = 0;

/**
 * Registers a sheet and returns the typed function that shows it. The last sheet resolves only once it has left
 * the screen, so that the caller may open a picker or the share sheet at once.
 * Turn `draggable` off when the content has vertical gestures of its own. Unless it is given `aboutHostIds`, a sheet
 * that `isConfirmation` is about the same hosts as the sheet beneath it, or else as the screen.
 */
export function defineSheet<Props extends object, Result = never>(
  Content: ComponentType<Props & SheetProps<Result>>,
  { draggable = true, isConfirmation = false } = {},
): ShowSheet<Props, Result> {
  return (props, signal) =>
    new Promise((resolve) => {
      if (signal?.aborted) return resolve(undefined);
      const id = ++lastId;
      let answer: { result: Result | undefined } | undefined;

      const remove = () => {
        signal?.removeEventListener("abort", dismiss);
        change((sheets) => sheets.filter((sheet) => sheet.id !== id));
        resolve(answer?.result);
      };
      const close = (result?: Result) => {
        if (answer) return;
        answer = { result };
        const [first, second] = useOpenSheets.getState().sheets;
        if (first?.id !== id || second?.frame === first.frame) return remove();
        change((sheets) => sheets.map((sheet) => (sheet.id === id ? { ...sheet, leaving: true } : sheet)));
      };
      const dismiss = () => close();

      signal?.addEventListener("abort", dismiss);
      const content = <Content {...props} close={close} />;
      const top = useOpenSheets.getState().sheets.at(-1);
      const beneath = top?.leaving ? undefined : top;
      const frame = beneath?.frame ?? id;
      const hostIds = props.aboutHostIds ?? (isConfirmation ? (beneath?.hostIds ?? screenHostIds) : undefined);
      change((sheets) => [...sheets, { id, frame, content, hostIds, draggable, leaving: false, dismiss, remove }]);
    });
}
