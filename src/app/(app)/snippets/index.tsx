import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { SnippetList } from "~/areas/snippets/snippet-list";
import { IconButton } from "~/components/icon-button";
import { Screen } from "~/components/screen";

export default function SnippetsRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const add = () => router.navigate("/snippets/new");
  return (
    <Screen title={t("snippets.title")} actions={<IconButton icon="plus" label={t("snippets.new")} onPress={add} />}>
      <SnippetList onAdd={add} />
    </Screen>
  );
}
