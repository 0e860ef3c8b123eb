import { useState } from 'react';

import { useDelayedValue } from 'hooks/common/useDelayedValue';
import { normaliseLine } from 'utils/userText';

const DEBOUNCE_MS = 150;

export interface ListSearch {
  /** Null while the search field is closed. */
  inputText: string | null;
  /** What the list is filtered by; empty for the whole list. */
  searchText: string;
  setInputText(text: string | null): void;
}

export function useListSearch(): ListSearch {
  const [inputText, setInputText] = useState<string | null>(null);
  const text = normaliseLine(inputText ?? '');
  const delayedText = useDelayedValue(text, DEBOUNCE_MS);
  return { inputText, searchText: text && delayedText, setInputText };
}
