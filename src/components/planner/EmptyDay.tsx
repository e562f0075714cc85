import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { CalendarDate } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { Icon, Text, Touchable } from '../ui';
import { DISH_CARD_HEIGHT } from './DishCard';

interface EmptyDayProps {
  date: CalendarDate;
  isEditable: boolean;
  onAddDish: () => void;
}

export function EmptyDay({ date, isEditable, onAddDish }: EmptyDayProps): ReactElement {
  const styles = useStyles();
  if (!isEditable) {
    return (
      <View style={styles.slot}>
        <Text color="secondary">Nothing planned</Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Add a dish to ${formatDate(date, 'weekday')}`}
      onPress={() => onAddDish()}
      style={[styles.slot, styles.editableSlot]}
    >
      <Icon name="add" size={20} color="secondary" />
      <Text color="secondary">Add a dish</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    slot: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      minHeight: DISH_CARD_HEIGHT,
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: radius.md,
      borderColor: colors.divider,
    },
    editableSlot: { borderStyle: 'dashed', borderColor: colors.secondary },
  })
);
