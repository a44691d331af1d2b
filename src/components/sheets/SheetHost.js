import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Gives `[openSheetIds, setOpenSheetIds]`, with the topmost sheet last. */
export const OpenSheetsContext = createContext([[], () => {}]);

/** Draws sheets above its children, which screen readers skip while one is open. */
const SheetHost = ({ children }) => {
  const [openSheetIds, setOpenSheetIds] = useState([]);
  const hasOpenSheet = openSheetIds.length > 0;
  return (
    <PortalProvider shouldAddRootHost={false}>
      <OpenSheetsContext value={[openSheetIds, setOpenSheetIds]}>
        <View collapsable={false} style={styles.fill}>
          <View
            collapsable={false}
            accessibilityElementsHidden={hasOpenSheet}
            importantForAccessibility={
              hasOpenSheet ? 'no-hide-descendants' : 'auto'
            }
            style={styles.fill}
          >
            {children}
          </View>
          <PortalHost name="root" />
        </View>
      </OpenSheetsContext>
    </PortalProvider>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});

export default SheetHost;
