import { StyleSheet } from 'react-native';
import { Row, Skeleton, Stack } from '../../../components';
import { spacing } from '../../../constants/theme';

const LABEL_WIDTHS = ['30%', '34%', '46%', '38%'];

const TotalsSkeleton = () => (
  <Stack
    accessible
    role="progressbar"
    aria-label="Loading"
    gap={spacing.sm}
    style={styles.skeleton}
  >
    {LABEL_WIDTHS.map(width => (
      <Row key={width} justify="space-between">
        <Skeleton width={width} />
        <Skeleton width="28%" />
      </Row>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, justifyContent: 'space-evenly' },
});

export default TotalsSkeleton;
