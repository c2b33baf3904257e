import { useRouter } from "expo-router";
import type { FileAccess } from "~/files/file-access";
import type { RemotePath } from "~/ssh/sftp";
import { useCore } from "./use-core";

/** Shows a remote file in the editor, which says so itself if the file cannot be edited. */
export function useOpenEditor(): (access: FileAccess, path: RemotePath) => void {
  const { editor } = useCore();
  const router = useRouter();
  return (access, path) => {
    editor.open(access, path);
    router.navigate("/editor");
  };
}
