import { useRouter } from "expo-router";
import { useCore } from "~/hooks/use-core";
import type { Subject } from "~/viewer/content";

/** Shows a remote file, or a command's output, in the viewer. With `replace`, that takes the place of the present screen. */
export function useOpenViewer(): (subject: Subject, how?: "navigate" | "replace") => void {
  const { viewers } = useCore();
  const router = useRouter();
  return (subject, how = "navigate") => {
    viewers.open(subject);
    router[how]("/viewer");
  };
}
