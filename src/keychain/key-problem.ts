import { hasCode, type AppError } from "~/errors/app-error";
import { KeyTextError } from "./key-text-error";

interface KeyProblem {
  field: "privateKey" | "passphrase";
  /** The message is a key in the locales. */
  message: string;
}

/** Tells why a key was not imported, and which field is at fault. Any other error gives undefined. */
export function keyProblem(error: unknown): KeyProblem | undefined {
  if (hasCode(error, "passphraseNeeded", "wrongPassphrase")) {
    return { field: "passphrase", message: `errors.${(error as AppError).code}` };
  }
  if (error instanceof KeyTextError) return { field: "privateKey", message: `keychain.problems.${error.code}` };
  if (hasCode(error, "keyInvalid")) return { field: "privateKey", message: "keychain.problems.damaged" };
  if (hasCode(error, "keyUnsupported")) return { field: "privateKey", message: "keychain.problems.encryption" };
  return undefined;
}

/** Returns the command that turns a key with this problem into one that can be imported, if there is one. */
export function conversionCommand(message: string | undefined, keyText: string): string | undefined {
  switch (message) {
    case "keychain.problems.putty":
    case "keychain.problems.sshCom":
      return "puttygen KEY -O private-openssh -o NEW_KEY";
    case "keychain.problems.der":
      return "openssl pkey -inform DER -in KEY -out NEW_KEY";
    case "keychain.problems.explicitCurve":
      return "openssl ec -param_enc named_curve -in KEY -out NEW_KEY";
    case "keychain.problems.encryption":
      return keyText.includes("OPENSSH")
        ? "cp KEY NEW_KEY && ssh-keygen -p -f NEW_KEY"
        : "openssl pkcs8 -topk8 -v2 aes-256-cbc -in KEY -out NEW_KEY";
  }
  return undefined;
}
