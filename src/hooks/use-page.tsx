import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { PageHandle, PageName } from "~/services/page-view";
import { useCore } from "./use-core";

/** This page has loaded and is listening. */
export interface Page<Outgoing> {
  post(message: Outgoing): void;
  /** Gives the web view the keyboard's focus. The page still has to focus one of its own fields. */
  focus(): void;
}

interface PageOptions<Incoming> {
  /** The HTML comes from `~/webviews/generated/`. */
  html: string;
  /** Screen readers name the page by this text. */
  label: string;
  onMessage: (message: Incoming) => void;
}

/**
 * Runs one of the pages in `src/webviews/`. Render `view` where it belongs. `page` is null until the page listens, and
 * is a new object after every load: the system can end a page at any time, and it is then mounted again, empty. Send a
 * page its state from an effect that depends on `page`.
 */
export function usePage<Outgoing, Incoming extends { type: string }>({
  html,
  label,
  onMessage,
}: PageOptions<Incoming>): { view: ReactElement; page: Page<Outgoing> | null } {
  const { PageView } = useCore().services;
  const handle = useRef<PageHandle>(null);
  const [mounts, setMounts] = useState(0);
  const [page, setPage] = useState<Page<Outgoing> | null>(null);
  const { language } = useTranslation().i18n;

  useEffect(() => {
    if (page) handle.current?.post(JSON.stringify({ type: "pageName", title: label, language } satisfies PageName));
  }, [page, label, language]);

  function receive(json: string) {
    const message = JSON.parse(json) as Incoming;
    if (message.type !== "ready") return onMessage(message);
    setPage({
      post: (outgoing) => handle.current?.post(JSON.stringify(outgoing)),
      focus: () => handle.current?.focus(),
    });
  }

  function remount() {
    setPage(null);
    setMounts((count) => count + 1);
  }

  return {
    page,
    view: <PageView key={mounts} ref={handle} html={html} label={label} onMessage={receive} onGone={remount} />,
  };
}
