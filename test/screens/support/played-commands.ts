import { FakeCommand } from "../../fakes/transport-command";

/** The real engine's handles are positive. */
let nextHandle = -1000;

/** Answers the engine's calls about commands with `FakeCommand`s. It gives undefined for any other call. */
export function playCommands(onCommand: (command: FakeCommand) => void) {
  const commands = new Map<number, FakeCommand>();

  async function start(text: string) {
    const handle = nextHandle--;
    onCommand(commands.set(handle, new FakeCommand(text)).get(handle));
    return { handle };
  }

  async function call(command: FakeCommand, method: string, params) {
    if (method === "close") await command.close();
    for (const chunk of params.chunks ?? []) await command.write(Buffer.from(chunk, "base64"));
    if (method !== "read") return null;
    const output = await command.read();
    if ("exitCode" in output) return { value: { exit: output } };
    const [stdout, stderr] = [output.stdout, output.stderr].map((bytes) => Buffer.from(bytes).toString("base64"));
    return { value: { stdout, stderr } };
  }

  return ({ method, handle, params }) => {
    if (method === "program.start" && !params.terminal) return start(params.command);
    const command = commands.get(handle || params?.handle);
    return command && call(command, method, params);
  };
}
