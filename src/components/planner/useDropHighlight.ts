import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import type { CalendarDate } from '../../types/plan';
import { isDropRejected, useDragStore } from './dragState';

/** Returns the colors that mark `date` while a dish is dragged over it. */
export function useDropHighlight(date: CalendarDate): StyleProp<ViewStyle> {
  const styles = useStyles();
  return useDragStore(
    (state) =>
      state.targetDay?.date === date && (isDropRejected(state) ? styles.rejected : styles.accepted)
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    accepted: { borderColor: colors.ink, backgroundColor: colors.highlight },
    rejected: { borderColor: colors.danger, backgroundColor: colors.dangerSurface },
  })
);
