import { PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);
  return (
    <PortalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
