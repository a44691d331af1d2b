import { useEffect, useEffectEvent, useState } from 'react';
import { useApi, useChildRecords, useIsOnline } from '../../../store';
import { getErrorMessage, isRetryable } from '../../../utils/errors';
import { collectLinkedShapeIds } from '../editor/lineLinks';
import { useEditorDispatch } from '../EditorContext';

const OFFLINE_PROBLEM = {
  variant: 'warning',
  icon: 'cloud-off-outline',
  message: 'Auto-measure needs a connection. You can still draw.',
  isRetryable: true,
};

const NO_IMAGERY_PROBLEM = {
  variant: 'warning',
  icon: 'image-off-outline',
  message: 'No aerial photo to auto-measure here. Draw the areas instead.',
};

const IMAGERY_GAP_PROBLEM = {
  variant: 'warning',
  icon: 'image-off-outline',
  message: 'The aerial photo covers only part of this lot. Draw the rest.',
};

const EMPTY_RESULT_PROBLEM = {
  variant: 'warning',
  icon: 'vector-polygon',
  message: 'No areas detected — draw manually.',
};

const describeFailure = error =>
  error.kind === 'offline'
    ? OFFLINE_PROBLEM
    : {
        variant: 'error',
        title: 'Auto-measure didn’t finish.',
        message: getErrorMessage(error),
        isRetryable: isRetryable(error),
      };

/** A parcel or estimated boundary is not sent: the server finds those itself. */
const buildRequest = ({ lat, lng, boundary, boundarySource }) =>
  boundarySource === 'user' ? { lat, lng, boundary } : { lat, lng };

/** `problem` describes why the last run added no shapes, or too few. */
const useAutoMeasure = (property, { onMeasured }) => {
  const api = useApi();
  const isOnline = useIsOnline();
  const dispatch = useEditorDispatch();
  const proposals = useChildRecords('proposals', { propertyId: property.id });
  const [request, setRequest] = useState(null);
  const [problem, setProblem] = useState(null);

  const endRun = (nextProblem = null) => {
    setRequest(null);
    setProblem(nextProblem);
  };

  const handleResult = useEffectEvent(result => {
    if (result.features.length === 0) {
      endRun(
        result.imageryMetadata ? EMPTY_RESULT_PROBLEM : NO_IMAGERY_PROBLEM,
      );
      return;
    }
    dispatch({
      type: 'applyMeasureResult',
      result,
      linkedIds: collectLinkedShapeIds(proposals),
    });
    endRun(result.hasImageryGap ? IMAGERY_GAP_PROBLEM : null);
    onMeasured();
  });

  const handleError = useEffectEvent(error => endRun(describeFailure(error)));

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    api
      .measureLot(request, { signal })
      .then(result => !signal.aborted && handleResult(result))
      .catch(error => !signal.aborted && handleError(error));
    return () => controller.abort();
  }, [api, request]);

  /** `lot` overrides the property's, for a lot line that was saved in the same event. */
  const startMeasuring = (lot = {}) => {
    setProblem(isOnline ? null : OFFLINE_PROBLEM);
    setRequest(isOnline ? buildRequest({ ...property, ...lot }) : null);
  };

  return {
    isMeasuring: request !== null,
    problem,
    startMeasuring,
    resetMeasuring: () => endRun(),
  };
};

export default useAutoMeasure;
