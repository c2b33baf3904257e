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

  it("puts a plain key under a passphrase", async () => {
    const plain = await world.keys.generate({ algo: "ed25519" });
    const { privateKey } = await world.keys.encrypt(plain.privateKey, "right");
    await expect(world.keys.inspect(privateKey)).rejects.toThrow("passphraseNeeded");
    expect(await world.keys.inspect(privateKey, "right")).toMatchObject({
      publicKey: plain.publicKey,
      encrypted: true,
    });
  });

  it("derives bytes that depend on the passphrase and the salt", async () => {
    const settings = { variant: "argon2id", passes: 1, memoryKiB: 1024, lanes: 1, length: 32 } as const;
    const derive = (passphrase: string, byte: number) =>
      world.keys.derive(passphrase, new Uint8Array(16).fill(byte), settings);
    const key = await derive("one", 1);
    expect(key).toHaveLength(32);
    expect(await derive("one", 1)).toEqual(key);
    expect(await derive("two", 1)).not.toEqual(key);
    expect(await derive("one", 2)).not.toEqual(key);
    await expect(world.keys.derive("one", new Uint8Array(15), settings)).rejects.toThrow("badRequest");
  });
});
