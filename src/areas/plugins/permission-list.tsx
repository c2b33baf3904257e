import { useTranslation } from "react-i18next";
import type { IconName } from "~/components/icon";
import { Row } from "~/components/row";
import { Text } from "~/components/text";
import { useFormat } from "~/hooks/use-format";
import { STORAGE_BYTES } from "~/sandbox/limits";
import type { Permission } from "~/store/plugins";

const ICONS: Record<Permission, IconName> = { readActiveSession: "eye", insertText: "type", storage: "database" };

interface PermissionListProps {
  permissions: readonly Permission[];
  /** What an earlier version was granted. The others are marked as new. */
  granted?: readonly Permission[];
}

/** What a plugin may do, in plain words. */
export function PermissionList({ permissions, granted = permissions }: PermissionListProps) {
  const { t } = useTranslation();
  const quota = useFormat().bytes(STORAGE_BYTES);

  if (permissions.length === 0) {
    return (
      <Row icon="shield" title={t("plugins.permissions.none.title")} detail={t("plugins.permissions.none.help")} />
    );
  }
  return permissions.map((permission) => {
    const isNew = !granted.includes(permission);
    return (
      <Row
        key={permission}
        icon={ICONS[permission]}
        tone={isNew ? "waiting" : "ink"}
        title={t(`plugins.permissions.${permission}.title`)}
        detail={t(`plugins.permissions.${permission}.help`, { quota })}
        trailing={
          isNew ? (
            <Text variant="label" tone="waiting">
              {t("plugins.review.new")}
            </Text>
          ) : null
        }
      />
    );
  });
}
