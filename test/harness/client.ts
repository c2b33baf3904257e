import type { AuthAnswer, ConnectOptions, SshShell, SshTransport } from "~/ssh/transport";

type Login = { host: string; port: number; username: string } & ({ password: string } | { privateKey: string });

/** Connects to one of the harness's servers, accepts its host key and signs in with its own key or password. */
export async function signIn(transport: SshTransport, login: Login, options: Partial<ConnectOptions> = {}) {
  const { host, port, username } = login;
  const connection = await transport.connect({ host, port, username, timeoutMs: 30_000, keepAliveSec: 0, ...options });
  const answer: AuthAnswer =
    "privateKey" in login
      ? { kind: "publickey", privateKey: login.privateKey }
      : { kind: "password", password: login.password };

  let step = await connection.verifyHostKey();
  if (step.kind !== "done") step = await connection.authenticate(answer);
  if (step.kind !== "done") throw new Error(`Not signed in: ${JSON.stringify(step)}`);
  return connection;
}

/** Reads until the output holds `expected`, and returns all that it read. */
export async function readUntil(shell: SshShell, expected: string | RegExp) {
  const decoder = new TextDecoder();
  let output = "";
  while (!(typeof expected === "string" ? output.includes(expected) : expected.test(output))) {
    const chunk = await shell.read();
    if (!("base64" in chunk)) throw new Error(`The shell ended without printing ${expected}:\n${output}`);
    output += decoder.decode(Buffer.from(chunk.base64, "base64"), { stream: true });
  }
  return output;
}
