import { SnippetEditor } from "~/areas/snippets/snippet-editor";

export default function NewSnippetRoute() {
  return <SnippetEditor />;
}
