import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import LeafletFeatures from './LeafletFeatures';
import './leafletMap.css';

const ZOOM_RANGE = { minZoom: 3, maxZoom: 22 };

const convertToLatLng = ([lng, lat]) => [lat, lng];

const createTileLayer = urlTemplate =>
  L.tileLayer(urlTemplate, {
    maxZoom: ZOOM_RANGE.maxZoom + 1,
    detectRetina: true,
  });

const createImageLayer = ({ uri, bounds }) =>
  L.imageOverlay(
    uri,
    [
      [bounds.south, bounds.west],
      [bounds.north, bounds.east],
    ],
    { pane: 'tilePane', zIndex: 0 },
  );

const useLayer = (map, source, createLayer) => {
  useEffect(() => {
    const layer = map && source && createLayer(source).addTo(map);
    return () => {
      layer?.remove();
    };
  }, [map, source, createLayer]);
};

/**
 * The preview's map. It has no Google layers: it draws the server's imagery on a grid.
 * @param {import('../../../src/platform/map/NativeMap').MapProps} props
 */
const LeafletMap = ({ ref, ...props }) => {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  const reportPress = useEffectEvent(({ latlng }) =>
    props.onPress([latlng.lng, latlng.lat]),
  );

  const reportCamera = useEffectEvent((leafletMap, isMoving) => {
    const { lng, lat } = leafletMap.getCenter();
    const camera = { center: [lng, lat], zoom: leafletMap.getZoom() };
    // End-to-end tests read these to convert feet to pixels.
    Object.assign(leafletMap.getContainer().dataset, {
      camera: JSON.stringify(camera),
      isMoving,
    });
    props.onCameraChange(camera, { isMoving });
  });

  const initializeMap = useEffectEvent(leafletMap => {
    leafletMap.setView(
      convertToLatLng(props.initialCamera.center),
      props.initialCamera.zoom,
    );
    props.onSatelliteAvailabilityChange(false);
  });

  useEffect(() => {
    const container = containerRef.current;
    const leafletMap = L.map(container, {
      ...ZOOM_RANGE,
      zoomSnap: 0,
      zoomControl: false,
      zoomAnimation: false,
      attributionControl: false,
      doubleClickZoom: false,
      trackResize: false,
    });
    leafletMap.on('click', event => reportPress(event));
    leafletMap.on('move', () => reportCamera(leafletMap, true));
    leafletMap.on('moveend', () => reportCamera(leafletMap, false));
    initializeMap(leafletMap);
    setMap(leafletMap);

    // A screen that another one covers has no size.
    const observer = new ResizeObserver(
      () => container.clientWidth > 0 && leafletMap.invalidateSize(),
    );
    observer.observe(container);
    return () => {
      observer.disconnect();
      leafletMap.off('move moveend').remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: ({ center, zoom }) =>
        map.setView(convertToLatLng(center), zoom, { animate: false }),
    }),
    [map],
  );

  useLayer(map, props.savedImage, createImageLayer);
  useLayer(map, props.tileUrlTemplate, createTileLayer);

  return (
    <div ref={containerRef} className="preview-map" data-testid="map">
      {map && <LeafletFeatures map={map} features={props.features} />}
      {map && <LeafletFeatures map={map} features={props.activeFeatures} />}
    </div>
  );
};

export default LeafletMap;
