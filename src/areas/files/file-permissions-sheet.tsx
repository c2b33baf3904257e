import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { Checkbox } from "~/components/checkbox";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { useSheetGuard } from "~/components/sheets/use-sheet-guard";
import { Text } from "~/components/text";
import { TextField } from "~/components/text-field";
import { formatMode, formatOctal, parseOctal, permissionBits, specialBits } from "~/files/mode";
import { useErrorText } from "~/hooks/use-error-text";
import type { RemoteStat } from "~/ssh/sftp";

interface PermissionsProps extends Pick<RemoteStat, "kind" | "mode"> {
  name: string;
  /** A rejection keeps the sheet open with that error. */
  submit: (mode: number) => Promise<void>;
}

const CLASSES = ["owner", "group", "others"] as const;
const RIGHTS = [
  ["read", "r"],
  ["write", "w"],
  ["execute", "x"],
] as const;

function Permissions({ name, kind, mode: initial, submit, close }: PermissionsProps & SheetProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  // `ticked` is the mode before any typing, whose special bits three digits keep.
  const [{ text, ticked }, setDraft] = useState({ text: formatOctal(initial), ticked: initial });
  const typed = parseOctal(text, ticked);
  const mode = typed ?? ticked;
  useSheetGuard(typed !== initial);

  const sending = useMutation({
    mutationFn: async () => {
      if (typed === undefined) return t("files.permissions.octalInvalid");
      await submit(typed);
      close();
    },
  });
  const send = () => {
    if (!sending.isPending) sending.mutate();
  };
  const box = (bit: number) => ({
    value: (mode & bit) !== 0,
    onChange: () => setDraft({ text: formatOctal(mode ^ bit), ticked: mode ^ bit }),
  });

  return (
    <Sheet title={t("files.permissions.title")}>
      <Fields>
        <Text tone="muted" numberOfLines={2}>{`${formatMode({ kind, mode })} ${name}`}</Text>
        <View>
          {CLASSES.map((who) => (
            <View key={who} className="flex-row items-center gap-4">
              <Text variant="label" className="flex-1">
                {t(`files.permissions.${who}`)}
              </Text>
              {RIGHTS.map(([right, letter]) => (
                <Checkbox
                  key={right}
                  label={letter}
                  name={`${t(`files.permissions.${who}`)}: ${t(`files.permissions.${right}`)}`}
                  {...box(permissionBits[who][right])}
                />
              ))}
            </View>
          ))}
          <Text variant="label" className="pt-3">
            {t("files.permissions.special")}
          </Text>
          <View className="flex-row flex-wrap gap-x-6">
            {Object.entries(specialBits).map(([label, bit]) => (
              <Checkbox key={label} label={label} {...box(bit)} />
            ))}
          </View>
        </View>
        <TextField
          label={t("files.permissions.octal")}
          help={t("files.permissions.octalHelp")}
          error={sending.isError ? errorText(sending.error) : typed === undefined ? sending.data : undefined}
          inputMode="numeric"
          selectTextOnFocus
          value={text}
          onChangeText={(changed) => setDraft({ text: changed, ticked })}
          onSubmitEditing={send}
        />
        <Button label={t("files.permissions.apply")} busy={sending.isPending} onPress={send} />
        <Button kind="secondary" label={t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showPermissions = defineSheet<PermissionsProps>(Permissions, { isConfirmation: true });
