import { memo } from "react";
import { useStore } from "zustand";
import { ConnectionBanner } from "~/components/connection-banner";
import type { TextFile } from "~/files/text/text-file";
import { useCore } from "~/hooks/use-core";

export const LinkBanner = memo(function LinkBanner({ file }: { file: TextFile }) {
  const { editor, files } = useCore();
  const { access } = useStore(file.state);
  return (
    <ConnectionBanner connection={access.connection} onReconnect={() => editor.reconnect(files.forRetry(access))} />
  );
});
