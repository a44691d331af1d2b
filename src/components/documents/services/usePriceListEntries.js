import { useMemo } from 'react';
import { comparePriceListEntries } from '../../../../backend/domain/serviceOffers';
import { useRecords } from '../../../store';

/** Returns the packages and active price items, in the order in which they are offered. */
const usePriceListEntries = () => {
  const priceItems = useRecords('priceItems');
  const templates = useRecords('lineItemTemplates');
  return useMemo(
    () =>
      [...templates, ...priceItems.filter(item => item.active)].sort(
        comparePriceListEntries,
      ),
    [priceItems, templates],
  );
};

export default usePriceListEntries;
