import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants/theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Card from '../../Card';
import Row from '../../Row';

/** Holds the services that a new estimate opens with. `onDone` appears once something is added. */
const SuggestionsCard = ({ onDone, children }) => (
  <Card style={styles.card}>
    <Row style={styles.header}>
      <AppText role="heading" variant="rowTitle" isBold style={styles.title}>
        What does the job need?
      </AppText>
      {Boolean(onDone) && (
        <Button
          label="Done"
          accessibilityLabel="Done adding services"
          variant="text"
          size="small"
          onPress={onDone}
        />
      )}
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  header: { minHeight: sizes.touchTarget, marginRight: -spacing.lg },
  title: { flex: 1 },
});

export default SuggestionsCard;
