import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components';
import { shadows } from '../../../constants/theme';
import { useEditorState } from '../EditorContext';
import ReviewButton from './ReviewButton';

/** Shows only the most urgent message, to leave the map visible. */
const MapNotice = ({ autoMeasure, isImageryUnavailable, isLocating }) => {
  const errorMessage = useEditorState(state => state.errorMessage);
  const isEditing = useEditorState(
    state => state.sketch !== null || state.selectedId !== null,
  );
  const [isImageryNoticeDismissed, setIsImageryNoticeDismissed] =
    useState(false);

  if (errorMessage) {
    return (
      <Notice
        variant="error"
        message={errorMessage}
        style={[styles.notice, styles.passive]}
      />
    );
  }
  if (isEditing) {
    return null;
  }
  if (autoMeasure.problem) {
    const { isRetryable, ...noticeProps } = autoMeasure.problem;
    return (
      <Notice
        {...noticeProps}
        actionLabel={isRetryable ? 'Retry' : 'OK'}
        onAction={
          isRetryable ? autoMeasure.startMeasuring : autoMeasure.resetMeasuring
        }
        style={styles.notice}
      />
    );
  }
  if (isImageryUnavailable && !isImageryNoticeDismissed) {
    return (
      <Notice
        variant="warning"
        icon="image-off-outline"
        message="Imagery is unavailable. Showing the map view."
        actionLabel="OK"
        onAction={() => setIsImageryNoticeDismissed(true)}
        style={styles.notice}
      />
    );
  }
  return !isLocating && <ReviewButton />;
};

const styles = StyleSheet.create({
  notice: shadows.floating,
  passive: { pointerEvents: 'none' },
});

export default MapNotice;
