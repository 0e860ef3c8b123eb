import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { CATEGORIES, CATEGORY_ICONS } from 'constants/categories';
import { useServices } from 'services/servicesContext';
import {
  CORNER,
  MIN_FULL_SIZE_WIDTH,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import type { Category } from 'types/domain';

const MAX_THREE_COLUMN_FONT_SCALE = 1.1;

interface Props {
  categories: Category[];
  onChange: (categories: Category[]) => void;
  columnCount?: 2 | 3;
  /** Scrolls sideways, across the padding of the screen, in place of a grid. */
  isSingleRow?: boolean;
}

export function CategoryPicker({
  categories,
  onChange,
  columnCount = 3,
  isSingleRow = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { haptics } = useServices();
  const { fontScale, width } = useWindowDimensions();
  const flexBasis =
    columnCount === 2 || fontScale > MAX_THREE_COLUMN_FONT_SCALE
      ? '45%'
      : '30%';

  const labelVariant =
    width < MIN_FULL_SIZE_WIDTH ? 'footnoteBold' : 'detailBold';

  function toggleCategory(toggledCategory: Category): void {
    haptics.playPattern('selection');
    onChange(
      categories.includes(toggledCategory)
        ? categories.filter((category) => category !== toggledCategory)
        : [...categories, toggledCategory],
    );
  }

  const chips = (
    <View
      role='group'
      aria-label={t('home.places')}
      style={isSingleRow ? styles.row : styles.grid}
    >
      {CATEGORIES.map((category) => {
        const isSelected = categories.includes(category);
        const label = t(`categories.plural.${category}`);
        return (
          <Touchable
            key={category}
            role='checkbox'
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => toggleCategory(category)}
            style={[
              styles.chip,
              isSingleRow ? styles.rowChip : { flexBasis },
              isSelected && styles.selected,
            ]}
          >
            <Icon name={CATEGORY_ICONS[category]} size={14} colour={category} />
            <AppText variant={labelVariant} maxFontSizeMultiplier={1.6}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );

  if (!isSingleRow) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    scroller: { marginHorizontal: -SPACE.side },
    row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.side },
    rowChip: { paddingHorizontal: SPACE.x4 },
    chip: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.x1,
      borderRadius: CORNER.round,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.card,
    },
    selected: {
      borderColor: palette.action,
      backgroundColor: palette.selected,
    },
  });
