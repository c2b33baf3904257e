import { useState } from "react";
import { FileEditor } from "~/areas/editor/file-editor";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";

export default function EditorRoute() {
  // Read once, so that the text stays in view while the screen slides away.
  const [{ file }] = useState(useCore().editor.state.getState);
  return file ? <FileEditor file={file} /> : <Missing />;
}
