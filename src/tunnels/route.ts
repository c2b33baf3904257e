import { formatEndpoint } from "~/addresses/address";
import type { ForwardRequest } from "~/ssh/forward";

const HTTPS_PORTS = [443, 8443, 9443];

/** What the engine needs of a tunnel, and nothing else. */
export function requestOf(tunnel: ForwardRequest): ForwardRequest {
  const { type, bindPort } = tunnel;
  return type === "dynamic"
    ? { type, bindPort }
    : { type, bindPort, destHost: tunnel.destHost, destPort: tunnel.destPort };
}

/** `8080 → localhost:80`, which serves as the tunnel's name. A long host loses its middle, so that the port shows. */
export function formatRoute(tunnel: ForwardRequest): string {
  if (tunnel.type === "dynamic") return `${tunnel.bindPort} → SOCKS5`;
  const host = tunnel.destHost.replace(/^(.{14}).{6,}(.{5})$/, "$1…$2");
  return `${tunnel.bindPort} → ${formatEndpoint(host, tunnel.destPort)}`;
}

/** Where its clients connect: on the server for a remote tunnel, else on the device. */
export function listenAddress({ bindPort }: ForwardRequest): string {
  return formatEndpoint("127.0.0.1", bindPort);
}

/** Undefined for the types that the device's browser cannot open. */
export function browserUrl(tunnel: ForwardRequest): string | undefined {
  if (tunnel.type !== "local") return undefined;
  return `${HTTPS_PORTS.includes(tunnel.destPort) ? "https" : "http"}://${listenAddress(tunnel)}/`;
}
