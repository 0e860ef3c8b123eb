import { useEffect, type ReactElement } from 'react';

import { HeadBackChooser } from 'components/headBack/HeadBackChooser';
import { useAppNavigation } from 'hooks/common/useAppNavigation';
import { useAppSelector } from 'hooks/common/useStore';
import { selectWalkInProgress } from 'store/walk/walkSlice';

export function HeadBackScreen(): ReactElement | null {
  const navigation = useAppNavigation();
  const walk = useAppSelector(selectWalkInProgress);
  const hasWalkEnded = walk === null;

  // Auto mode can end the walk while the user is choosing.
  useEffect(() => {
    if (hasWalkEnded && navigation.isFocused()) navigation.popTo('Tabs');
  }, [hasWalkEnded, navigation]);

  return walk && <HeadBackChooser key={walk.id} walk={walk} />;
}
