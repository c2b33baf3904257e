import { FlatList } from "react-native";
import { Chip } from "~/components/chip";

interface TagChipsProps {
  tags: readonly string[];
  isSelected: (tag: string) => boolean;
  onPress: (tag: string) => void;
}

export function TagChips({ tags, isSelected, onPress }: TagChipsProps) {
  return (
    <FlatList
      horizontal
      data={tags}
      keyExtractor={(tag) => tag}
      renderItem={({ item }) => <Chip label={item} selected={isSelected(item)} onPress={() => onPress(item)} />}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2"
    />
  );
}
