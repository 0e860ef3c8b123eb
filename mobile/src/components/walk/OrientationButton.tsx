import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from 'components/ui/IconButton';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import {
  orientationChanged,
  selectMapOrientation,
} from 'store/mapOrientation/mapOrientationSlice';

interface Props {
  onChange: () => void;
}

/** Switches the live map between north up and direction up. */
export function OrientationButton({ onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const isNorthUp = useAppSelector(selectMapOrientation) === 'northUp';

  function toggleOrientation(): void {
    haptics.playPattern('selection');
    dispatch(orientationChanged(isNorthUp ? 'directionUp' : 'northUp'));
    onChange();
  }

  return (
    <IconButton
      isThrottled
      variant='floating'
      icon={isNorthUp ? 'compass' : 'arrow-up-circle'}
      colour={isNorthUp ? 'text' : 'trace'}
      label={t(isNorthUp ? 'walk.showDirectionUp' : 'walk.showNorthUp')}
      onPress={toggleOrientation}
    />
  );
}
