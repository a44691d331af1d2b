import { formatShapeSize } from '../../../../backend/domain/formatting';
import { measureGeometry } from '../../../../backend/domain/geometry';
import { Notice } from '../../../components';

const describeLot = ({ boundary, boundarySource }) => {
  if (boundarySource === 'estimated') {
    return { variant: 'warning', message: 'Lot line is estimated' };
  }
  const size = formatShapeSize({
    kind: 'area',
    value: measureGeometry(boundary),
  });
  return {
    message: `${boundarySource === 'parcel' ? 'Parcel' : 'Your'} lot line · ${size}`,
  };
};

const LotNotice = ({ lot, onAdjust, style }) => (
  <Notice
    icon="vector-square"
    actionLabel="Adjust"
    onAction={onAdjust}
    style={style}
    {...describeLot(lot)}
  />
);

export default LotNotice;
