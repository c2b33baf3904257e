import { useLocalSearchParams } from "expo-router";
import { SnippetEditor } from "~/areas/snippets/snippet-editor";
import { Missing } from "~/components/missing";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";

export default function EditSnippetRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const snippet = useRecord(useCore().store.snippets, id);
  return snippet ? <SnippetEditor key={id} snippet={snippet} /> : <Missing />;
}
