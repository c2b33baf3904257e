import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../button";
import { Fields } from "../fields";
import { Sheet } from "../sheet";
import { Text } from "../text";
import { defineSheet, type SheetProps } from "./registry";

interface ConfirmProps {
  title: string;
  message: string;
  /** Shown under the message, such as a `CodeBlock` of what is about to run. */
  detail?: ReactNode;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

function Confirm({ title, message, detail, confirm, cancel, destructive, close }: ConfirmProps & SheetProps<true>) {
  const { t } = useTranslation();
  return (
    <Sheet title={title}>
      <Fields>
        <Text tone="muted">{message}</Text>
        {detail}
        <Button kind={destructive ? "danger" : "primary"} label={confirm} onPress={() => close(true)} />
        <Button kind="secondary" label={cancel ?? t("common.cancel")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showConfirm = defineSheet<ConfirmProps, true>(Confirm, { isConfirmation: true });
