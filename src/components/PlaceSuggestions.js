import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/theme';
import usePlaceSearch from '../hooks/usePlaceSearch';
import { splitAddress } from '../utils/text';
import Card from './Card';
import ListRow from './ListRow';
import Notice from './Notice';

const MAX_PLACE_COUNT = 5;

const STATUS_NOTICES = {
  loading: { icon: 'magnify', title: '', message: 'Searching addresses…' },
  done: { icon: 'map-marker-question-outline', title: 'No matching address.' },
  offline: {
    variant: 'warning',
    icon: 'cloud-off-outline',
    title: 'Address search needs a connection.',
  },
  failed: { variant: 'warning', title: 'Address search didn’t answer.' },
};

/**
 * Lists the addresses that complete `query`, for use under a text input.
 * `fallbackHint` tells the user what to do when there are none.
 */
const PlaceSuggestions = ({ query, near, onSelect, fallbackHint }) => {
  const { status, places, retrySearch } = usePlaceSearch(query, near);

  if (status === 'idle') {
    return null;
  }
  if (places.length === 0) {
    return (
      <Notice
        message={fallbackHint}
        actionLabel="Retry"
        onAction={status === 'failed' ? retrySearch : undefined}
        {...STATUS_NOTICES[status]}
      />
    );
  }
  return (
    <Card variant="rows" style={styles.places}>
      {places.slice(0, MAX_PLACE_COUNT).map(place => {
        const { street, locality } = splitAddress(place.address);
        return (
          <ListRow
            key={place.placeId}
            label={place.address}
            icon="map-marker-outline"
            title={street}
            subtitle={locality}
            onPress={() => onSelect(place)}
            style={styles.place}
          />
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  places: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: sizes.hairline,
    borderColor: colors.disabled,
  },
  place: { gap: spacing.sm, paddingVertical: spacing.sm },
});

export default PlaceSuggestions;
