import Constants from "expo-constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChangeKeyOnHosts } from "~/areas/keychain/use-install-key";
import { Button } from "~/components/button";
import { Fields } from "~/components/fields";
import { Icon } from "~/components/icon";
import { Row } from "~/components/row";
import { SectionTitle } from "~/components/section-title";
import { showConfirm } from "~/components/sheets/confirm";
import { showSaveOrShare } from "~/components/sheets/save-or-share";
import { SwitchRow } from "~/components/switch";
import { saveExport, shareExport, writeExport } from "~/exchange/json/write";
import { MOST_FILE_BYTES } from "~/exchange/limits";
import { countRecords } from "~/exchange/plan";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useFormat } from "~/hooks/use-format";
import { useRecords } from "~/hooks/use-stored";
import { utf8Length } from "~/utils/plain-text";
import { useCountsText } from "./use-counts-text";

export function ExportSection() {
  const { t, i18n } = useTranslation(undefined, { keyPrefix: "exchange.export" });
  const { store, services } = useCore();
  const attempt = useAttempt();
  const limit = useFormat().bytes(MOST_FILE_BYTES);
  const [busy, setBusy] = useState(false);
  const [forNewPhone, setForNewPhone] = useState(true);
  const changeKey = useChangeKeyOnHosts();
  const hosts = useRecords(store.hosts).filter(({ isTemporary }) => !isTemporary);
  const snippets = useRecords(store.snippets);
  const tunnels = useRecords(store.tunnels);
  const contents = useCountsText()(countRecords({ hosts, snippets, tunnels }));

  async function exportFile() {
    setBusy(true);
    const text = writeExport(store, Constants.expoConfig?.version ?? "", { forNewPhone });
    const fits = utf8Length(text) <= MOST_FILE_BYTES;
    const question = { title: t("large"), message: t("largeHelp", { limit }), confirm: t("action") };
    if (!fits && !(await showConfirm(question))) return;
    await showSaveOrShare(i18n.t, t("action"), {
      save: () => saveExport(services.files, text),
      share: () => shareExport(services.files, text),
    });
  }

  return (
    <>
      <SectionTitle>{t("title")}</SectionTitle>
      <Row icon="archive" title={contents || t("empty")} detail={t(contents ? "help" : "emptyHelp")} />
      <SwitchRow
        icon="smartphone"
        title={t("forNewPhone")}
        detail={t("forNewPhoneHelp")}
        value={forNewPhone}
        onChange={setForNewPhone}
      />
      <Row icon="lock" title={t("noSecrets")} detail={t("noSecretsHelp")} />
      <Fields>
        <Button
          kind="secondary"
          label={t("action")}
          busy={busy}
          disabled={!contents}
          onPress={() => attempt(() => exportFile().finally(() => setBusy(false)))}
        />
      </Fields>
      {hosts.length > 0 ? (
        <Row
          icon="user-plus"
          title={t("letIn")}
          detail={t("letInHelp")}
          trailing={<Icon name="chevron-right" tone="muted" size={20} />}
          onPress={() => attempt(() => changeKey("install"))}
        />
      ) : null}
    </>
  );
}
