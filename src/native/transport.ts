import { createNativeTransport } from "~/ssh/native/transport";
import { SshEngine } from "../../modules/ssh-engine";

export const transport = createNativeTransport((request) => SshEngine.call(request));
