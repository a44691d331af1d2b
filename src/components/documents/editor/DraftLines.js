import useDisclosure from '../../../hooks/useDisclosure';
import Button from '../../Button';
import Card from '../../Card';
import LineRow from '../LineRow';
import LineSource from './LineSource';
import ReorderSheet from './ReorderSheet';

const DraftLines = ({ draft, measurements, onEditLine, onReorder }) => {
  const reorderSheet = useDisclosure();
  return (
    <>
      <Card variant="rows">
        {draft.items.map(line => (
          <LineRow
            key={line.id}
            line={line}
            currency={draft.currency}
            onPress={() => onEditLine(line)}
          >
            <LineSource line={line} measurements={measurements} />
          </LineRow>
        ))}
        {draft.items.length > 1 && (
          <Button
            label="Reorder"
            icon="swap-vertical"
            variant="text"
            size="small"
            onPress={reorderSheet.open}
          />
        )}
      </Card>
      <ReorderSheet
        draft={draft}
        isVisible={reorderSheet.isOpen}
        onReorder={onReorder}
        onClose={reorderSheet.close}
      />
    </>
  );
};

export default DraftLines;
