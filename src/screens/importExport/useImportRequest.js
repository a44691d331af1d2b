import { useCallback, useState } from 'react';
import { useActions } from '../../store';
import { logUnexpectedError } from '../../utils/errors';

const IDLE_STATE = {
  isRunning: false,
  uploadedFraction: 0,
  result: null,
  error: null,
};

/** Tracks one upload of `file`. `result` is the API's ImportResult. */
const useImportRequest = ({ importType, file, isDryRun }) => {
  const { importCsv } = useActions();
  const [state, setState] = useState(IDLE_STATE);

  const sendFile = useCallback(async () => {
    setState({ ...IDLE_STATE, isRunning: true });
    try {
      const result = await importCsv(importType, file, {
        dryRun: isDryRun,
        onProgress: uploadedFraction =>
          setState(current => ({ ...current, uploadedFraction })),
      });
      setState({ ...IDLE_STATE, result });
    } catch (error) {
      logUnexpectedError(error);
      setState({ ...IDLE_STATE, error });
    }
  }, [importCsv, importType, file, isDryRun]);

  return { ...state, sendFile };
};

export default useImportRequest;
