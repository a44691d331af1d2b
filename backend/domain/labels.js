const LINE_COLOR = '#FDE047';
const CUSTOM_AREA_COLOR = '#2DD4BF';

/** The built-in measurement labels in display order. Any other is custom. */
export const STANDARD_LABELS = [
  { label: 'turf', kind: 'area', name: 'Turf', color: '#A3E635' },
  { label: 'bed', kind: 'area', name: 'Beds', color: '#FB923C' },
  { label: 'hardscape', kind: 'area', name: 'Hardscape', color: '#38BDF8' },
  { label: 'building', kind: 'area', name: 'Building', color: '#F472B6' },
  { label: 'water', kind: 'area', name: 'Water', color: '#818CF8' },
  { label: 'canopy', kind: 'area', name: 'Tree canopy', color: '#16A34A' },
  { label: 'edging', kind: 'length', name: 'Edging', color: LINE_COLOR },
  { label: 'fence', kind: 'length', name: 'Fence', color: LINE_COLOR },
];

const findStandardLabel = label =>
  STANDARD_LABELS.find(entry => entry.label === label);

export const getLabelName = label => findStandardLabel(label)?.name ?? label;

/** @param {{ label: string, kind?: 'area' | 'length' }} shape */
export const getLabelColor = ({ label, kind }) =>
  kind === 'length'
    ? LINE_COLOR
    : (findStandardLabel(label)?.color ?? CUSTOM_AREA_COLOR);

const getLabelRank = label => {
  const index = STANDARD_LABELS.indexOf(findStandardLabel(label));
  return index === -1 ? STANDARD_LABELS.length : index;
};

export const compareLabels = (first, second) =>
  getLabelRank(first) - getLabelRank(second) || first.localeCompare(second);
