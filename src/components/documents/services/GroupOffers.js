import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { createCustomLine } from '../../../../backend/domain/lineBuilding';
import {
  findOfferLines,
  isOfferComplete,
} from '../../../../backend/domain/serviceOffers';
import useDisclosure from '../../../hooks/useDisclosure';
import { usePlatform } from '../../../platform/PlatformContext';
import Button from '../../Button';
import Notice from '../../Notice';
import Row from '../../Row';
import ShapeChips from '../shapes/ShapeChips';
import OfferRow from './OfferRow';
import useOffers from './useOffers';

/** The services for one label, priced for all of its shapes or the chosen ones. */
const GroupOffers = ({ group, draft, lineActions, onEditLine }) => {
  const { haptics } = usePlatform();
  const others = useDisclosure();
  const [chosenIds, setChosenIds] = useState(null);
  const shapes = useMemo(
    () => group.shapes.filter(({ id }) => chosenIds?.includes(id) ?? true),
    [group, chosenIds],
  );
  const { offers, hasOthers } = useOffers({
    label: group.label,
    shapes,
    includesOthers: others.isOpen,
  });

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
      {group.shapes.length > 1 && (
        <ShapeChips
          shapes={group.shapes}
          selectedIds={shapes.map(shape => shape.id)}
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
            {!hasOthers && (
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
