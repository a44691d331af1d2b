import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { PANEL_OVERLAP } from '../hooks/useMeasureLayout';
import MapTag from '../map/MapTag';
import HeaderScrim from './HeaderScrim';

// Google's logo is at the left of the credit row, and must stay uncovered.
const MAP_LOGO_SIZE = { width: 72, height: 36 };

/** Lays out the controls that float over the map. Touches between them reach the map. */
const MapControls = ({ header, notice, toolbar, credit }) => {
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + spacing.sm;
  return (
    <>
      <HeaderScrim height={paddingTop + sizes.touchTarget + spacing.xxxl} />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.controls,
          { paddingTop, paddingLeft: insets.left + spacing.md },
        ]}
      >
        <View style={styles.top}>
          {header}
          {notice}
        </View>
        <Row gap={spacing.sm} justify="flex-end" style={styles.toolbar}>
          {toolbar}
        </Row>
        <View style={styles.credit}>
          {Boolean(credit) && <MapTag text={credit} />}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    paddingRight: spacing.md,
    paddingBottom: PANEL_OVERLAP,
    pointerEvents: 'box-none',
  },
  top: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  toolbar: { pointerEvents: 'box-none' },
  credit: {
    height: MAP_LOGO_SIZE.height,
    marginLeft: MAP_LOGO_SIZE.width,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default MapControls;
