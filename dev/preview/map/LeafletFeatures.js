import L from 'leaflet';
import { memo, useEffect } from 'react';

const FEATURE_PANE_Z_INDEX = 410;

const getPaneName = (map, zIndex) => {
  const name = `features-${zIndex}`;
  if (!map.getPane(name)) {
    map.createPane(name).style.zIndex = FEATURE_PANE_Z_INDEX + zIndex;
  }
  return name;
};

const LeafletFeature = memo(({ map, geometry, style, zIndex }) => {
  useEffect(() => {
    const createLayer = pathStyle =>
      L.geoJSON(geometry, {
        pane: getPaneName(map, zIndex),
        interactive: false,
        smoothFactor: 0,
        style: pathStyle,
      });
    const layer = L.layerGroup([
      createLayer({
        color: style.casingColor,
        weight: style.casingWidth,
        fillColor: style.fillColor,
        fillOpacity: 1,
      }),
      createLayer({
        color: style.strokeColor,
        weight: style.strokeWidth,
        fill: false,
        ...(style.isDashed && { dashArray: '8 6', lineCap: 'butt' }),
      }),
    ]).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, geometry, style, zIndex]);
  return null;
});

const LeafletFeatures = ({ map, features }) =>
  features.map(({ id, zIndex = 0, ...feature }) => (
    <LeafletFeature key={id} map={map} zIndex={zIndex} {...feature} />
  ));

export default memo(LeafletFeatures);
