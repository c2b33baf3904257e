import { expect, it } from "vitest";

import { freePort } from "../harness";
import { describeContract } from "./worlds";

const ignore = () => {};

describeContract("forwards", (world) => {
  it.each([
    ["local", "portInUse"],
    ["dynamic", "portInUse"],
    ["remote", "remoteBindRefused"],
  ] as const)("refuses a %s port that is taken, until it is given up", async (type, code) => {
    const server = await world.serve();
    const connection = await world.signIn(server);
    const request = { type, bindPort: await freePort(), destHost: "127.0.0.1", destPort: server.port };
    const first = await connection.forward(request, ignore);
    await expect(connection.forward(request, ignore)).rejects.toThrow(code);
    await first.close();
    await expect(connection.forward(request, ignore)).resolves.toBeDefined();
  });

  it("frees the device's port by the time that its connection has ended", async () => {
    const [server, other] = await Promise.all([world.serve(), world.serve()]);
    const [lost, closed, last] = await Promise.all([world.signIn(server), world.signIn(other), world.signIn(other)]);
    const request = { type: "dynamic", bindPort: await freePort() } as const;
    await lost.forward(request, ignore);
    server.drop();
    await lost.ended;
    await closed.forward(request, ignore);
    await closed.close();
    await expect(last.forward(request, ignore)).resolves.toBeDefined();
  });
});
