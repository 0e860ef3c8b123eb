import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentSwitch, type Segment } from 'components/ui/SegmentSwitch';
import { SPACE } from 'theme';
import { RowContent, type RowContentProps } from './RowContent';

interface Props<Value> extends RowContentProps {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({
  segments,
  value,
  onChange,
  ...content
}: Props<Value>): ReactElement {
  return (
    <View>
      <RowContent {...content} />
      <SegmentSwitch
        label={content.title}
        segments={segments}
        value={value}
        onChange={onChange}
        style={styles.segments}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACE.x4, marginBottom: SPACE.x4 },
});
