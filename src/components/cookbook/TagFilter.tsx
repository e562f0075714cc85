import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../ui';

interface TagFilterProps {
  tags: string[];
  selectedTag: string | null;
  onChange: (tag: string | null) => void;
}

export function TagFilter({ tags, selectedTag, onChange }: TagFilterProps): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={tags}
      keyExtractor={(tag) => tag}
      ListHeaderComponent={
        <Chip label="All" isSelected={selectedTag === null} onPress={() => onChange(null)} />
      }
      renderItem={({ item: tag }) => (
        <Chip
          label={tag}
          aria-label={`Filter by ${tag}`}
          isSelected={tag === selectedTag}
          onPress={() => onChange(tag === selectedTag ? null : tag)}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the chips scroll to the edges of the screen.
  list: { marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
