import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import Card from './Card';
import Row from './Row';
import Skeleton from './Skeleton';
import Stack from './Stack';

const LEADING_SHAPES = {
  grouped: { width: sizes.avatar, height: sizes.avatar, radius: radii.pill },
  cards: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    radius: radii.field,
  },
};

const SkeletonRows = ({ count = 6, variant = 'grouped' }) => {
  const rows = Array.from({ length: count }, (_, index) => (
    <Row key={index} style={styles.row}>
      <Skeleton {...LEADING_SHAPES[variant]} />
      <Stack gap={spacing.sm} style={styles.lines}>
        <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
        <Skeleton width="40%" height={spacing.md} />
      </Stack>
    </Row>
  ));

  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {variant === 'grouped' ? (
        <Card variant="rows">{rows}</Card>
      ) : (
        rows.map(row => (
          <Card key={row.key} variant="rows">
            {row}
          </Card>
        ))
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  lines: { flex: 1 },
});

export default SkeletonRows;
