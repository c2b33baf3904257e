import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { useCore } from "~/hooks/use-core";

export function UnreadableBanner() {
  const { t } = useTranslation();
  const { store } = useCore();
  const [count, setCount] = useState(() => store.countUnreadable());
  if (count === 0) return null;

  return (
    <Banner
      tone="waiting"
      text={t("hosts.unreadable.title", { count })}
      detail={t("hosts.unreadable.help")}
      onDismiss={() => setCount(0)}
    />
  );
}
