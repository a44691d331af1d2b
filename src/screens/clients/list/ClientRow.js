import {
  formatCount,
  formatMoney,
} from '../../../../backend/domain/formatting';
import { AppText, Avatar, ListRow, Stack } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useCompany, useIsLoadingRecords } from '../../../store';
import { splitAddress } from '../../../utils/text';
import useClientBalance from '../useClientBalance';

const BLANK_LINE = '\u00a0';

const getSubtitle = ({ client, properties }) => {
  if (properties.length > 1) {
    return formatCount(properties.length, 'property', 'properties');
  }
  return properties.length === 1
    ? splitAddress(properties[0].address).street
    : (client.phone ?? 'No property yet');
};

const ClientRow = ({ entry, onSelect }) => {
  const { currency } = useCompany();
  const isLoadingRecords = useIsLoadingRecords();
  const { balance, isOverdue } = useClientBalance(entry.id);

  return (
    <ListRow
      title={entry.client.name}
      subtitle={isLoadingRecords ? BLANK_LINE : getSubtitle(entry)}
      leading={<Avatar name={entry.client.name} />}
      hasChevron={balance === 0}
      onPress={() => onSelect(entry)}
      trailing={
        balance > 0 && (
          <Stack gap={spacing.xxs} align="flex-end">
            <AppText isBold color={isOverdue ? 'error' : 'text'}>
              {formatMoney(balance, currency)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {isOverdue ? 'overdue' : 'due'}
            </AppText>
          </Stack>
        )
      }
    />
  );
};

export default ClientRow;
