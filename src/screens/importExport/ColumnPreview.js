import {
  AppText,
  Badge,
  Card,
  ListRow,
  SectionHeading,
} from '../../components';

/** Shows where each column goes. Columns with no values are left out. */
const ColumnPreview = ({ columns }) => {
  const filledColumns = columns.filter(column => column.sampleValue);
  const importedColumns = filledColumns.filter(column => column.field);
  const ignoredHeaders = filledColumns
    .filter(column => !column.field)
    .map(column => column.header);

  return (
    importedColumns.length > 0 && (
      <>
        <SectionHeading title="Where your columns go" />
        <Card variant="rows">
          {importedColumns.map(({ header, field, sampleValue }, index) => (
            <ListRow
              key={index}
              title={header}
              subtitle={sampleValue}
              trailing={<Badge label={field} tone="success" />}
            />
          ))}
        </Card>
        {ignoredHeaders.length > 0 && (
          <AppText color="textSecondary">
            Not imported: {ignoredHeaders.join(', ')}
          </AppText>
        )}
      </>
    )
  );
};

export default ColumnPreview;
