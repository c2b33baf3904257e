import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { FileAccess } from "~/files/file-access";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import type { RemotePath } from "~/ssh/sftp";

/** Brings the editor to the front. There is only ever one, since two pages would edit one text. */
export function useShowEditor(): () => void {
  const router = useRouter();
  return () => router.navigate("/editor", { dangerouslySingular: true });
}

/** Shows a remote file in the editor, which says so itself if the file cannot be edited. */
export function useOpenEditor(): (access: FileAccess, path: RemotePath, options?: { listed: boolean }) => void {
  const { t } = useTranslation();
  const { editor } = useCore();
  const showEditor = useShowEditor();
  return (access, path, options) => {
    const file = editor.open(access, path, options);
    const isOtherFile =
      file.path !== path || file.state.getState().access.connection.host.id !== access.connection.host.id;
    if (isOtherFile) showToast(t("editor.stillOpen"), "danger");
    showEditor();
  };
}
