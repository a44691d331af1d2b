import { formatMoney } from '../../../../backend/domain/formatting';
import { formatLinePricing } from '../../../../backend/domain/lineItems';
import { isOfferComplete } from '../../../../backend/domain/serviceOffers';
import { formatPackageSize, formatServiceRate } from './priceListText';
import ServiceRow from './ServiceRow';

const describeOffer = (offer, currency) => {
  if (offer.isPackage) {
    return formatPackageSize(offer.lines);
  }
  const formatLine = isOfferComplete(offer)
    ? formatLinePricing
    : formatServiceRate;
  return formatLine(offer.lines[0], currency);
};

const OfferRow = ({ offer, currency, isAdded, onPress }) => (
  <ServiceRow
    role="checkbox"
    aria-checked={isAdded}
    title={offer.name}
    subtitle={describeOffer(offer, currency)}
    onPress={onPress}
    amount={isOfferComplete(offer) && formatMoney(offer.total, currency)}
    isAdded={isAdded}
  />
);

export default OfferRow;
