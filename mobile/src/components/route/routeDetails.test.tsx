import { screen } from '@testing-library/react-native';

import { createSignedInStore } from 'test/createTestStore';
import { buildDescribedRoute } from 'test/describedRoute';
import { buildRoute } from 'test/factories';
import { renderWithApp } from 'test/renderWithApp';
import type { Route } from 'types/domain';
import { HighlightList } from './HighlightList';
import { WayBreakdown } from './WayBreakdown';

async function renderDetails(route: Route) {
  await renderWithApp(
    await createSignedInStore(),
    <>
      <HighlightList route={route} />
      <WayBreakdown route={route} />
    </>,
  );
}

it('says where the toilets are', async () => {
  await renderDetails(buildDescribedRoute());

  expect(screen.getByText('Toilets at 0.5 km')).toBeOnTheScreen();
});

it('gives the share of each kind of way', async () => {
  await renderDetails(buildDescribedRoute());

  expect(screen.getByText('Paths 50%')).toBeOnTheScreen();
  expect(screen.getByText('Busy roads 25%')).toBeOnTheScreen();
});

it('lists only the surfaces that the route has', async () => {
  await renderDetails(buildDescribedRoute());

  expect(screen.getByText('1.5 km paved · 0.5 km gravel')).toBeOnTheScreen();
});

it('shows nothing for a route without a description', async () => {
  await renderDetails(buildRoute());

  expect(screen.queryByRole('heading')).toBeNull();
});
