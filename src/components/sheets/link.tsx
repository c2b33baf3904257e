import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { Button } from "../button";
import { CodeBlock } from "../code-block";
import { Fields } from "../fields";
import { Sheet } from "../sheet";
import { Text } from "../text";
import { defineSheet, type SheetProps } from "./registry";

interface LinkProps {
  url: string;
  host: string;
}

function Link({ url, host, close }: LinkProps & SheetProps) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const copy = useCopy();

  function open() {
    close();
    attempt(() => Linking.openURL(url));
  }

  function copyAddress() {
    close();
    copy(url);
  }

  return (
    <Sheet title={t("terminal.link.title")}>
      <Fields>
        <Text>{t("terminal.link.leadsTo", { host })}</Text>
        <CodeBlock>{url}</CodeBlock>
        <Button label={t("common.openInBrowser")} onPress={open} />
        <Button kind="secondary" label={t("common.copyAddress")} onPress={copyAddress} />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

/** Shows where a link in the terminal really leads, before anything opens it. */
export const showLink = defineSheet<LinkProps>(Link);
