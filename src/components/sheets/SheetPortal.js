import { Portal } from '@gorhom/portal';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { FormikContext } from 'formik';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationContext } from './ConfirmationContext';
import { OpenSheetsContext } from './SheetHost';

/** Gives `{ isVisible, isTopmost, onHidden }` to the frame inside the portal. */
export const SheetPresenceContext = createContext(null);

/**
 * Mounts its children in the sheet host, afresh at each opening. The last
 * visible children stay mounted until the closing animation ends.
 */
const SheetPortal = ({ isVisible, children }) => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const form = useContext(FormikContext);
  const requestConfirmation = useContext(ConfirmationContext);
  const [openSheetIds, setOpenSheetIds] = useContext(OpenSheetsContext);
  const [isMounted, setIsMounted] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  const lastVisibleChildren = useRef(null);
  const sheetId = useId();
  const isTopmost = isVisible && openSheetIds.at(-1) === sheetId;

  useEffect(() => {
    if (isVisible) {
      lastVisibleChildren.current = children;
    }
  });

  // A layout effect, so that the keyboard closes before the next screen focuses an input.
  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    setIsMounted(true);
    setOpeningCount(count => count + 1);
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => {
      Keyboard.dismiss();
      setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
    };
  }, [isVisible, sheetId, setOpenSheetIds]);

  const presence = useMemo(
    () => ({ isVisible, isTopmost, onHidden: () => setIsMounted(false) }),
    [isVisible, isTopmost],
  );

  if (!isMounted) {
    return null;
  }
  // The host is outside the screen, so the screen's contexts are provided again.
  return (
    <Portal key={openingCount}>
      <NavigationContext key={`${sheetId}-${openingCount}`} value={navigation}>
        <NavigationRouteContext value={route}>
          <FormikContext value={form}>
            <ConfirmationContext value={requestConfirmation}>
              <SheetPresenceContext value={presence}>
                {isVisible ? children : lastVisibleChildren.current}
              </SheetPresenceContext>
            </ConfirmationContext>
          </FormikContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
};

export default SheetPortal;
