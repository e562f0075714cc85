import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, MAX_FONT_SCALE, radius } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

export interface Tab {
  routeName: string;
  label: string;
  icon: 'book' | 'search' | 'calendar' | 'menu';
}

interface TabBarItemProps {
  tab: Tab;
  isSelected: boolean;
  /** Shown as a dot on the icon, and read by screen readers. */
  badgeLabel?: string;
  onPress: () => void;
}

export function TabBarItem({
  tab,
  isSelected,
  badgeLabel,
  onPress,
}: TabBarItemProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'ink' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      aria-valuetext={badgeLabel}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} color={color} />
        {badgeLabel !== undefined && <View style={styles.badge} />}
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    item: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
    indicator: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 52,
      height: 30,
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
    badge: {
      position: 'absolute',
      top: 0,
      right: 6,
      width: 10,
      height: 10,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
    selectedIndicator: { backgroundColor: colors.highlight },
  })
);
