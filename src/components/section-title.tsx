import { Text } from "./text";

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="strong" className="px-4 pb-1 pt-5">
      {children}
    </Text>
  );
}
