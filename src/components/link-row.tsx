import { type Href, useRouter } from "expo-router";
import { Icon } from "./icon";
import { Row, type RowProps } from "./row";
import { Text } from "./text";

interface LinkRowProps extends RowProps {
  href: Href;
  /** A word or a count for what is set there. Zero is not shown. */
  value?: string | number;
}

/** A row that leads to another screen. */
export function LinkRow({ href, value, onPress, ...row }: LinkRowProps) {
  const router = useRouter();
  return (
    <Row
      role="link"
      onPress={(event) => {
        onPress?.(event);
        router.navigate(href);
      }}
      trailing={
        <>
          {value ? (
            <Text variant="detail" className="-mr-2">
              {value}
            </Text>
          ) : null}
          <Icon name="chevron-right" tone="muted" size={20} />
        </>
      }
      {...row}
    />
  );
}
