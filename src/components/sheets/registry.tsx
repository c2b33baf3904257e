import type { ComponentType, ReactNode } from "react";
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
  draggable: boolean;
  /** True while the sheet, which has been answered, slides away. */
  leaving: boolean;
  dismiss: () => void;
  remove: () => void;
}

/** Resolves with undefined when the sheet is dismissed or `signal` aborts. */
export type ShowSheet<Props, Result> = (props: Props, signal?: AbortSignal) => Promise<Result | undefined>;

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
 * Turn `draggable` off when the content has vertical gestures of its own.
 */
export function defineSheet<Props extends object, Result = never>(
  Content: ComponentType<Props & SheetProps<Result>>,
  { draggable = true } = {},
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
      const beneath = useOpenSheets.getState().sheets.at(-1);
      const frame = beneath && !beneath.leaving ? beneath.frame : id;
      change((sheets) => [...sheets, { id, frame, content, draggable, leaving: false, dismiss, remove }]);
    });
}
