import { onTestFinished } from "vitest";
import { Sampler } from "~/status/sampler";
import { createTestCore } from "../fakes/core";
import { addServerHost } from "../harness";
import { forTest } from "../harness/lifetimes";
import { startStatusMachine } from "../harness/status-machine";

/** A FUSE mount whose server never reads holds up every call, as NFS does when its server has gone. */
export const HANG_A_MOUNT = `mkdir -p /srv/nas/hung; exec 3<>/dev/fuse
    mount -i -t fuse -o fd=3,rootmode=40000,user_id=1000,group_id=1000 nas /srv/nas/hung; sleep 600 >/dev/null 2>&1 &`;

export async function connectToMachine(engine, options: Parameters<typeof startStatusMachine>[0] = {}) {
  const machine = await forTest(startStatusMachine(options));
  return { machine, ...(await connectTo(engine, machine)) };
}

export async function connectTo({ transport }, server) {
  const core = createTestCore({ transport });
  const connection = core.connections.of(await addServerHost(core, server));
  onTestFinished(() => connection.close());
  const ssh = await connection.lease({ purpose: "job" }).whenOpen();
  const sampling = new AbortController();
  return {
    core,
    connection,
    ssh,
    sampler: new Sampler(connection, sampling.signal),
    stopSampling: () => sampling.abort(),
  };
}
