import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import type { SearchField, SearchGroup, SearchResult } from '../../types/search';
import { Button, Text } from '../ui';
import { SearchResultRow } from './SearchResultRow';

const GROUP_TITLES: Record<SearchField, string> = {
  title: 'In the title',
  tag: 'In the tags',
  ingredient: 'In the ingredients',
  transcript: 'In the transcript',
};

interface SearchResultListProps {
  /** A change resets the scroll offset. */
  query: string;
  groups: SearchGroup[];
  emptyState: ReactElement;
  onShowMore: () => void;
}

export function SearchResultList({
  query,
  groups,
  emptyState,
  onShowMore,
}: SearchResultListProps): ReactElement {
  const listRef = useRef<SectionList<SearchResult, SearchGroup>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <SectionList
      ref={listRef}
      sections={groups.map((group) => ({ ...group, key: group.field, data: group.results }))}
      keyExtractor={(result) => result.recipe.id}
      renderSectionHeader={({ section }) => (
        <Text role="heading" variant="heading" style={styles.groupTitle}>
          {GROUP_TITLES[section.field]}
        </Text>
      )}
      renderItem={({ item, section }) => <SearchResultRow field={section.field} result={item} />}
      renderSectionFooter={({ section }) =>
        section.hasMore ? (
          <Button
            label="Show more"
            variant="plain"
            size="small"
            icon="chevron-down"
            onPress={onShowMore}
          />
        ) : null
      }
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  groupTitle: { paddingVertical: spacing.sm },
});
