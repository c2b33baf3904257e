import { expect, it } from "vitest";

import { describeContract } from "./worlds";

describeContract("key tools", (world) => {
  it("opens a key that it made, and ignores a needless passphrase", async () => {
    const { privateKey, ...info } = await world.keys.generate({ algo: "ed25519" });
    expect(info).toEqual({
      algo: "ed25519",
      publicKey: expect.stringMatching(/^ssh-ed25519 [\w+/]{68}$/),
      fingerprint: expect.stringMatching(/^SHA256:[\w+/]{43}$/),
      encrypted: false,
    });
    expect(await world.keys.inspect(privateKey, "needless")).toEqual(info);
    await expect(world.keys.inspect(privateKey.slice(0, 200))).rejects.toThrow("keyInvalid");
    await expect(world.keys.inspect(info.publicKey)).rejects.toThrow("keyInvalid");
  });

  it("tells a missing passphrase from a wrong one", async () => {
    const { privateKey, ...info } = await world.keys.generate({ algo: "rsa", passphrase: "right" });
    expect(info).toMatchObject({ algo: "rsa", encrypted: true });
    await expect(world.keys.inspect(privateKey)).rejects.toThrow("passphraseNeeded");
    await expect(world.keys.inspect(privateKey, "wrong")).rejects.toThrow("wrongPassphrase");
    expect(await world.keys.inspect(privateKey, "right")).toEqual(info);
  });

  it("derives 32 bytes that depend on the passphrase and the salt alone", async () => {
    const derive = (passphrase: string, byte: number) => world.keys.derive(passphrase, new Uint8Array(16).fill(byte));
    const key = await derive("one", 1);
    expect(key).toHaveLength(32);
    expect(await derive("one", 1)).toEqual(key);
    expect(await derive("two", 1)).not.toEqual(key);
    expect(await derive("one", 2)).not.toEqual(key);
    await expect(world.keys.derive("one", new Uint8Array(15))).rejects.toThrow("badRequest");
  });
});
