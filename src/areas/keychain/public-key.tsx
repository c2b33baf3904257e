import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { CodeBlock } from "~/components/code-block";
import { Fields } from "~/components/fields";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { useAttempt } from "~/hooks/use-attempt";
import { useCopy } from "~/hooks/use-copy";
import { useCore } from "~/hooks/use-core";
import { publicKeyLine } from "~/keychain/credential";
import type { KeyCredential } from "~/store/credentials";
import { showKeyOnHosts } from "./key-on-hosts-sheet";
import { useInstallOnHost } from "./use-install-key";

/** Shows a key's public half, and the ways to get it onto a server. */
export function PublicKey({ credential }: { credential: KeyCredential }) {
  const { t } = useTranslation();
  const { files } = useCore().services;
  const attempt = useAttempt();
  const copy = useCopy();
  const install = useInstallOnHost(credential);
  const line = publicKeyLine(credential);

  const share = async () => {
    const file = await files.reserve(`id_${credential.keyAlgo}.pub`);
    await file.write(`${line}\n`);
    await file.share();
  };

  return (
    <>
      <SectionTitle>{t("keychain.publicKey")}</SectionTitle>
      <Fields>
        <CodeBlock>{line}</CodeBlock>
        <View className="flex-row gap-3">
          <Button className="flex-1" label={t("common.copy")} onPress={() => copy(line)} />
          <Button kind="secondary" className="flex-1" label={t("common.share")} onPress={() => attempt(share)} />
        </View>
      </Fields>
      <Row
        icon="upload"
        title={t("keychain.install.action")}
        detail={t("keychain.install.help")}
        onPress={() => attempt(install)}
      />
      <Row
        icon="user-x"
        title={t("authorizedKeys.remove.action")}
        onPress={() => void showKeyOnHosts({ change: "remove", publicKey: credential })}
      />
    </>
  );
}
