import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { Banner } from "~/components/banner";
import { TextButton } from "~/components/text-button";
import { useAttempt } from "~/hooks/use-attempt";
import { useCore } from "~/hooks/use-core";
import { useRecord } from "~/hooks/use-stored";
import { showToast } from "~/hooks/use-toast";

/** The banner is unmounted with its tab, so the hosts for which it was dismissed are kept here by id. */
const useDismissed = create<Record<string, boolean>>(() => ({}));

/** Offers to save a host that was reached by typing its address. */
export function TemporaryHostBanner({ hostId }: { hostId: string }) {
  const { t } = useTranslation();
  const { hostBook, store } = useCore();
  const attempt = useAttempt();
  const host = useRecord(store.hosts, hostId);
  const isDismissed = useDismissed((dismissed) => dismissed[hostId]);
  if (!host?.isTemporary || isDismissed) return null;

  const save = () => {
    hostBook.keep(hostId);
    showToast(t("signIn.temporary.saved", { label: host.label }));
  };
  return (
    <Banner
      tone="ink"
      icon="info"
      text={t("signIn.temporary.notSaved")}
      onDismiss={() => useDismissed.setState({ [hostId]: true })}
    >
      <TextButton label={t("signIn.temporary.save")} onPress={() => attempt(save)} />
    </Banner>
  );
}
