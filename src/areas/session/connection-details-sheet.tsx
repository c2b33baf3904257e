import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useTranslation } from "react-i18next";
import { formatAddress } from "~/addresses/address";
import { Banner } from "~/components/banner";
import { Button } from "~/components/button";
import { Fact } from "~/components/fact";
import { Fields } from "~/components/fields";
import { Sheet } from "~/components/sheet";
import { defineSheet, type SheetProps } from "~/components/sheets/registry";
import { hasCode } from "~/errors/app-error";
import { useErrorText } from "~/hooks/use-error-text";
import { useFormat } from "~/hooks/use-format";
import { CONNECT_TIMEOUT_MS } from "~/connections/dialer";
import type { Session } from "~/session/session";
import type { SshConnection } from "~/ssh/transport";

interface DetailsProps {
  session: Session;
  connection: SshConnection;
}

function ConnectionDetails({ session, connection, close }: DetailsProps & SheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const sheet = useId();
  const details = useQuery({ queryKey: ["details", sheet], queryFn: () => connection.details(), gcTime: 0 });
  const roundTrip = useQuery({
    queryKey: ["round-trip", sheet],
    queryFn: async () => Math.ceil(await connection.probe(CONNECT_TIMEOUT_MS)),
    refetchInterval: ({ state: { error } }) => (!error || hasCode(error, "stalled")) && 2000,
    gcTime: 0,
  });
  const facts = [
    ["address", formatAddress(session.host)],
    ["started", format.dateTime(session.startedAt)],
    ["terminalOver", session.shell?.mosh ? "Mosh" : "SSH"],
    ["roundTrip", roundTrip.isSuccess ? t("session.details.milliseconds", { ms: roundTrip.data }) : undefined],
    ["serverVersion", details.data?.serverVersion],
    ["keyExchange", details.data?.keyExchange],
    ["cipher", details.data?.cipher],
    ["hostKey", `${details.data?.hostKeyAlgorithm ?? connection.hostKey.algo}\n${connection.hostKey.fingerprint}`],
  ] as const;

  return (
    <Sheet title={t("session.details.title")}>
      {roundTrip.isError ? <Banner text={errorText(roundTrip.error)} /> : null}
      <Fields>
        {facts.map(([name, value = "…"]) => (
          <Fact key={name} name={t(`session.details.${name}`)} value={value} />
        ))}
        <Button kind="secondary" label={t("common.close")} onPress={() => close()} />
      </Fields>
    </Sheet>
  );
}

export const showConnectionDetails = defineSheet<DetailsProps>(ConnectionDetails);
