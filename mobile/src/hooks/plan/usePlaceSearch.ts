import { useState } from 'react';

import { useDelayedValue } from 'hooks/common/useDelayedValue';
import { useAppSelector } from 'hooks/common/useStore';
import { getFailureCode } from 'store/api/apiFailure';
import { getFailureMessage } from 'store/api/failureMessage';
import { useSearchPlacesQuery } from 'store/api/generatedApi';
import { selectStart } from 'store/plan/planSelectors';
import type { Place } from 'types/domain';
import { normaliseLine } from 'utils/userText';

const DEBOUNCE_DELAY_MS = 200;

export type SearchOutcome =
  | { status: 'empty' | 'loading' }
  | { status: 'found'; places: Place[] }
  | { status: 'noResults'; query: string }
  | { status: 'failed'; message: string };

export interface PlaceSearch {
  text: string;
  outcome: SearchOutcome;
  setText: (text: string) => void;
  retrySearch: () => void;
}

export function usePlaceSearch(): PlaceSearch {
  const [text, setText] = useState('');
  const start = useAppSelector(selectStart);
  const typedQuery = normaliseLine(text);
  const query = useDelayedValue(typedQuery, DEBOUNCE_DELAY_MS);
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    { q: query, lat: start?.lat, lon: start?.lon },
    { skip: query === '' },
  );

  function getOutcome(): SearchOutcome {
    if (typedQuery === '') return { status: 'empty' };
    const isPending = isFetching || query !== typedQuery;
    if (error && !isPending) {
      const message = getFailureMessage(getFailureCode(error));
      return { status: 'failed', message };
    }
    // The previous results stay while the next ones load.
    if (query !== '' && !error && data?.items.length) {
      return { status: 'found', places: data.items };
    }
    return isPending ? { status: 'loading' } : { status: 'noResults', query };
  }

  return { text, outcome: getOutcome(), setText, retrySearch: refetch };
}
