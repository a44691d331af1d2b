import { useMemo, useState } from 'react';
import ChipGroup from '../../ChipGroup';
import FieldFrame from '../../forms/FieldFrame';
import useFormField from '../../forms/useFormField';
import ShapeChips from '../shapes/ShapeChips';
import { groupShapes } from '../shapes/shapeGroups';

/** Links a line to whole labels, and then to single shapes within them. */
const ShapeLinkField = ({ measurements, onChange }) => {
  const { value: linkedIds, error, frameRef } = useFormField('measurementIds');
  const groups = useMemo(() => groupShapes(measurements), [measurements]);
  const isLinked = shape => linkedIds.includes(shape.id);
  const linkedGroups = groups.filter(group => group.shapes.some(isLinked));
  const shapes = linkedGroups.flatMap(group => group.shapes);

  // The labels linked at opening come first, so they show without scrolling.
  const [initialKeys] = useState(linkedGroups.map(group => group.key));
  const orderedGroups = [
    ...groups.filter(({ key }) => initialKeys.includes(key)),
    ...groups.filter(({ key }) => !initialKeys.includes(key)),
  ];

  const selectGroups = keys =>
    onChange(
      groups
        .filter(group => keys.includes(group.key))
        .flatMap(group =>
          linkedGroups.includes(group)
            ? group.shapes.filter(isLinked)
            : group.shapes,
        ),
    );

  return (
    <FieldFrame ref={frameRef} label="Measured from" error={error}>
      <ChipGroup
        isMultiple
        isScrollable
        label="Measured from"
        options={orderedGroups.map(({ key, name, color }) => ({
          value: key,
          label: name,
          swatchColor: color,
        }))}
        value={linkedGroups.map(group => group.key)}
        onChange={selectGroups}
      />
      {shapes.length > linkedGroups.length && (
        <ShapeChips
          shapes={shapes}
          selectedIds={linkedIds}
          onChange={ids =>
            onChange(shapes.filter(({ id }) => ids.includes(id)))
          }
        />
      )}
    </FieldFrame>
  );
};

export default ShapeLinkField;
