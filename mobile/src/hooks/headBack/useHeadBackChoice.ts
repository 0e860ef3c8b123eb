import { useState } from 'react';

import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { useAppDispatch } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { cancelHeadBack, startHeadBack } from 'store/walk/walkCommands';
import type { HeadBackPath } from 'walk/headBack';
import type { ActiveWalk } from 'walk/snapshot';

type Choice = 'shortest' | 'planned';

interface HeadBackChoice {
  choice: Choice;
  selectChoice: (choice: Choice) => void;
  /** Applies the choice and opens the screen that follows it. */
  confirmChoice: () => void;
}

/** `defaultChoice` holds until the user selects one. `shortest` is null while there is no path to choose. */
export function useHeadBackChoice(
  { plannedRoute }: ActiveWalk,
  shortest: HeadBackPath | null,
  defaultChoice: Choice,
): HeadBackChoice {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { runExclusive } = useExclusiveAction();
  const [selectedChoice, setSelectedChoice] = useState<Choice>();
  const choice = selectedChoice ?? defaultChoice;

  async function applyChoice(): Promise<void> {
    const path = choice === 'shortest' ? shortest : null;
    await dispatch(path ? startHeadBack(path) : cancelHeadBack());
    if (path || plannedRoute) {
      navigation.popTo('Navigation');
    } else {
      navigation.popTo('Tabs', { screen: 'Recording' });
    }
  }

  return {
    choice,
    selectChoice(newChoice) {
      haptics.playPattern('selection');
      setSelectedChoice(newChoice);
    },
    confirmChoice: () => void runExclusive(applyChoice),
  };
}
