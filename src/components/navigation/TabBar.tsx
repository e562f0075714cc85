import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIncomingRequestCount } from '../../hooks/friends/useFriends';
import { useCookbookHouseholdId } from '../../hooks/recipe/useCookbookHouseholdId';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { openRecipeCreation } from '../../utils/navigation';
import { Icon, Touchable } from '../ui';
import { TabBarItem, type Tab } from './TabBarItem';

const LEADING_TABS: Tab[] = [
  { routeName: 'index', label: 'Cookbook', icon: 'book' },
  { routeName: 'search', label: 'Search', icon: 'search' },
];

const TRAILING_TABS: Tab[] = [
  { routeName: 'planner', label: 'Planner', icon: 'calendar' },
  { routeName: 'menu', label: 'Menu', icon: 'menu' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  const cookbookHouseholdId = useCookbookHouseholdId();
  const requestCount = useIncomingRequestCount();
  const selectedRouteName = state.routes[state.index]?.name;
  const visibleHouseholdId = selectedRouteName === 'index' ? cookbookHouseholdId : null;
  const menuBadgeLabel = requestCount > 0 ? formatCount(requestCount, 'friend request') : undefined;

  function renderTab(tab: Tab): ReactElement | null {
    const route = state.routes.find(({ name }) => name === tab.routeName);
    if (!route) return null;
    return (
      <TabBarItem
        key={route.key}
        tab={tab}
        isSelected={route.name === selectedRouteName}
        badgeLabel={route.name === 'menu' ? menuBadgeLabel : undefined}
        onPress={() => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }}
      />
    );
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.tabGroup}>{LEADING_TABS.map(renderTab)}</View>
      <Touchable
        aria-label="Dictate a recipe"
        onPress={() => openRecipeCreation('/dictate', visibleHouseholdId)}
        style={styles.microphoneButton}
      >
        <Icon name="mic" size={32} color="onAccent" />
      </Touchable>
      <View style={styles.tabGroup}>{TRAILING_TABS.map(renderTab)}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
    tabGroup: { flex: 1, flexDirection: 'row' },
    microphoneButton: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 64,
      height: 64,
      marginTop: -14,
      marginHorizontal: spacing.xs,
      borderWidth: 1,
      borderRadius: radius.pill,
      borderColor: colors.outline,
      backgroundColor: colors.accent,
    },
  })
);
