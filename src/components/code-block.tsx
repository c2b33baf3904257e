import { View } from "react-native";
import { Text } from "./text";

/** Text to be read exactly as it is: a command, a public key, a server's words. */
export function CodeBlock({ children }: { children: string }) {
  return (
    <View className="rounded-lg bg-wash p-3">
      <Text selectable variant="detail" tone="ink">
        {children}
      </Text>
    </View>
  );
}
