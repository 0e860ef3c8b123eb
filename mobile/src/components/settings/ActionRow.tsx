import type { PropsWithChildren, ReactElement } from 'react';

import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

const TRAILING_ICONS = {
  screen: 'chevron-forward',
  website: 'open-outline',
  dialog: null,
} as const;

interface Props extends RowContentProps, PropsWithChildren {
  destination?: keyof typeof TRAILING_ICONS;
  onPress: () => void;
}

export function ActionRow({
  destination = 'screen',
  onPress,
  children,
  ...content
}: Props): ReactElement {
  const trailingIcon = TRAILING_ICONS[destination];

  return (
    <Touchable
      role={destination === 'website' ? 'link' : 'button'}
      aria-label={[content.title, content.detail].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <RowContent {...content}>
        {children}
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} colour='secondaryText' />
        )}
      </RowContent>
    </Touchable>
  );
}
