import { useTranslation } from "react-i18next";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { Fact } from "~/components/fact";
import { Fields } from "~/components/fields";
import { SectionTitle } from "~/components/section-title";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";
import type { PluginFile } from "~/sandbox/plugin-file";
import type { Plugin } from "~/store/plugins";
import { PermissionList } from "./permission-list";

interface ReviewProps {
  file: PluginFile;
  /** The plugin with the same id, which the file would replace. */
  installed: Plugin | undefined;
}

function PluginReview({ file, installed, close }: ReviewProps & SheetProps<true>) {
  const { t } = useTranslation();
  const { id, name, version, description, permissions } = file.manifest;
  const kind = installed ? "update" : "install";

  return (
    <Sheet title={t(`plugins.review.${kind}.title`, { name })}>
      {installed ? (
        <Banner
          tone="waiting"
          icon="refresh-cw"
          text={t("plugins.review.replaces", { name: installed.name, version: installed.version })}
          detail={t("plugins.review.inherits")}
        />
      ) : null}
      <Fields>
        <Text variant="detail">{`${t("common.version", { version })} · ${id}`}</Text>
        {description ? <Fact name={t("plugins.facts.description")} value={description} /> : null}
      </Fields>
      <SectionTitle>{t("plugins.permissions.title")}</SectionTitle>
      <PermissionList permissions={permissions} granted={installed?.permissions} />
      <Fields>
        <Text variant="detail">{t("plugins.review.sandbox")}</Text>
        <Fact name={t("plugins.facts.hash")} value={file.sourceHash} />
        <Button label={t(`plugins.review.${kind}.confirm`)} onPress={() => close(true)} />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showPluginReview = defineSheet<ReviewProps, true>(PluginReview);
