import { useAppNavigation } from './useAppNavigation';

/** Leaves this screen once: a second tap during the transition does not pop the screen below. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
