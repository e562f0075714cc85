import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftActions, useDraftSummaries } from '../../hooks/dictation/useDrafts';
import { createThemedStyles, spacing } from '../../theme';
import type { DraftSummary } from '../../types/draft';
import { Button, Icon, IconButton, ListGroup, Text, Touchable } from '../ui';

/** Offers to resume the unsaved recipes. Renders nothing if there are none. */
export function DraftBanner(): ReactElement | null {
  const { data: drafts = [] } = useDraftSummaries();
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) return null;

  const visibleDrafts = isExpanded ? drafts : drafts.slice(0, 1);
  const hiddenCount = drafts.length - visibleDrafts.length;
  return (
    <ListGroup>
      {visibleDrafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

function DraftRow({ draft }: { draft: DraftSummary }): ReactElement {
  const styles = useStyles();
  const { discardDraft } = useDraftActions();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => router.navigate(`/review/${draft.id}`)} style={styles.summary}>
        <Icon name={draft.source === 'dictated' ? 'mic-outline' : 'create-outline'} />
        <View style={styles.text}>
          <Text variant="label">Finish your recipe</Text>
          <Text variant="bodySmall" numberOfLines={1}>
            {draft.excerpt || 'No title yet'}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label="Discard draft"
        onPress={() => discardDraft(draft.id)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.xs,
      backgroundColor: colors.accentSurface,
    },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 12 },
    text: { flex: 1 },
  })
);
