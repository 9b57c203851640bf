import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import useIsDesk from '../../components/farm/useIsDesk';
import Column from '../../components/layout/Column';
import { joined } from '../../i18n/text';
import { colors, sizes, space } from '../../themes/theme';
import MendWords from './MendWords';
import RepairPicture from './RepairPicture';

/** One mend of many, which can be left out. */
const ReviewRow = ({
  item, mendOf, isTicked, onToggle,
}) => {
  const isDesk = useIsDesk();
  const mend = useMemo(() => mendOf(item), [mendOf, item]);
  const [farm] = mend.kind === 'merge' ? mend.after : mend.before;
  const codes = joined(farm.plotId, farm.memberId, farm.village);
  return (
    <Column style={[styles.row, isDesk && styles.sideBySide]}>
      <View style={isDesk && styles.words}>
        <Touchable
          role="checkbox"
          aria-checked={isTicked}
          aria-label={[farm.farmerName, codes].filter(Boolean).join(', ')}
          onPress={() => onToggle(item)}
          style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
        >
          <Icon name={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
          <View style={styles.words}>
            <AppText variant="strong" numberOfLines={2}>{farm.farmerName}</AppText>
            {codes ? <AppText variant="small" tone="muted" numberOfLines={1}>{codes}</AppText> : null}
          </View>
        </Touchable>
        <MendWords mend={mend} />
      </View>
      <View style={isDesk && styles.picture}><RepairPicture {...mend} height={72} /></View>
    </Column>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    gap: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  picture: { width: 320, paddingTop: space.sm },
  heading: {
    minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: space.md,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1 },
});

export default memo(ReviewRow);
