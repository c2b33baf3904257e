import { type Href, useRouter } from "expo-router";
import { Icon } from "./icon";
import { Row, type RowProps } from "./row";

/** A row that leads to another screen. */
export function LinkRow({ href, onPress, ...row }: RowProps & { href: Href }) {
  const router = useRouter();
  return (
    <Row
      role="link"
      onPress={(event) => {
        onPress?.(event);
        router.navigate(href);
      }}
      trailing={<Icon name="chevron-right" tone="muted" size={20} />}
      {...row}
    />
  );
}
