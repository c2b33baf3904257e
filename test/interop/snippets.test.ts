import { describe } from "vitest";
import { testQuoting } from "../harness/quoting-properties";

describe.each(["zsh", "zsh with options", "fish"] as const)("variables in %s", (shell) => testQuoting(shell));
