import { useState } from 'react';

import { useDelayedValue } from 'hooks/common/useDelayedValue';
import { useAppSelector } from 'hooks/common/useStore';
import { getFailureCode } from 'api/apiFailure';
import { getFailureMessage } from 'api/failureMessage';
import { useSearchPlacesQuery } from 'api/generatedApi';
import { selectStart } from 'store/plan/planSelectors';
import type { Place } from 'types/domain';
import { normaliseLine } from 'utils/userText';

const DEBOUNCE_DELAY_MS = 200;

export type SearchOutcome =
  | { status: 'empty' }
  | { status: 'loading' }
  | { status: 'found'; places: Place[]; uncoveredCity: string | null }
  | { status: 'noResults'; query: string }
  | { status: 'failed'; message: string };

export interface PlaceSearch {
  text: string;
  outcome: SearchOutcome;
  setText: (text: string) => void;
  retrySearch: () => void;
}

export function usePlaceSearch(): PlaceSearch {
  const start = useAppSelector(selectStart);
  // `origin` changes only with `text`, so that a location fix does not replace the results.
  const [input, setInput] = useState({ text: '', origin: start });
  const { text, origin } = useDelayedValue(input, DEBOUNCE_DELAY_MS);
  const typedQuery = normaliseLine(input.text);
  const query = normaliseLine(text);
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    { q: query, lat: origin?.lat, lon: origin?.lon },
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
    if (query !== '' && !error && (data?.items.length || data?.uncoveredCity)) {
      return {
        status: 'found',
        places: data.items,
        uncoveredCity: data.uncoveredCity,
      };
    }
    return isPending ? { status: 'loading' } : { status: 'noResults', query };
  }

  return {
    text: input.text,
    outcome: getOutcome(),
    setText: (newText) => setInput({ text: newText, origin: start }),
    retrySearch: refetch,
  };
}
