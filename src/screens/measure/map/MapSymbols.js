import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, opacities, tones } from '../../../constants/theme';
import MapAnchor from './MapAnchor';

const CROSSHAIR_PATH = 'M-22 0h15M7 0h15M0 -22v15M0 7v15M0 0h0.01';
const PIN_PATH = 'M0 0C-5 -9 -13 -15 -13 -24a13 13 0 0 1 26 0C13 -15 5 -9 0 0Z';

/** The children's origin is at `point`. */
const MapSymbol = ({ point, children }) => (
  <MapAnchor point={point}>
    <Svg width={96} height={96} viewBox="-48 -48 96 96">
      {children}
    </Svg>
  </MapAnchor>
);

export const Crosshair = ({ point, scale = 1 }) => (
  <MapSymbol point={point}>
    <G transform={`scale(${scale})`} strokeLinecap="round">
      <Path
        d={CROSSHAIR_PATH}
        stroke={colors.scrim}
        strokeOpacity={opacities.scrim}
        strokeWidth={5 / scale}
      />
      <Path d={CROSSHAIR_PATH} stroke={colors.card} strokeWidth={2.5 / scale} />
    </G>
  </MapSymbol>
);

export const PropertyPin = ({ point }) => (
  <MapSymbol point={point}>
    <Circle r={4} fill={colors.scrim} fillOpacity={opacities.scrim} />
    <Path
      d={PIN_PATH}
      fill={colors.primary}
      stroke={colors.card}
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
    <Circle cy={-24} r={4.5} fill={colors.card} />
  </MapSymbol>
);

export const UserDot = ({ point }) => (
  <MapSymbol point={point}>
    <Circle
      r={18}
      fill={tones.info.background}
      fillOpacity={opacities.disabled}
    />
    <Circle
      r={7}
      fill={tones.info.text}
      stroke={colors.card}
      strokeWidth={2.5}
    />
  </MapSymbol>
);
