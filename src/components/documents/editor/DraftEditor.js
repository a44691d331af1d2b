import { useState } from 'react';
import useDisclosure from '../../../hooks/useDisclosure';
import EmptyState from '../../EmptyState';
import SkeletonRows from '../../SkeletonRows';
import LineSheet from '../lineSheet/LineSheet';
import NotesCard from '../NotesCard';
import ServiceOffers from '../services/ServiceOffers';
import AddLineButtons from './AddLineButtons';
import DraftLines from './DraftLines';
import DraftTotalsCard from './DraftTotalsCard';
import OffersSheet from './OffersSheet';
import SuggestionsCard from './SuggestionsCard';
import useLineActions from './useLineActions';

/** The body of an editor screen. `editor` comes from `useDraftEditor`; `onMeasure` opens the map. */
const DraftEditor = ({ editor, onMeasure }) => {
  const { type, draft, measurements, saveDraft } = editor;
  const hasLines = draft.items.length > 0;
  const hasShapes = measurements.length > 0;
  const lineActions = useLineActions(editor);
  const [areSuggestionsDone, setAreSuggestionsDone] = useState(hasLines);
  const offersSheet = useDisclosure();
  const [lineEdit, setLineEdit] = useState(null);
  const isSuggesting = hasShapes && (!areSuggestionsDone || !hasLines);

  const editLine = line => {
    offersSheet.close();
    setLineEdit({ line, base: draft });
  };

  if (editor.isLoading) {
    return <SkeletonRows count={4} />;
  }
  const offers = (
    <ServiceOffers
      measurements={measurements}
      draft={draft}
      lineActions={lineActions}
      onEditLine={editLine}
    />
  );
  return (
    <>
      {isSuggesting && (
        <SuggestionsCard
          onDone={hasLines ? () => setAreSuggestionsDone(true) : undefined}
        >
          {offers}
        </SuggestionsCard>
      )}
      {hasLines && (
        <DraftLines
          draft={draft}
          measurements={measurements}
          onEditLine={editLine}
          onReorder={lineActions.reorderLine}
        />
      )}
      {!hasLines && !hasShapes && (
        <EmptyState
          icon="clipboard-list"
          title="No items yet"
          message={
            onMeasure
              ? 'Measure the property to price it by size, or pick from your price list.'
              : 'Pick from your price list, or write your own.'
          }
        />
      )}
      <AddLineButtons
        measurements={measurements}
        onAddMeasurement={
          hasShapes && !isSuggesting ? offersSheet.open : onMeasure
        }
        onAddLines={lineActions.addLines}
        onEditLine={editLine}
      />
      {hasLines && (
        <>
          <DraftTotalsCard editor={editor} />
          <NotesCard document={draft} onSave={saveDraft} />
        </>
      )}
      <OffersSheet
        draft={draft}
        isVisible={offersSheet.isOpen && hasShapes}
        onClose={offersSheet.close}
      >
        {offers}
      </OffersSheet>
      <LineSheet
        type={type}
        line={lineEdit?.line}
        measurements={measurements}
        onSave={line => lineActions.saveLine(line, lineEdit.base)}
        onDuplicate={lineActions.duplicateLine}
        onDelete={line => lineActions.removeLines([line])}
        onClose={() => setLineEdit(null)}
      />
    </>
  );
};

export default DraftEditor;
