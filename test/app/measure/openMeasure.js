import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../support/interactions';
import { convertOffset, createBox } from '../../support/measureGeometry';
import { createMeasureResult } from '../../support/measureResult';
import { renderApp } from '../../support/renderApp';
import { createPressEvent, fireMapEvent } from './mapEvents';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** 2,500 sq ft, centered on the property. */
export const LAWN = {
  label: 'turf',
  geometry: createBox({ west: -25, south: -25, width: 50, height: 50 }),
};

/**
 * Opens Measure for a property at 40°N 83°W.
 * @param {object} [options]
 * @param {boolean} [options.hasLinkedDraft] Adds a draft whose one line is linked to `shapes`.
 * @param {Record<string, object>} [options.routeOverrides] Arguments of `server.overrideRoute`.
 */
export const openMeasure = async ({
  property: propertyFields,
  shapes = [],
  hasLinkedDraft = false,
  measureResult = createMeasureResult,
  routeOverrides = {},
  windowSize,
} = {}) => {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...windowSize } });

  const seedRecords = server => {
    Object.entries(routeOverrides).forEach(entry =>
      server.overrideRoute(...entry),
    );
    const { id: clientId } = server.seedRecord('clients', {
      name: 'Oak Ridge HOA',
    });
    const { id: propertyId } = server.seedRecord('properties', {
      clientId,
      address: '1420 Maple Ave',
      lat: 40,
      lng: -83,
      ...propertyFields,
    });
    const measurementIds = shapes.map(
      shape => server.seedRecord('measurements', { propertyId, ...shape }).id,
    );
    if (hasLinkedDraft) {
      server.seedRecord('proposals', {
        clientId,
        propertyId,
        items: [
          {
            id: 'sod',
            description: 'Sod',
            unit: 'sqft',
            unitPrice: 2,
            measurementIds,
          },
        ],
      });
    }
    return { propertyId };
  };

  const app = await renderApp({
    seed: seedRecords,
    route: 'Measure',
    params: seeded => seeded,
    serverOptions: { measureResult },
  });
  await screen.findByTestId('map-view');
  return app;
};

/** Offsets are feet east and north of the property. */
export const tapMap = async (...offsets) => {
  for (const offset of offsets) {
    await fireMapEvent('press', createPressEvent(convertOffset(offset)));
  }
};

export const applyTool = async (toolName, offsets) => {
  await pressButton(toolName);
  await tapMap(...offsets);
  await pressButton('Finish');
};

/** Touches a handle's center. Offsets are points on the screen. */
export const touchHandle = async name => {
  const handle = screen.getByLabelText(name);
  const fireTouch = (eventName, [pageX, pageY]) =>
    act(async () =>
      fireEvent(handle, eventName, {
        nativeEvent: { pageX, pageY, locationX: 22, locationY: 22 },
      }),
    );
  await fireTouch('responderGrant', [0, 0]);
  return {
    moveTouch: offset => fireTouch('responderMove', offset),
    releaseTouch: () => fireTouch('responderRelease', [0, 0]),
  };
};
