import dayjs from 'dayjs';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OutlineThumbnail } from 'components/library/OutlineThumbnail';
import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { Touchable } from 'components/ui/Touchable';
import type { GpxContent } from 'gpx/convertGpx';
import { useFormat } from 'hooks/common/useFormat';
import type { ImportStatus } from 'store/gpxImport/importThunks';
import { CORNER, SPACE, useStyles, type ColourRole, type Palette } from 'theme';
import type { GlyphName } from 'types/common';
import { formatDurationText, joinQuantity } from 'utils/format';
import { buildOutline } from 'utils/routeOutline';
import { listContentLines } from './contentLines';

const MIN_REPORTED_LENGTH_M = 50;

const STATUS_STYLES = {
  duplicate: { icon: 'copy-outline', colour: 'secondaryText' },
  imported: { icon: 'checkmark-circle', colour: 'action' },
  limitReached: { icon: 'lock-closed', colour: 'caution' },
  saveFailed: { icon: 'alert-circle', colour: 'destructive' },
} satisfies Partial<
  Record<ImportStatus, { icon: GlyphName; colour: ColourRole }>
>;

interface Props {
  title: string;
  content: GpxContent;
  status: ImportStatus;
  isSelected: boolean;
  onSelect(): void;
  /** Absent while the list is busy, and for an item that is imported. */
  onRemove?: () => void;
}

export function ImportCard({
  title,
  content,
  status,
  isSelected,
  onSelect,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatDistance, formatShortDistance } = useFormat();
  const outline = useMemo(
    () => buildOutline(listContentLines(content)),
    [content],
  );
  const details =
    content.type === 'route'
      ? [
          t('gpxImport.route'),
          joinQuantity(formatDistance(content.route.actualKm)),
        ]
      : [
          dayjs(content.recording.startedAt).format('D MMM YYYY'),
          joinQuantity(formatDistance(content.recording.distanceKm)),
          formatDurationText(content.recording.movingSeconds / 60),
        ];

  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        aria-selected={isSelected}
        onPress={onSelect}
        style={styles.body}
      >
        <OutlineThumbnail
          outline={outline}
          colour={content.type === 'route' ? 'plannedLine' : 'trace'}
        />
        <View style={styles.texts}>
          <AppText variant='button' numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant='detail' colour='secondaryText'>
            {details.join(' · ')}
          </AppText>
          {content.leftOutM >= MIN_REPORTED_LENGTH_M && (
            <AppText variant='footnote' colour='caution'>
              {t(`gpxImport.leftOut.${content.type}`, {
                distance: joinQuantity(formatShortDistance(content.leftOutM)),
              })}
            </AppText>
          )}
          {status !== 'ready' && (
            <View style={styles.status}>
              <Icon
                colour={STATUS_STYLES[status].colour}
                name={STATUS_STYLES[status].icon}
                size={13}
              />
              <AppText
                variant='footnoteBold'
                colour={STATUS_STYLES[status].colour}
                style={styles.texts}
              >
                {status === 'duplicate' || status === 'imported'
                  ? t(`gpxImport.status.${content.type}.${status}`)
                  : t(`gpxImport.status.${status}`)}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      {onRemove && (
        <IconButton
          icon='close'
          colour='secondaryText'
          label={t('gpxImport.remove', { title })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: CORNER.card,
      borderWidth: 2,
      borderColor: palette.card,
      backgroundColor: palette.card,
    },
    selectedCard: { borderColor: palette.action },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x3,
      padding: SPACE.x2,
    },
    texts: { flex: 1, gap: 2 },
    status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  });
