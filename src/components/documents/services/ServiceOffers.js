import { useMemo, useState } from 'react';
import { spacing } from '../../../constants/theme';
import ChipGroup from '../../ChipGroup';
import Stack from '../../Stack';
import { formatGroupTotal, groupShapes } from '../shapes/shapeGroups';
import GroupOffers from './GroupOffers';

/** The services that fit each measured label, already priced. `measurements` is not empty. */
const ServiceOffers = ({ measurements, ...offerProps }) => {
  const groups = useMemo(() => groupShapes(measurements), [measurements]);
  const [selectedKey, setSelectedKey] = useState(null);
  const selectedGroup =
    groups.find(({ key }) => key === selectedKey) ?? groups[0];

  return (
    <Stack gap={spacing.xs}>
      <ChipGroup
        isScrollable
        label="Measurements"
        options={groups.map(group => ({
          value: group.key,
          label: formatGroupTotal(group),
          swatchColor: group.color,
        }))}
        value={selectedGroup.key}
        onChange={setSelectedKey}
      />
      <GroupOffers
        key={selectedGroup.key}
        group={selectedGroup}
        {...offerProps}
      />
    </Stack>
  );
};

export default ServiceOffers;
