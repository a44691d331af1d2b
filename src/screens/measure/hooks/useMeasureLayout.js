import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontScaleLimits, radii } from '../../../constants/theme';

const TABLET_MIN_WIDTH = 700;
const TALL_PANEL_MIN_HEIGHT = 600;
const COMPACT_PANEL_MAX_HEIGHT = 250;
const SIDE_PANEL = { widthFraction: 0.42, maximumWidth: 360 };
const BOTTOM_PANEL = {
  heightFraction: 0.315,
  minimumHeight: 208,
  maximumHeight: 272,
};

/** The bottom panel's rounded corners overlap the map by this much. */
export const PANEL_OVERLAP = radii.sheet;

/**
 * The panel is at the side in landscape and on tablets. Its size is the same
 * for every tool, so that the map never shifts under the finger.
 */
const useMeasureLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  if (width > height || width >= TABLET_MIN_WIDTH) {
    const panelWidth = Math.round(
      Math.min(
        width * SIDE_PANEL.widthFraction,
        SIDE_PANEL.maximumWidth + insets.right,
      ),
    );
    return {
      hasSidePanel: true,
      isPanelCompact: false,
      isPanelTall: height >= TALL_PANEL_MIN_HEIGHT,
      panelWidth,
      mapSize: { width: width - panelWidth, height },
    };
  }
  const { heightFraction, minimumHeight, maximumHeight } = BOTTOM_PANEL;
  const contentHeight = Math.min(
    Math.max(height * heightFraction, minimumHeight),
    maximumHeight,
  );
  const textScale = Math.min(Math.max(fontScale, 1), fontScaleLimits.chrome);
  const panelHeight = insets.bottom + Math.round(contentHeight * textScale);
  return {
    hasSidePanel: false,
    isPanelCompact: contentHeight <= COMPACT_PANEL_MAX_HEIGHT,
    isPanelTall: false,
    panelHeight,
    mapSize: { width, height: height - panelHeight + PANEL_OVERLAP },
  };
};

export default useMeasureLayout;
