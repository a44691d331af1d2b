import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Row, Stack } from '../../../components';
import { fontScaleLimits, sizes, spacing } from '../../../constants/theme';
import { splitAddress } from '../../../utils/text';
import MapButton from './MapButton';
import useHistoryButtons from './useHistoryButtons';

/** Redo appears below Undo, so that repeated presses on Undo never land on it. */
const HistoryButtons = () => {
  const { undoProps, redoProps } = useHistoryButtons();
  return (
    <Stack gap={spacing.sm}>
      <MapButton {...undoProps} />
      {!redoProps.isDisabled && <MapButton {...redoProps} />}
    </Stack>
  );
};

const MapHeader = ({ address, hasHistoryButtons, locator, onOpenOptions }) => {
  const navigation = useNavigation();
  return (
    <Row gap={spacing.sm} align="flex-start" style={styles.header}>
      <MapButton
        icon="arrow-left"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        <AppText
          role="heading"
          variant="rowTitle"
          isBold
          color="onPrimary"
          numberOfLines={2}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {splitAddress(address).street}
        </AppText>
      </View>
      {hasHistoryButtons && <HistoryButtons />}
      <MapButton
        icon="layers-outline"
        label="Map options"
        onPress={onOpenOptions}
      />
      <MapButton
        icon="crosshairs-gps"
        label="Here"
        accessibilityHint="Centers the map on your location"
        isWorking={locator.isFindingUser}
        onPress={() => locator.showUserPosition()}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default MapHeader;
