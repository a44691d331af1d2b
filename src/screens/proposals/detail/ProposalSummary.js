import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../../backend/domain/formatting';
import { isAwaitingReply } from '../../../../backend/domain/statuses';
import { AppText, Card, Row, StatusChip } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../store';
import { formatShortDate } from '../../../utils/relativeTime';
import { describeProgress } from '../proposalProgress';

const MAX_LARGE_TOTAL_LENGTH = 12;

const ProposalSummary = ({ proposal, status }) => {
  const today = useToday();
  const total = formatMoney(proposal.total, proposal.currency);
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <AppText variant="overline" color="textSecondary">
          Proposal total
        </AppText>
        <StatusChip status={status} />
      </Row>
      <AppText
        variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'title' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {total}
      </AppText>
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
