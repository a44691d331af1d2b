import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Gives the state setter of the number of open sheets. */
export const SheetCountContext = createContext(() => {});

/** Draws sheets above its children, which TalkBack skips while one is open. */
const SheetHost = ({ children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <SheetCountContext value={setOpenSheetCount}>
        <View collapsable={false} style={styles.fill}>
          <View
            collapsable={false}
            importantForAccessibility={
              openSheetCount > 0 ? 'no-hide-descendants' : 'auto'
            }
            style={styles.fill}
          >
            {children}
          </View>
          <PortalHost name="root" />
        </View>
      </SheetCountContext>
    </PortalProvider>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
});

export default SheetHost;
