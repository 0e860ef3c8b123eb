import { selectPreferredCategories } from 'store/preferences/preferencesSlice';
import { updatePreferences } from 'store/preferences/preferencesThunks';
import type { Category } from 'types/domain';
import { useAppDispatch, useAppSelector } from './useStore';

export function usePreferredCategories(): {
  categories: Category[];
  setCategories: (categories: Category[]) => void;
} {
  const dispatch = useAppDispatch();
  return {
    categories: useAppSelector(selectPreferredCategories),
    setCategories: (categories) =>
      void dispatch(updatePreferences({ categories })),
  };
}
