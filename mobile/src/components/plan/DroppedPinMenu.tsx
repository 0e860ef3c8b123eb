import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuDialog } from 'components/ui/MenuDialog';
import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { selectCanAddStop } from 'store/plan/itinerarySlice';
import { choosePlace } from 'store/plan/planThunks';
import type { GlyphName } from 'types/common';
import type { ChosenPlace, PlaceRole } from 'types/plan';

const ROLE_ICONS: Record<PlaceRole, GlyphName> = {
  start: 'walk',
  stop: 'location',
  end: 'flag',
};

interface Props {
  pin: ChosenPlace;
  onClose: () => void;
}

/** Asks what the point of a long press is for. */
export function DroppedPinMenu({ pin, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const roles: PlaceRole[] = useAppSelector(selectCanAddStop)
    ? ['start', 'stop', 'end']
    : ['start', 'end'];

  return (
    <MenuDialog
      title={pin.name}
      items={roles.map((role) => ({
        icon: ROLE_ICONS[role],
        label: t(`itinerary.roles.${role}`),
        onPress: () => dispatch(choosePlace(role, pin)),
      }))}
      onClose={onClose}
    />
  );
}
