import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../services/device/billing';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Badge, Icon, Text, Touchable } from '../ui';

const PERIOD_LABELS: Record<Product['period'], string> = { month: 'Monthly', year: 'Yearly' };

interface ProductOptionProps {
  product: Product;
  savingPercentage: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function formatPrice({ localizedPrice, period }: Product): string {
  return `${localizedPrice} a ${period}`;
}

export function ProductOption({
  product,
  savingPercentage,
  isSelected,
  onSelect,
}: ProductOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onSelect}
    >
      <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
      <View style={styles.content}>
        <View>
          <Text variant="bodySmall" color="secondary">
            {PERIOD_LABELS[product.period]}
          </Text>
          <Text variant="label">{formatPrice(product)}</Text>
        </View>
        {savingPercentage > 0 && <Badge label={`Save ${savingPercentage}%`} tone="warning" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 2,
      borderRadius: radius.lg,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.ink },
    content: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
  })
);
