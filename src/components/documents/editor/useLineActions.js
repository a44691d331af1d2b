import { validateInput } from '../../../../backend/domain/fieldSchemas';
import { formatCount } from '../../../../backend/domain/formatting';
import { copyLine, moveLine } from '../../../../backend/domain/lineBuilding';
import {
  capDiscount,
  findPricingErrors,
  priceDraft,
} from '../../../../backend/domain/pricing';
import { invoiceSchema } from '../../../../backend/domain/pricingSchemas';
import { assertNoFieldErrors } from '../../../../backend/domain/ValidationError';
import useToast from '../../../hooks/useToast';
import { useCompany } from '../../../store';
import { getErrorMessage } from '../../../utils/errors';

const itemsSchema = invoiceSchema.pick(['items']);

/** Changes to a draft's lines. `saveLine` rejects on failure; the others show a toast. */
const useLineActions = ({ type, draft, client, measurements, saveDraft }) => {
  const company = useCompany();
  const showToast = useToast();

  // The discount is saved too, because fewer lines can lower its maximum.
  const saveItems = async (items, base) => {
    validateInput(itemsSchema, { items });
    const pricing = priceDraft(
      { ...(base ?? draft), items },
      { company, client, measurements },
    );
    assertNoFieldErrors(
      findPricingErrors(pricing).filter(({ field }) => field === 'items'),
    );
    return saveDraft({ items, discount: capDiscount(pricing) }, { base });
  };

  const showError = error =>
    showToast(getErrorMessage(error), { variant: 'error' });

  /** `base` is the draft that an edited `line` was copied from. */
  const saveLine = (line, base) =>
    line.id
      ? saveItems(
          base.items.map(item => (item.id === line.id ? line : item)),
          base,
        )
      : saveItems([...draft.items, line]);

  // A package can hold optional lines, and an invoice cannot.
  const addLines = lines =>
    saveItems([
      ...draft.items,
      ...lines.filter(line => type === 'proposals' || !line.isOptional),
    ]);

  const removeLines = async lines => {
    const { items, discount } = draft;
    const savedDraft = await saveItems(
      items.filter(item => !lines.some(line => line.id === item.id)),
    );
    showToast(`${formatCount(lines.length, 'item')} removed`, {
      actionLabel: 'Undo',
      onAction: () =>
        saveDraft({ items, discount }, { base: savedDraft }).catch(showError),
    });
  };

  return {
    saveLine,
    addLines: lines => addLines(lines).catch(showError),
    removeLines: lines => removeLines(lines).catch(showError),
    duplicateLine: ({ id }) =>
      saveItems(
        draft.items.flatMap(item =>
          item.id === id ? [item, copyLine(item)] : item,
        ),
      ).catch(showError),
    reorderLine: (fromIndex, toIndex) =>
      saveItems(moveLine(draft.items, fromIndex, toIndex)).catch(showError),
  };
};

export default useLineActions;
