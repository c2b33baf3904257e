import { SnippetEditor } from "~/components/snippets/snippet-editor";

export default function NewSnippetRoute() {
  return <SnippetEditor />;
}
