import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checklist } from '../../src/components/shopping/Checklist';
import { ChecklistHeaderActions } from '../../src/components/shopping/ChecklistHeaderActions';
import { ChecklistProgress } from '../../src/components/shopping/ChecklistProgress';
import { ShoppingScopeControl } from '../../src/components/shopping/ShoppingScopeControl';
import { TypedItemsForm } from '../../src/components/shopping/TypedItemsForm';
import { NextNoticeBanner } from '../../src/components/sync/NoticeBanner';
import { SyncIndicator } from '../../src/components/sync/SyncIndicator';
import { Header, Screen } from '../../src/components/ui';
import { usePreferredLanguage } from '../../src/hooks/usePreferredLanguage';
import { useScreenWakeLock } from '../../src/hooks/useScreenWakeLock';
import { useHouseholdSummary } from '../../src/hooks/useSession';
import { useShoppingHouseholdId } from '../../src/hooks/useShoppingRows';
import { useSyncStatus } from '../../src/hooks/useSync';
import { selectShoppingScope } from '../../src/stores/shoppingScopeStore';
import { spacing } from '../../src/theme';

export default function ShoppingChecklistScreen(): ReactElement {
  const household = useHouseholdSummary();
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
            {household && (
              <ShoppingScopeControl
                household={household}
                value={householdId}
                onChange={selectShoppingScope}
              />
            )}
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
