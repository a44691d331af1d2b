import { formatCount, formatNumber } from '../../../backend/domain/formatting';
import {
  AppText,
  Button,
  Card,
  ListRow,
  SectionHeading,
} from '../../components';
import useDisclosure from '../../hooks/useDisclosure';

const COLLAPSED_ERROR_COUNT = 3;

const RowErrors = ({ result: { errors, errorCount } }) => {
  const expansion = useDisclosure();
  if (errorCount === 0) {
    return null;
  }
  const visibleErrors = expansion.isOpen
    ? errors
    : errors.slice(0, COLLAPSED_ERROR_COUNT);
  const collapsedCount = errors.length - visibleErrors.length;
  const unlistedCount = errorCount - errors.length;

  return (
    <>
      <SectionHeading title="Fix these rows and import again" />
      <Card variant="rows">
        {visibleErrors.map(({ row, message }) => (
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

export default RowErrors;
