import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SHEET_HOST_NAME = 'root';
const OVERLAY_HOST_NAME = 'aboveSheets';

const useOpenSheetCounts = create(() => ({ modal: 0, nonModal: 0 }));

/** Hosts the sheets, and hides `children` from screen readers while a modal one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const hasModalSheet = useOpenSheetCounts(({ modal }) => modal > 0);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <View aria-hidden={hasModalSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      {/* `aria-modal` hides a sheet's siblings from VoiceOver, so overlays must not be siblings. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.sheets]}>
        <PortalHost name={SHEET_HOST_NAME} />
      </View>
      <PortalHost name={OVERLAY_HOST_NAME} />
    </PortalProvider>
  );
}

/** Renders `children` on top of the open sheets, and nothing if none is open. */
export function AboveSheetsPortal({ children }: { children: ReactNode }): ReactElement | null {
  const hasSheet = useOpenSheetCounts(({ modal, nonModal }) => modal + nonModal > 0);
  return hasSheet ? <Portal hostName={OVERLAY_HOST_NAME}>{children}</Portal> : null;
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(kind: 'modal' | 'nonModal'): void {
  useEffect(() => {
    useOpenSheetCounts.setState((counts) => ({ [kind]: counts[kind] + 1 }));
    return () => useOpenSheetCounts.setState((counts) => ({ [kind]: counts[kind] - 1 }));
  }, [kind]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  sheets: { pointerEvents: 'box-none' },
});
