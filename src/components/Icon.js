import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { resolveColor, sizes } from '../constants/theme';

/** Decorative: the surrounding control carries the accessible label. */
const Icon = ({ name, size = sizes.icon, color = 'text', style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={resolveColor(color)}
    style={style}
  />
);

export default memo(Icon);
