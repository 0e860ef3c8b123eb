import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useWalkOptions } from 'hooks/plan/useWalkOptions';
import { SPACE } from 'theme';
import { WalkOptionsDialog } from './WalkOptionsDialog';

/** Names the walk options in force, and opens them. */
export function WalkOptionsRow(): ReactElement {
  const { t } = useTranslation();
  const choice = useWalkOptions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { options, prefersLitStreets, hasElevation, hasWayAttributes } = choice;

  const wayNames = [
    prefersLitStreets && t('walkOptions.lighting'),
    options.stepFree && t('walkOptions.stepFree'),
    options.firmGround && t('walkOptions.firmGround'),
  ].filter((name) => name !== false);
  const hillNames =
    options.hills === 'any'
      ? []
      : [t(`walkOptions.hillChoices.${options.hills}`)];
  const activeNames = [
    ...(hasWayAttributes ? wayNames : []),
    ...(hasElevation ? hillNames : []),
  ];
  const unavailableNames = [
    ...(hasWayAttributes ? [] : wayNames),
    ...(hasElevation ? [] : hillNames),
  ];
  const unavailableText =
    unavailableNames.length > 0 &&
    t('walkOptions.unavailable', { names: unavailableNames.join(', ') });
  const summary =
    [...activeNames, unavailableText].filter(Boolean).join(' · ') ||
    t('walkOptions.none');

  return (
    <>
      <Touchable
        aria-label={t('walkOptions.open', { summary })}
        onPress={() => setIsDialogOpen(true)}
        style={styles.row}
      >
        <Icon name='options' size={18} />
        <AppText variant='rowTitle'>{t('walkOptions.rowTitle')}</AppText>
        {prefersLitStreets && hasWayAttributes && (
          <Icon name='moon' size={12} colour='secondaryText' />
        )}
        <AppText
          variant='detail'
          colour='secondaryText'
          numberOfLines={2}
          style={styles.summary}
        >
          {summary}
        </AppText>
        <Icon name='chevron-forward' size={16} colour='secondaryText' />
      </Touchable>
      {isDialogOpen && (
        <WalkOptionsDialog
          choice={choice}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -SPACE.x2,
    marginBottom: -SPACE.x1,
  },
  summary: { flex: 1 },
});
