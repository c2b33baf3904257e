import { Platform } from "react-native";
import { createNativeTransport } from "~/ssh/native/transport";
import { SshEngine } from "../../modules/ssh-engine";
import { activity } from "./activity";
import { withLocalNetworkRedial } from "./local-network";

const engine = createNativeTransport((request) => SshEngine.call(request));

export const transport = Platform.OS === "ios" ? withLocalNetworkRedial(engine, activity) : engine;
