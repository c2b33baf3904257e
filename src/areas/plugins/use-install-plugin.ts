import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { showToast } from "~/hooks/use-toast";
import { FILE_BYTES } from "~/sandbox/limits";
import { PluginFileError, readPluginFile } from "~/sandbox/plugin-file";
import { showPluginReview } from "./plugin-review-sheet";

interface PluginInstaller {
  /** Picks a file, shows the review, and installs on confirmation. */
  install: () => void;
  /** Why the last file is not a plugin. */
  problem: { title: string; cause: string } | undefined;
  dismiss: () => void;
}

export function useInstallPlugin(): PluginInstaller {
  const { t } = useTranslation();
  const { plugins, services, store } = useCore();
  const attempt = useAttempt();
  const limit = useFormat().bytes(FILE_BYTES);
  const [problem, setProblem] = useState<PluginInstaller["problem"]>();

  async function install() {
    const [picked] = await services.files.pick();
    if (!picked) return;
    setProblem(undefined);
    const file = await readPluginFile(services.cipher, picked).catch((error: unknown) => {
      if (!(error instanceof PluginFileError)) throw error;
      const cause = t(`plugins.file.${error.code}`, { ...error.where, limit });
      setProblem({ title: t("plugins.file.title", { name: picked.name }), cause });
    });
    if (!file) return;

    const { id, name } = file.manifest;
    const installed = store.plugins.get(id);
    if (!(await showPluginReview({ file, installed }))) return;
    plugins.installed.install(file);
    showToast(t(installed ? "plugins.toast.updated" : "plugins.toast.installed", { name }));
  }

  return { install: () => attempt(install), problem, dismiss: () => setProblem(undefined) };
}
