import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  IconButton,
  Stack,
  SyncBanner,
} from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import useBackHandler from '../../../hooks/useBackHandler';
import { useEditorDispatch, useEditorState } from '../EditorContext';
import useMeasureLayout from '../hooks/useMeasureLayout';
import EmptyTotals from './EmptyTotals';
import LotNotice from './LotNotice';
import PanelFrame from './PanelFrame';
import PanelHandle from './PanelHandle';
import ShapeRow from './ShapeRow';
import TotalRow from './TotalRow';
import { buildTotalRows } from './totalRows';
import TotalsSkeleton from './TotalsSkeleton';

// The rows that fit in the collapsed panel with a notice or a hint below them.
const MAX_SHORT_LIST_ROW_COUNT = 3;

/** The live totals by label. Expanded, or where they fit, it also lists every shape. */
const TotalsPanel = ({ isMeasuring, estimateAction, onAdjustLot }) => {
  const dispatch = useEditorDispatch();
  const isFocused = useIsFocused();
  const [shapes, lot] = useEditorState(state => [state.shapes, state.lot]);
  const { hasSidePanel, isPanelTall } = useMeasureLayout();
  const [isExpansionRequested, setIsExpansionRequested] = useState(null);
  const hasShapes = shapes.length > 0;
  const isExpanded = (isExpansionRequested ?? isPanelTall) && hasShapes;
  const rows = useMemo(() => {
    const allRows = buildTotalRows(shapes, { hasShapeRows: true });
    return isExpanded || allRows.length <= MAX_SHORT_LIST_ROW_COUNT
      ? allRows
      : buildTotalRows(shapes, { hasShapeRows: false });
  }, [shapes, isExpanded]);
  const hasListFooter =
    isExpanded || hasSidePanel || rows.length <= MAX_SHORT_LIST_ROW_COUNT;

  useBackHandler(isFocused && isExpanded && !hasSidePanel, () =>
    setIsExpansionRequested(false),
  );

  const lotNotice = lot.boundary && (
    <LotNotice lot={lot} onAdjust={onAdjustLot} style={styles.notice} />
  );
  const isLotEstimated = lot.boundarySource === 'estimated';

  const renderRow = ({ item: { total, shape, name } }) =>
    total ? (
      <TotalRow total={total} />
    ) : (
      <ShapeRow
        shape={shape}
        name={name}
        onPress={() => dispatch({ type: 'selectShape', shapeId: shape.id })}
      />
    );

  return (
    <PanelFrame
      isScrollable={false}
      isExpanded={isExpanded}
      footer={
        <>
          {hasShapes && (
            <IconButton
              variant="tonal"
              icon={
                isExpanded ? 'unfold-less-horizontal' : 'format-list-bulleted'
              }
              label={isExpanded ? 'Show totals only' : 'Show all shapes'}
              onPress={() => setIsExpansionRequested(!isExpanded)}
              style={styles.listButton}
            />
          )}
          <Button
            isWide
            variant={hasShapes ? 'primary' : 'tonal'}
            isDisabled={isMeasuring}
            {...estimateAction}
          />
        </>
      }
    >
      {hasShapes && !hasSidePanel && (
        <PanelHandle
          isExpanded={isExpanded}
          onExpandedChange={setIsExpansionRequested}
        />
      )}
      <FlatList
        data={rows}
        renderItem={renderRow}
        persistentScrollbar
        tabIndex={0}
        ListHeaderComponent={
          <>
            <SyncBanner style={styles.notice} />
            {isLotEstimated && lotNotice}
          </>
        }
        ListFooterComponent={
          hasListFooter && (
            <Stack gap={spacing.xs} style={styles.listFooter}>
              {!isLotEstimated && lotNotice}
              {hasShapes && !isExpanded && (
                <AppText variant="caption" color="textSecondary">
                  Tap a shape on the map to reshape, split or relabel it.
                </AppText>
              )}
            </Stack>
          )
        }
        ListEmptyComponent={isMeasuring ? <TotalsSkeleton /> : <EmptyTotals />}
        contentContainerStyle={styles.list}
      />
    </PanelFrame>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
  notice: { marginBottom: spacing.xs },
  listFooter: { paddingTop: spacing.sm },
  listButton: { width: sizes.button, height: sizes.button },
});

export default TotalsPanel;
