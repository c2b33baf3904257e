import { useTranslation } from "react-i18next";
import { Text } from "~/components/text";
import { useCore } from "~/hooks/use-core";
import type { Credential } from "~/store/credentials";

const MOST_LABELS = 12;

/** Names the other hosts that will get the credential which the user saves for this one. */
export function SharingNote({ hostId, type }: { hostId: string; type: Credential["type"] }) {
  const { t } = useTranslation();
  const others = useCore().hostBook.sharingWith(hostId, type);
  if (others.length === 0) return null;
  const labels = others.slice(0, MOST_LABELS).map(({ label }) => label);
  if (others.length > MOST_LABELS) labels.push("…");
  const name = others[0]?.missingCredential?.name;
  return (
    <Text variant="detail" className="-mt-3">
      {t("exchange.newPhone.alsoFor", { count: others.length, name, labels: labels.join(t("exchange.separator")) })}
    </Text>
  );
}
