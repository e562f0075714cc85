import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchResults } from '../../../src/components/search/SearchResults';
import { Screen, SearchField, TabHeader } from '../../../src/components/ui';
import { spacing } from '../../../src/theme';

export default function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <Screen isScrollable={false} header={<TabHeader title="Search" />}>
      <View style={styles.field}>
        <SearchField label="Search recipes" value={query} onChangeText={setQuery} />
      </View>
      <SearchResults query={query.trim()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
