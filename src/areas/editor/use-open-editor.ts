import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { FileAccess } from "~/files/file-access";
import { useCore } from "~/hooks/use-core";
import { showToast } from "~/hooks/use-toast";
import type { RemotePath } from "~/ssh/sftp";

/** Shows a remote file in the editor, which says so itself if the file cannot be edited. */
export function useOpenEditor(): (access: FileAccess, path: RemotePath) => void {
  const { t } = useTranslation();
  const { editor } = useCore();
  const router = useRouter();
  return (access, path) => {
    if (editor.open(access, path).state.getState().dirty) showToast(t("editor.stillOpen"), "danger");
    router.navigate("/editor");
  };
}
