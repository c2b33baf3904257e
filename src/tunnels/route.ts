import { formatEndpoint } from "~/addresses/address";
import type { ForwardRequest } from "~/ssh/forward";

const HTTPS_PORTS = [443, 8443, 9443];

/** Gives what the engine needs of a tunnel, and nothing else. */
export function requestOf(tunnel: ForwardRequest): ForwardRequest {
  const { type, bindPort } = tunnel;
  return type === "dynamic"
    ? { type, bindPort }
    : { type, bindPort, destHost: tunnel.destHost, destPort: tunnel.destPort };
}

/** Gives a text such as `8080 → localhost:80`. A long host loses its middle, so that the port shows. */
export function formatRoute(tunnel: ForwardRequest): string {
  if (tunnel.type === "dynamic") return `${tunnel.bindPort} → SOCKS5`;
  const host = tunnel.destHost.replace(/^(.{14}).{6,}(.{5})$/, "$1…$2");
  return `${tunnel.bindPort} → ${formatEndpoint(host, tunnel.destPort)}`;
}

/** A tunnel with no name goes by its route. */
export function tunnelTitle(tunnel: ForwardRequest & { name?: string }): string {
  return tunnel.name ?? formatRoute(tunnel);
}

/** Says where a tunnel's clients connect: on the server for a remote tunnel, else on the device. */
export function listenAddress({ bindPort }: ForwardRequest): string {
  return formatEndpoint("127.0.0.1", bindPort);
}

/** Gives undefined for the types that the device's browser cannot open. */
export function browserUrl(tunnel: ForwardRequest): string | undefined {
  if (tunnel.type !== "local") return undefined;
  return `${HTTPS_PORTS.includes(tunnel.destPort) ? "https" : "http"}://${listenAddress(tunnel)}/`;
}
