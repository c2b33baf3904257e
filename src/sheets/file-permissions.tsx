import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/button";
import { Checkbox } from "~/components/checkbox";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { Text } from "~/components/text";
import { TextField } from "~/components/text-field";
import { formatMode, formatOctal, parseOctal, permissionBits, specialBits } from "~/files/mode";
import { useErrorText } from "~/hooks/use-error-text";
import type { RemoteStat } from "~/ssh/sftp";
import { defineSheet, type SheetProps } from "./registry";

interface PermissionsProps extends Pick<RemoteStat, "kind" | "mode"> {
  name: string;
  /** A rejection keeps the sheet open with that error. */
  submit: (mode: number) => Promise<void>;
}

const CLASSES = ["owner", "group", "others"] as const;
const RIGHTS = ["read", "write", "execute"] as const;

function Permissions({ name, kind, mode: initial, submit, close }: PermissionsProps & SheetProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  // `ticked` is the mode before any typing, whose special bits three digits keep.
  const [{ text, ticked }, setDraft] = useState({ text: formatOctal(initial), ticked: initial });
  const typed = parseOctal(text, ticked);
  const mode = typed ?? ticked;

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
    className: "min-w-[27%]",
  });

  return (
    <Sheet title={t("files.permissions.title")}>
      <Fields>
        <Text tone="muted" numberOfLines={2}>{`${formatMode({ kind, mode })} ${name}`}</Text>
        <View className="gap-1">
          {CLASSES.map((who) => (
            <BitGroup key={who} label={t(`files.permissions.${who}`)}>
              {RIGHTS.map((right) => (
                <Checkbox
                  key={right}
                  label={t(`files.permissions.${right}`)}
                  name={`${t(`files.permissions.${who}`)}: ${t(`files.permissions.${right}`)}`}
                  {...box(permissionBits[who][right])}
                />
              ))}
            </BitGroup>
          ))}
          <BitGroup label={t("files.permissions.special")}>
            {Object.entries(specialBits).map(([label, bit]) => (
              <Checkbox key={label} label={label} {...box(bit)} />
            ))}
          </BitGroup>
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

function BitGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}

export const showPermissions = defineSheet<PermissionsProps>(Permissions);
