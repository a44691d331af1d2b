import { formatShapeSize } from '../../../../backend/domain/formatting';
import { getShapeNames } from '../../../../backend/domain/shapeNames';
import ChipGroup from '../../ChipGroup';

/** One chip for each of `shapes`, which hold whole labels so that their numbering is right. */
const ShapeChips = ({ shapes, selectedIds, onChange }) => {
  const names = getShapeNames(shapes);
  return (
    <ChipGroup
      isMultiple
      isScrollable
      label="Shapes"
      options={shapes.map(shape => ({
        value: shape.id,
        variant: 'tonal',
        label: `${names.get(shape.id)} · ${formatShapeSize(shape)}`,
        icon: selectedIds.includes(shape.id) ? 'check' : 'plus',
      }))}
      value={selectedIds}
      onChange={onChange}
    />
  );
};

export default ShapeChips;
