import { formatNumber } from '../../../backend/domain/formatting';
import { AppText, Avatar, Card, ListRow } from '../../components';

const ImportCounts = ({ result, recordName, isSaved = false }) => {
  const counts = [
    {
      title: `New ${recordName}s`,
      count: result.createdCount,
      icon: 'plus',
      tone: 'success',
    },
    {
      title: isSaved ? 'Updated' : 'To update',
      count: result.updatedCount,
      icon: 'pencil-outline',
      tone: 'info',
    },
    {
      title: 'Already up to date',
      count: result.unchangedCount,
      icon: 'check',
      tone: 'neutral',
    },
    {
      title: isSaved ? 'Rows skipped' : 'Rows to skip',
      count: result.errorCount,
      icon: 'alert-outline',
      tone: 'danger',
    },
    {
      title: 'Extra rows',
      count: result.ignoredCount,
      icon: 'minus',
      tone: 'neutral',
    },
  ].filter(({ count }, index) => index === 0 || count > 0);

  return (
    <Card variant="rows">
      {counts.map(({ title, count, icon, tone }) => (
        <ListRow
          key={title}
          title={title}
          leading={<Avatar icon={icon} tone={tone} />}
          trailing={<AppText variant="heading">{formatNumber(count)}</AppText>}
        />
      ))}
    </Card>
  );
};

export default ImportCounts;
