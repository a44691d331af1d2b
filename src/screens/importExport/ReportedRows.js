import { formatCount, formatNumber } from '../../../backend/domain/formatting';
import {
  AppText,
  Button,
  Card,
  ListRow,
  SectionHeading,
} from '../../components';
import useDisclosure from '../../hooks/useDisclosure';

const COLLAPSED_ROW_COUNT = 3;

/** `rows` are the first of the `totalCount` rows that an import leaves out. */
const ReportedRows = ({ title, rows, totalCount }) => {
  const expansion = useDisclosure();
  const visibleRows = expansion.isOpen
    ? rows
    : rows.slice(0, COLLAPSED_ROW_COUNT);
  const collapsedCount = rows.length - visibleRows.length;
  const unlistedCount = totalCount - rows.length;

  return (
    <>
      <SectionHeading title={title} />
      <Card variant="rows">
        {visibleRows.map(({ row, message }) => (
          <ListRow
            key={row}
            title={`Row ${formatNumber(row)}`}
            subtitle={message}
          />
        ))}
        {collapsedCount > 0 && (
          <Button
            variant="text"
            size="small"
            label={`Show ${collapsedCount} more`}
            onPress={expansion.open}
          />
        )}
      </Card>
      {expansion.isOpen && unlistedCount > 0 && (
        <AppText color="textSecondary">
          And {formatCount(unlistedCount, 'more row')}.
        </AppText>
      )}
    </>
  );
};

export default ReportedRows;
