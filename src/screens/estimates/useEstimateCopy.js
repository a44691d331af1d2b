import { copyLine } from '../../../backend/domain/lineBuilding';
import { capDiscount, priceDraft } from '../../../backend/domain/pricing';
import useToast from '../../hooks/useToast';
import { useActions, useCompany } from '../../store';

/** Returns `copyEstimate(proposal)`, which resolves to a new draft for the same property. */
const useEstimateCopy = () => {
  const { loadMeasurements, saveRecord } = useActions();
  const company = useCompany();
  const showToast = useToast();

  return async proposal => {
    const { clientId, propertyId, notes, depositPct } = proposal;
    const measurements = await loadMeasurements(propertyId);
    const pricing = priceDraft(proposal, { company, measurements });
    const copy = await saveRecord('proposals', {
      clientId,
      propertyId,
      notes,
      depositPct,
      discount: capDiscount(pricing),
      items: pricing.items.map(copyLine),
    });
    showToast('Copied to a new estimate');
    return copy;
  };
};

export default useEstimateCopy;
