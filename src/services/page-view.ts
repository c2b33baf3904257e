import type { ComponentType, Ref } from "react";

/** Shows one self-contained HTML page, filling its parent. Only strings pass between the page and the app. */
export type PageView = ComponentType<PageViewProps>;

export interface PageViewProps {
  ref: Ref<PageHandle>;
  html: string;
  /** The accessible name. */
  label: string;
  onMessage: (message: string) => void;
  /** The system ended the page's process. The view stays blank until it is mounted again. */
  onGone: () => void;
}

export interface PageHandle {
  post(message: string): void;
  /** Gives the page the keyboard's focus. */
  focus(): void;
}

/** The app sends this to every page, whose document takes its title and language from it. */
export interface PageName {
  type: "pageName";
  title: string;
  language: string;
}
