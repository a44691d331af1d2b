import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../../backend/domain/formatting';
import { createCustomLine } from '../../../../backend/domain/lineBuilding';
import {
  findOfferLines,
  isOfferComplete,
  listOffers,
} from '../../../../backend/domain/serviceOffers';
import useDisclosure from '../../../hooks/useDisclosure';
import { usePlatform } from '../../../platform/PlatformContext';
import Button from '../../Button';
import Notice from '../../Notice';
import Row from '../../Row';
import AmountRow from '../AmountRow';
import ShapeChips from '../shapes/ShapeChips';
import OfferRow from './OfferRow';
import usePriceListEntries from './usePriceListEntries';

/** The services for one label, priced for all of its shapes or the chosen ones. */
const GroupOffers = ({ group, draft, lineActions, onEditLine }) => {
  const { haptics } = usePlatform();
  const others = useDisclosure();
  const [chosenIds, setChosenIds] = useState(null);
  const shapes = useMemo(
    () => group.shapes.filter(({ id }) => chosenIds?.includes(id) ?? true),
    [group, chosenIds],
  );
  const entries = usePriceListEntries();
  const { offers, includesOthers } = useMemo(
    () =>
      listOffers(entries, {
        label: group.label,
        shapes,
        includesOthers: others.isOpen,
      }),
    [entries, group.label, shapes, others.isOpen],
  );

  const toggleOffer = offer => {
    const addedLines = findOfferLines(offer, draft.items);
    haptics.playTap();
    if (addedLines.length > 0) {
      lineActions.removeLines(addedLines);
    } else if (isOfferComplete(offer)) {
      lineActions.addLines(offer.lines);
    } else {
      onEditLine(offer.lines[0]);
    }
  };

  return (
    <>
      {group.shapes.length > 1 && !chosenIds && (
        <AmountRow
          label={`All ${formatCount(shapes.length, group.kind === 'area' ? 'area' : 'line')}`}
          value="Choose"
          onPress={() => setChosenIds(shapes.map(shape => shape.id))}
        />
      )}
      {Boolean(chosenIds) && (
        <ShapeChips
          shapes={group.shapes}
          selectedIds={chosenIds}
          onChange={setChosenIds}
        />
      )}
      {shapes.length === 0 ? (
        <Notice message="Choose at least one shape to see prices." />
      ) : (
        <View>
          {offers.map(offer => (
            <OfferRow
              key={offer.id}
              offer={offer}
              currency={draft.currency}
              isAdded={findOfferLines(offer, draft.items).length > 0}
              onPress={() => toggleOffer(offer)}
            />
          ))}
          <Row gap={0} isWrapping>
            {!includesOthers && (
              <Button
                isWide
                label="More services"
                variant="text"
                size="small"
                onPress={others.open}
              />
            )}
            <Button
              isWide
              label="Custom item"
              variant="text"
              size="small"
              onPress={() => onEditLine(createCustomLine({ shapes }))}
            />
          </Row>
        </View>
      )}
    </>
  );
};

export default GroupOffers;
