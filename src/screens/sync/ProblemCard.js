import { StyleSheet } from 'react-native';
import { Button, Card, Notice, Row, Stack } from '../../components';
import { spacing } from '../../constants/theme';
import ChangeRow from './ChangeRow';
import ConflictComparison from './ConflictComparison';
import { describeProblem } from './problemText';
import useProblemChoices from './useProblemChoices';

const ProblemCard = ({ change }) => {
  const { kind, conflicts = [] } = change.problem;
  const choices = useProblemChoices(change);

  return (
    <Card style={styles.card}>
      <ChangeRow change={change} />
      <Stack>
        <Notice
          variant={kind === 'refused' ? 'error' : 'warning'}
          message={describeProblem(change)}
        />
        {conflicts.map((conflict, index) => (
          <ConflictComparison key={index} conflict={conflict} />
        ))}
        <Row gap={spacing.sm} isWrapping>
          {choices.map(({ label, onPress }, index) => (
            <Button
              key={label}
              label={label}
              onPress={onPress}
              variant={index === choices.length - 1 ? 'primary' : 'tonal'}
              size="small"
              isWide
            />
          ))}
        </Row>
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});

export default ProblemCard;
