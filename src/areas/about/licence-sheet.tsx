import { useTranslation } from "react-i18next";
import { Fields } from "~/components/fields";
import { IconButton } from "~/components/icon-button";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { Text } from "~/components/text";

interface LicenceProps {
  name: string;
  text: string;
}

function Licence({ name, text, close }: LicenceProps & SheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={name} actions={<IconButton icon="x" label={t("common.close")} onPress={() => close()} />}>
      <Fields>
        {text.split("\n\n").map((paragraph, index) => (
          <Text key={index} selectable variant="detail" tone="ink">
            {paragraph}
          </Text>
        ))}
      </Fields>
    </Sheet>
  );
}

export const showLicence = defineSheet<LicenceProps>(Licence);
