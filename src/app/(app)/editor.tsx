import { useState } from "react";
import { useStore } from "zustand";
import { FileEditor } from "~/areas/editor/file-editor";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";

export default function EditorRoute() {
  const open = useStore(useCore().editor.state, (state) => state.file);
  // A closed file stays in view while the screen slides away.
  const [file, setFile] = useState(open);
  if (open && open !== file) setFile(open);
  return file ? <FileEditor key={file.id} file={file} /> : <Missing />;
}
