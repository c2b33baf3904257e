import { useTranslation } from "react-i18next";
import { showTextPrompt } from "~/components/sheets/text-prompt";
import { nameFault, typedPath } from "~/files/names";
import { displayPath } from "~/ssh/remote-path";
import type { RemotePath } from "~/ssh/sftp";

interface NamePrompt {
  title: string;
  confirm: string;
  original?: RemotePath;
  /** A rejection shows beside the field. */
  submit: (name: RemotePath) => Promise<void>;
}

/** Asks for the name of a file or folder. */
export function useNamePrompt(): (prompt: NamePrompt) => Promise<unknown> {
  const { t } = useTranslation();
  return ({ original = "", submit, ...labels }) =>
    showTextPrompt({
      ...labels,
      label: t("common.name"),
      initial: displayPath(original),
      submit: (text) => {
        const name = typedPath(text, original);
        const fault = nameFault(name);
        return fault ? t(`files.names.${fault}`) : submit(name);
      },
    });
}
