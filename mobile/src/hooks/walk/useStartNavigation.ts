import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppDispatch } from 'hooks/common/useStore';
import { requestNavigation } from 'store/walk/walkCommands';
import type { Route } from 'types/domain';

/** During another walk, the returned function opens `ReplaceWalkDialog` in place of Navigation. */
export function useStartNavigation(): (route: Route) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return (route) => {
    if (dispatch(requestNavigation(route))) navigation.navigate('Navigation');
  };
}
