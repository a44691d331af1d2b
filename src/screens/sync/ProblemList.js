import { Button, SectionHeading } from '../../components';
import useConfirmation from '../../hooks/useConfirmation';
import { useActions } from '../../store';
import ProblemCard from './ProblemCard';

const ProblemList = ({ changes }) => {
  const { discardChange } = useActions();
  const requestConfirmation = useConfirmation();

  const confirmDiscardAll = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard these ${changes.length} changes?`,
      message:
        'What you entered will be lost, along with any unsynced work that depends on it.',
      confirmLabel: 'Discard changes',
    });
    if (isConfirmed) {
      await Promise.all(changes.map(({ id }) => discardChange(id)));
    }
  };

  return (
    <>
      <SectionHeading
        title="Needs your attention"
        action={
          changes.length > 1 && (
            <Button
              label="Discard all"
              variant="text"
              size="small"
              onPress={confirmDiscardAll}
            />
          )
        }
      />
      {changes.map(change => (
        <ProblemCard key={change.id} change={change} />
      ))}
    </>
  );
};

export default ProblemList;
