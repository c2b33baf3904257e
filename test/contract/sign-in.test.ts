import { expect, it } from "vitest";

import { describeContract, PASSWORD } from "./worlds";

const code = { name: "", instruction: "", questions: [{ text: "Code: ", echo: false }] };
const token = {
  name: "Token",
  instruction: "Read your token",
  questions: [
    { text: "Serial: ", echo: true },
    { text: "PIN: ", echo: false },
  ],
};

describeContract("signing in", (world) => {
  it("shows the banner once, and takes another password after a refusal", async () => {
    const server = await world.serve({ banner: "Authorized use only\n" });
    const connection = await world.connect(server);
    const choice = { kind: "choose", methods: ["password"] };
    const banners = [];
    expect(await connection.verifyHostKey((text) => void banners.push(text))).toEqual(choice);
    const refusal = await connection.authenticate({ kind: "password", password: "wrong" });
    expect(refusal).toEqual({ ...choice, previous: "refused" });
    expect(await connection.authenticate({ kind: "password", password: PASSWORD })).toEqual({ kind: "done" });
    await expect.poll(server.attempts).toEqual(["none", "password", "password"]);
    expect(banners).toEqual(["Authorized use only\n"]);
  });

  it("is done at once on a server that asks for nothing", async () => {
    const connection = await world.connect(await world.serve({ auth: [] }));
    expect(await connection.verifyHostKey()).toEqual({ kind: "done" });
    await expect(connection.verifyHostKey()).rejects.toThrow("badRequest");
  });

  it("takes a key and then two rounds of questions", async () => {
    const { privateKey, publicKey } = await world.keys.generate({ algo: "ed25519", passphrase: "open" });
    const stranger = await world.keys.generate({ algo: "ed25519" });
    const rounds = [
      { challenge: token, responses: ["77", "1234"] },
      { challenge: code, responses: ["000111"] },
    ];
    const auth = [["publickey" as const], ["keyboard-interactive" as const]];
    const connection = await world.connect(await world.serve({ auth, publicKey, rounds }));
    const respond = (...responses: string[]) => connection.authenticate({ kind: "responses", responses });

    expect(await connection.verifyHostKey()).toEqual({ kind: "choose", methods: ["publickey"] });
    expect(await connection.authenticate({ kind: "publickey", ...stranger })).toMatchObject({ previous: "refused" });
    await expect(connection.authenticate({ kind: "publickey", privateKey })).rejects.toThrow("passphraseNeeded");
    expect(await connection.authenticate({ kind: "publickey", privateKey, passphrase: "open" })).toEqual({
      kind: "choose",
      methods: ["keyboard-interactive"],
      previous: "partial",
    });

    await connection.authenticate({ kind: "keyboard-interactive" });
    expect(await respond("77", "wrong")).toMatchObject({ kind: "choose", previous: "refused" });
    expect(await connection.authenticate({ kind: "keyboard-interactive" })).toEqual({ kind: "challenge", ...token });
    await expect(respond("77")).rejects.toThrow("badRequest");
    expect(await respond("77", "1234")).toEqual({ kind: "challenge", ...code });
    expect(await respond("000111")).toEqual({ kind: "done" });
  });

  it("fails when the server has had enough", async () => {
    const connection = await world.connect(await world.serve());
    await connection.verifyHostKey();
    const guess = async () => {
      for (let count = 0; count < 10; count++) await connection.authenticate({ kind: "password", password: "wrong" });
    };
    await expect(guess()).rejects.toThrow("authFailed");
    expect((await connection.ended).code).toBe("authFailed");
  });

  it("does not mistake a dropped link for a refusal", async () => {
    const server = await world.serve();
    const [atHostKey, atPassword] = await Promise.all([world.connect(server), world.connect(server)]);
    await atPassword.verifyHostKey();
    server.drop();
    await expect(atPassword.authenticate({ kind: "password", password: PASSWORD })).rejects.toThrow("connectionLost");
    await expect(atHostKey.verifyHostKey()).rejects.toThrow("connectionLost");
  });
});
