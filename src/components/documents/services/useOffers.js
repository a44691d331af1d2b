import { useMemo } from 'react';
import {
  createOffer,
  isMeantForLabel,
  isOfferComplete,
} from '../../../../backend/domain/serviceOffers';
import usePriceListEntries from './usePriceListEntries';

const MAX_OFFER_COUNT = 60;

/**
 * Prices the services meant for `label` on `shapes`. `includesOthers` appends
 * the rest of the price list that these shapes can measure.
 */
const useOffers = ({ label, shapes, includesOthers }) => {
  const entries = usePriceListEntries();

  return useMemo(() => {
    const createOffers = isMeant =>
      entries
        .filter(entry => isMeantForLabel(entry, label) === isMeant)
        .map(entry => createOffer(entry, shapes));

    // A single service without a quantity can still be completed in the line sheet.
    const offers = createOffers(true).filter(
      offer => !offer.isPackage || isOfferComplete(offer),
    );
    const hasOthers = includesOthers || offers.length === 0;
    const otherOffers = hasOthers
      ? createOffers(false).filter(isOfferComplete)
      : [];
    return {
      offers: [...offers, ...otherOffers].slice(0, MAX_OFFER_COUNT),
      hasOthers,
    };
  }, [entries, label, shapes, includesOthers]);
};

export default useOffers;
