import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { createBox, getCorners } from '../../support/measureGeometry';
import { recordFeatureRender } from '../../support/reactNativeMapsMock';
import { queryMapElements } from './mapEvents';
import {
  applyTool,
  LAWN,
  openMeasure,
  tapMap,
  touchHandle,
} from './openMeasure';

test('acceptance check 4: a square with 100-foot sides measures 10,000 sq ft', async () => {
  const { server } = await openMeasure();

  await applyTool('Area', getCorners());

  expect(
    screen.getByLabelText('Turf, 1 area, 10,000.0 sq ft'),
  ).toBeOnTheScreen();
  await expectServerRecords(server, 'measurements', [
    { label: 'turf', kind: 'area', source: 'drawn', value: 10_000 },
  ]);
});

test('acceptance check 5: a crossing polygon is blocked and not saved', async () => {
  const { platform } = await openMeasure();

  await applyTool('Area', [
    [0, 0],
    [100, 0],
    [0, 100],
    [100, 100],
  ]);

  expect(screen.getByText('Shape crosses itself')).toBeOnTheScreen();
  expect(platform.haptics.playWarning).toHaveBeenCalledTimes(1);
  await pressButton('Cancel');
  await pressButton('Discard');
  expect(await screen.findByText('Nothing measured yet')).toBeOnTheScreen();
});

test('says that a shape was not saved when the disk is full', async () => {
  const { platform } = await openMeasure();
  await pressButton('Area');
  await tapMap(...getCorners());
  jest
    .spyOn(platform.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Finish');

  expect(
    await screen.findByText(/^Couldn’t save on this phone/),
  ).toBeOnTheScreen();
});

test('plays a haptic tap for each vertex', async () => {
  const { platform } = await openMeasure();
  await pressButton('Line');

  await tapMap([0, 0], [30, 0]);

  expect(platform.haptics.playTap).toHaveBeenCalledTimes(2);
});

test('totals a line under a custom label', async () => {
  await openMeasure();
  await pressButton('Line');
  await pressControl('radio', 'Custom');
  await fillField('Label', 'Drain line');
  await pressButton('Use label');

  await tapMap([0, 0], [30, 40]);
  await pressButton('Finish');

  expect(
    screen.getByLabelText('Drain line, 1 line, 50.0 ft'),
  ).toBeOnTheScreen();
});

test('shows acres for a large typed rectangle', async () => {
  await openMeasure();
  await pressButton('Area');
  await pressButton('Rectangle');
  await fillField('Length', '330');
  await fillField('Width', '198');

  await pressButton('Place · 65,340 sq ft');
  await pressButton('Finish');

  expect(screen.getByText('1.5 acres')).toBeOnTheScreen();
});

test('saves a vertex that is dragged without a long press', async () => {
  const { server } = await openMeasure({ shapes: [LAWN] });
  await tapMap([0, 0]);

  const { moveTouch, releaseTouch } = await touchHandle('Point 1');
  await moveTouch([-40, 0]);
  await releaseTouch();

  await expectServerRecords(server, 'measurements', [
    { edited: true, value: 2765.7 },
  ]);
});

test('deletes a tapped vertex', async () => {
  await openMeasure({ shapes: [LAWN] });
  await tapMap([0, 0]);
  const { releaseTouch } = await touchHandle('Point 1');
  await releaseTouch();

  await pressButton('Delete point');

  expect(screen.getByText('1,250.0 sq ft')).toBeOnTheScreen();
});

test('a drag among 200 shapes renders only the dragged one', async () => {
  const beds = Array.from({ length: 199 }, (_, index) => ({
    label: 'bed',
    geometry: createBox({
      west: 40 + (index % 14) * 5,
      south: Math.floor(index / 14) * 5,
      width: 4,
      height: 4,
    }),
  }));
  await openMeasure({ shapes: [LAWN, ...beds] });
  await tapMap([0, 0]);
  const { moveTouch } = await touchHandle('Point 1');
  recordFeatureRender.mockClear();

  await moveTouch([0, 20]);

  expect(recordFeatureRender.mock.calls.map(([testID]) => testID)).toEqual([
    'map-polygon',
    'map-polyline',
  ]);
});

test('names a shape that is picked from the list', async () => {
  const { server } = await openMeasure({ shapes: [LAWN] });
  await pressButton('Show all shapes');
  await pressButton('Turf 1, 2,500.0 sq ft');

  await pressButton('Rename shape');
  await fillField('Name', 'Back lawn');
  await pressButton('Save');

  await expectServerRecords(server, 'measurements', [{ name: 'Back lawn' }]);
});

test('lists every shape at once on a tablet', async () => {
  await openMeasure({
    shapes: [LAWN],
    windowSize: { width: 820, height: 1180 },
  });

  expect(
    screen.getByRole('button', { name: 'Turf 1, 2,500.0 sq ft' }),
  ).toBeOnTheScreen();
});

test('keeps an area on the map while it is being split', async () => {
  await openMeasure({ shapes: [LAWN] });
  await tapMap([0, 0]);

  await pressButton('Split');

  expect(queryMapElements('map-polygon')).toHaveLength(1);
});

test('asks before leaving with an unsaved drawing', async () => {
  await openMeasure();
  await pressButton('Area');
  await tapMap([0, 0]);

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes a tool before it leaves the screen', async () => {
    await openMeasure();
    await pressButton('Area');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Nothing measured yet')).toBeOnTheScreen();
  });
}

describe('a draft line that is linked to a shape', () => {
  test('covers both pieces after a split', async () => {
    const { server } = await openMeasure({
      shapes: [LAWN],
      hasLinkedDraft: true,
    });
    await tapMap([0, 0]);

    await applyTool('Split', [
      [-30, 10],
      [30, 10],
    ]);

    await expectServerRecords(server, 'proposals', [
      {
        items: [
          {
            qty: 2500,
            measurementIds: [expect.any(String), expect.any(String)],
          },
        ],
      },
    ]);
  });

  test('is linked again when the shape’s deletion is undone', async () => {
    const { server } = await openMeasure({
      shapes: [LAWN],
      hasLinkedDraft: true,
    });
    await tapMap([0, 0]);
    await pressButton('Delete shape');
    await pressButton('Delete');
    await expectServerRecords(server, 'proposals', [
      { items: [{ hasDeletedShapes: true }] },
    ]);

    await pressButton('Undo');

    await expectServerRecords(server, 'proposals', [
      { items: [{ hasDeletedShapes: false, measuredValue: 2500 }] },
    ]);
  });
});
