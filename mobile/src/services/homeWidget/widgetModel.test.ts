import { createWidgetModel, EMPTY_WIDGET_CONTENT } from './widgetModel';

it.each([
  ['km', '4.8 km'],
  ['mi', '3.0 mi'],
] as const)('shows the last walk in %s', (units, headline) => {
  const model = createWidgetModel({
    lastWalkDistanceM: 4830,
    units,
    wallpaperId: 'meadow',
  });

  expect(model).toMatchObject({ caption: 'Last walk', headline });
});

it('invites a walk when there is none', () => {
  expect(createWidgetModel(EMPTY_WIDGET_CONTENT)).toMatchObject({
    caption: 'No walks yet',
    headline: 'Let’s go',
  });
});

it('shows a walk of zero metres as a walk', () => {
  const model = createWidgetModel({
    ...EMPTY_WIDGET_CONTENT,
    lastWalkDistanceM: 0,
  });

  expect(model.headline).toBe('0.0 km');
});

it('uses the default wallpaper for an unknown id', () => {
  const model = createWidgetModel({
    ...EMPTY_WIDGET_CONTENT,
    wallpaperId: 'desert',
  });

  expect(model.wallpaperId).toBe('meadow');
});
