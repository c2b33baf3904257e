import type { FakeCommand } from "./transport-command";

/** Gives an `onCommand` that plays the script which takes a command on its input. `run` is called once that has come. */
export function playFleetScript(run: (command: FakeCommand) => void) {
  return (command: FakeCommand) => {
    command.print("whelk-waiting");
    command.onInput = (line) => (line === "\n" ? command.exit(143) : run(command));
  };
}
