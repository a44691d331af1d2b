import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { isAwaitingReply } from '../../../../backend/domain/statuses';
import { AppText, Card, Row } from '../../../components';
import AmountHeadline from '../../../components/AmountHeadline';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../store';
import { formatShortDate } from '../../../utils/relativeTime';
import { describeProgress } from '../proposalProgress';

const ProposalSummary = ({ proposal, status }) => {
  const today = useToday();
  const total = formatMoney(proposal.total, proposal.currency);
  return (
    <Card style={styles.card}>
      <AmountHeadline label="Proposal total" amount={total} status={status} />
      <Row justify="space-between" gap={spacing.xs} isWrapping>
        <AppText color="textSecondary">
          {describeProgress(proposal, today)}
        </AppText>
        {isAwaitingReply(proposal, today) && (
          <AppText color="textSecondary">
            Valid until {formatShortDate(proposal.validUntil)}
          </AppText>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
});

export default ProposalSummary;
