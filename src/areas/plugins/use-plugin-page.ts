import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useCore } from "~/hooks/use-core";
import { usePage } from "~/hooks/use-page";
import { showToast } from "~/hooks/use-toast";
import { MOST_ERRORS } from "~/sandbox/limits";
import type { HostCommand, HostEvent } from "~/sandbox/protocol";
import { html } from "~/webviews/generated/plugin-host";

/** Joins the plugins to their host page, each time that it loads, and says when errors turn one off. */
export function usePluginPage(): ReactElement {
  const { t } = useTranslation();
  const { plugins } = useCore();
  const { view, page } = usePage<HostCommand, HostEvent>({
    html,
    label: t("plugins.title"),
    onMessage: (event) => plugins.receive(event),
  });

  useEffect(() => (page ? plugins.attach(page) : undefined), [plugins, page]);

  useEffect(
    () =>
      plugins.installed.disabled.subscribe(({ name }) =>
        showToast(t("plugins.toast.disabled", { name, errors: MOST_ERRORS }), "danger"),
      ),
    [plugins, t],
  );

  return view;
}
