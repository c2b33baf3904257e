import { z } from "zod";
import { parseAddress } from "~/addresses/address";
import { typedNumber } from "~/store/fields";
import { type Tunnel, tunnelSchema } from "~/store/tunnels";

const [fixed, dynamic] = tunnelSchema.options;
const bindPort = typedNumber(fixed.shape.bindPort);

const rules = z.discriminatedUnion("type", [
  fixed.omit({ hostId: true }).extend({ bindPort, destPort: typedNumber(fixed.shape.destPort) }),
  dynamic.omit({ hostId: true }).extend({ bindPort }),
]);

export type TunnelFormValues = Pick<Tunnel, "id" | "type" | "autoStart"> &
  Record<"name" | "bindPort" | "destHost" | "destPort", string>;

/** This reads a tunnel as it was typed, without its host. A dynamic tunnel ignores the destination fields. */
export const tunnelFormSchema = z.preprocess(
  ({ name, ...values }: TunnelFormValues) => ({
    ...values,
    ...(name.trim() && { name }),
    ...parseTunnelDestination(values.destHost),
  }),
  rules,
);

/** Fills the form for `tunnel`, or for a new tunnel with this id. */
export function tunnelFormValues(id: string, tunnel?: Tunnel): TunnelFormValues {
  const destination = tunnel?.type === "dynamic" ? undefined : tunnel;
  return {
    id,
    name: tunnel?.name ?? "",
    type: tunnel?.type ?? "local",
    bindPort: String(tunnel?.bindPort ?? ""),
    destHost: destination?.destHost ?? "localhost",
    destPort: String(destination?.destPort ?? ""),
    autoStart: tunnel?.autoStart ?? false,
  };
}

/** Reads `db`, `db:5432`, `[::1]:80`, or a URL of any scheme. It validates nothing. */
export function parseTunnelDestination(text: string): { destHost: string; destPort?: string } {
  const { host, port } = parseAddress(text.replace(/^\s*[\w+.:-]+:\/\//, "ssh://"));
  return { destHost: host, ...(port && { destPort: port }) };
}
