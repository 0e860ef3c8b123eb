import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { IconTile } from 'components/ui/IconTile';
import { CATEGORIES, CATEGORY_ICONS } from 'constants/categories';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import { createCourses } from 'tracking/course';
import type { Route } from 'types/domain';
import { joinQuantity } from 'utils/format';

/** The route's places by category, each with its distance from the start. */
export function WaypointGroups({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { waypoints } = createCourses(route).forward;
  const groups = CATEGORIES.map((category) => ({
    category,
    members: waypoints.filter((waypoint) => waypoint.category === category),
  }))
    .filter(({ members }) => members.length > 0)
    .sort((left, right) => left.members[0].offsetM - right.members[0].offsetM);

  return (
    <>
      {groups.map(({ category, members }) => (
        <View
          key={category}
          testID={`waypoints-${category}`}
          style={styles.group}
        >
          <IconTile icon={CATEGORY_ICONS[category]} colour={category} />
          <View style={styles.members}>
            <AppText role='heading' variant='footnote' colour='secondaryText'>
              {t(
                `categories.${members.length > 1 ? 'plural' : 'singular'}.${category}`,
              )}
            </AppText>
            {members.map(({ name, offsetM }, index) => (
              <View key={index} accessible style={styles.member}>
                <AppText
                  variant='rowTitle'
                  numberOfLines={2}
                  style={styles.name}
                >
                  {name}
                </AppText>
                <AppText variant='detail' colour='secondaryText'>
                  {joinQuantity(format.formatDistance(offsetM / 1000))}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACE.x3 },
  members: { flex: 1 },
  member: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.x3,
    paddingVertical: 2,
  },
  name: { flex: 1, minWidth: 0 },
});
