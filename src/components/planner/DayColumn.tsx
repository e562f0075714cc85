import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { PlanDay } from '../../types/plan';
import { RecipeThumbnail } from '../cookbook/RecipeThumbnail';
import { Icon, Touchable } from '../ui';
import { DayLabel, describeDay } from './DayLabel';
import { useDropTarget } from './dropTargets';
import { useDropHighlight } from './useDropHighlight';

interface DayColumnProps {
  day: PlanDay;
  isToday: boolean;
  isSelected: boolean;
  isEditable: boolean;
  onPress: () => void;
}

export const COLUMN_MARGIN = 2;
const PICTURE_GRID_HEIGHT = 54;

/** One of the week's seven columns: a date above small pictures of its dishes. */
export function DayColumn({
  day,
  isToday,
  isSelected,
  isEditable,
  onPress,
}: DayColumnProps): ReactElement {
  const styles = useStyles();
  const targetRef = useDropTarget(day);
  const highlightStyle = useDropHighlight(day.date);
  const isEmpty = day.entries.length === 0;
  const gridColumnCount = day.entries.length > 2 ? 2 : 1;
  const pictureSize = {
    width: `${100 / gridColumnCount}%`,
    height: PICTURE_GRID_HEIGHT / Math.ceil(day.entries.length / gridColumnCount),
  } as const;

  return (
    <View ref={targetRef} style={styles.target}>
      <Touchable
        aria-label={describeDay(day, isToday)}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={styles.button}
      >
        <View
          style={[
            styles.column,
            isEmpty && (isEditable ? styles.emptyColumn : styles.readOnlyEmptyColumn),
            isSelected && styles.selectedColumn,
            highlightStyle,
          ]}
        >
          <DayLabel date={day.date} isToday={isToday} />
          <View style={styles.pictureGrid}>
            {isEmpty && isEditable && <Icon name="add" size={20} color="secondary" />}
            {day.entries.map(({ id, recipe }) => (
              <RecipeThumbnail key={id} recipe={recipe} style={[styles.picture, pictureSize]} />
            ))}
          </View>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    target: { flex: 1 },
    button: { paddingHorizontal: COLUMN_MARGIN, paddingTop: spacing.xs, paddingBottom: 10 },
    column: {
      gap: spacing.xs,
      paddingTop: spacing.xs,
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.md,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    emptyColumn: { borderStyle: 'dashed', backgroundColor: colors.background },
    readOnlyEmptyColumn: { borderColor: colors.divider, backgroundColor: colors.background },
    selectedColumn: {
      borderStyle: 'solid',
      borderColor: colors.ink,
      backgroundColor: colors.highlight,
    },
    pictureGrid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      justifyContent: 'center',
      height: PICTURE_GRID_HEIGHT,
    },
    picture: { flexGrow: 1 },
  })
);
