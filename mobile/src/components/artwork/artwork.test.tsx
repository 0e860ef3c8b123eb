import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Path } from 'react-native-svg';

import { i18n } from 'i18n';
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext } from 'theme';
import { LandscapeArtwork } from './LandscapeArtwork';
import { WidgetPreview } from './WidgetPreview';

describe.each([LIGHT_PALETTE, DARK_PALETTE])(
  'on the page colour $page',
  (palette) => {
    it.each(['signIn', 'location', 'preferences'] as const)(
      'ends the scene %s in that colour',
      (scene) => {
        render(
          <PaletteContext value={palette}>
            <LandscapeArtwork scene={scene} />
          </PaletteContext>,
        );

        expect(screen.UNSAFE_getAllByType(Path).at(-1)?.props.fill).toBe(
          palette.page,
        );
      },
    );
  },
);

it('previews the last walk over the chosen wallpaper', () => {
  render(
    <I18nextProvider i18n={i18n}>
      <WidgetPreview
        content={{ lastWalkDistanceM: 4830, units: 'km', wallpaperId: 'dusk' }}
      />
    </I18nextProvider>,
  );

  expect(screen.getByText('4.8 km')).toBeOnTheScreen();
  expect(
    screen.getByTestId('wallpaper-dusk', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
