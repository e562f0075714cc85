import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferredLanguage } from '../../hooks/dictation/usePreferredLanguage';
import { useShoppingHouseholdId } from '../../hooks/shopping/useShoppingRows';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { useScreenWakeLock } from '../../hooks/ui/useScreenWakeLock';
import { selectShoppingScope } from '../../stores/shoppingScopeStore';
import { spacing } from '../../theme';
import { NextNoticeBanner } from '../sync/NoticeBanner';
import { SyncIndicator } from '../sync/SyncIndicator';
import { Header, Screen } from '../ui';
import { Checklist } from './Checklist';
import { ChecklistHeaderActions } from './ChecklistHeaderActions';
import { ChecklistProgress } from './ChecklistProgress';
import { ShoppingScopeSwitch } from './ShoppingScopeSwitch';
import { TypedItemsForm } from './TypedItemsForm';

export function ShoppingScreen(): ReactElement {
  const householdId = useShoppingHouseholdId();
  const { preferredLanguage } = usePreferredLanguage();
  const { isOffline } = useSyncStatus();
  useScreenWakeLock();

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title="Shopping list"
          actions={
            <>
              {/* While online, the indicator would flash after every check. */}
              {isOffline && <SyncIndicator />}
              <ChecklistHeaderActions householdId={householdId} />
            </>
          }
        />
      }
      footer={
        <>
          <ChecklistProgress householdId={householdId} />
          {preferredLanguage !== undefined && (
            <TypedItemsForm householdId={householdId} language={preferredLanguage} />
          )}
        </>
      }
    >
      <Checklist
        householdId={householdId}
        header={
          <View style={styles.listHeader}>
            <ShoppingScopeSwitch householdId={householdId} onChange={selectShoppingScope} />
            <NextNoticeBanner />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm },
});
