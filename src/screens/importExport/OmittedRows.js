import ReportedRows from './ReportedRows';

const OmittedRows = ({
  result: { errors, errorCount, ignoredRows, ignoredCount },
}) => (
  <>
    {errorCount > 0 && (
      <ReportedRows
        title="Fix these rows and import again"
        rows={errors}
        totalCount={errorCount}
      />
    )}
    {ignoredCount > 0 && (
      <ReportedRows
        title="Extra rows left out"
        rows={ignoredRows}
        totalCount={ignoredCount}
      />
    )}
  </>
);

export default OmittedRows;
