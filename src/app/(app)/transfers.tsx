import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { TransferList } from "~/areas/transfers/transfer-list";
import { TransfersMenu } from "~/areas/transfers/transfers-menu";
import { EmptyState } from "~/components/empty-state";
import { NetworkBanner } from "~/areas/session/network-banner";
import { Screen } from "~/components/screen";
import { useCore } from "~/hooks/use-core";

export default function TransfersRoute() {
  const { t } = useTranslation();
  const empty = useStore(useCore().transfers.state, ({ all }) => all.length === 0);
  return (
    <Screen title={t("transfers.title")} actions={empty ? null : <TransfersMenu />}>
      <NetworkBanner />
      {empty ? (
        <EmptyState icon="repeat" title={t("transfers.empty.title")} help={t("transfers.empty.help")} />
      ) : (
        <TransferList />
      )}
    </Screen>
  );
}
