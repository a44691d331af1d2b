import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme';
import { useApi } from '../../../store';
import SnapshotFrame from './SnapshotFrame';

/** The picture that was frozen at Send; nothing if there is none or it cannot load. */
const SentSnapshot = ({ proposal: { snapshotUrl, frozenDetails } }) => {
  const api = useApi();
  const [hasFailed, setHasFailed] = useState(false);

  if (!snapshotUrl || hasFailed) {
    return null;
  }
  return (
    <SnapshotFrame labelTotals={frozenDetails.labelTotals}>
      <Image
        accessible
        accessibilityLabel="The property, with the priced areas outlined"
        source={{ uri: api.resolveUrl(snapshotUrl) }}
        onError={() => setHasFailed(true)}
        style={styles.image}
      />
    </SnapshotFrame>
  );
};

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 3 / 2,
    backgroundColor: colors.disabled,
  },
});

export default SentSnapshot;
