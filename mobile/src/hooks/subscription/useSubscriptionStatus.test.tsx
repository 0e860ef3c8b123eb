import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { START_TIME_MS } from 'test/createTestServices';
import { createSignedInStore } from 'test/createTestStore';
import { buildSubscriber } from 'test/factories';
import { renderWithApp } from 'test/renderWithApp';
import { useSubscriptionStatus } from './useSubscriptionStatus';

function Summary() {
  return <Text>{useSubscriptionStatus().summary}</Text>;
}

it.each(['active', 'canceled', 'past_due'] as const)(
  'states an ended period in the past tense when the last known status is %s',
  async (subscriptionStatus) => {
    const currentPeriodEnd = new Date(START_TIME_MS - 1).toISOString();
    const user = buildSubscriber({ subscriptionStatus, currentPeriodEnd });

    await renderWithApp(await createSignedInStore({ user }), <Summary />);

    expect(screen.getByText(/^Paid period ended on/)).toBeOnTheScreen();
  },
);
