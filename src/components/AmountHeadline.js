import { spacing } from '../constants/theme';
import AppText from './AppText';
import Row from './Row';
import Stack from './Stack';
import StatusChip from './StatusChip';

const MAX_LARGE_AMOUNT_LENGTH = 12;

/** The top of a proposal's or invoice's summary card. `amount` is formatted text. */
const AmountHeadline = ({ label, amount, status }) => (
  <Stack gap={spacing.xxs}>
    <Row justify="space-between" gap={spacing.xs} isWrapping>
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <StatusChip status={status} />
    </Row>
    <AppText
      variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'display'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {amount}
    </AppText>
  </Stack>
);

export default AmountHeadline;
