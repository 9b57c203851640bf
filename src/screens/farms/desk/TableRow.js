import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../components/controls/Touchable';
import AppText from '../../../components/display/AppText';
import Icon from '../../../components/display/Icon';
import StatusMark from '../../../components/display/StatusMark';
import { commodityName } from '../../../components/fields/choices';
import useText from '../../../i18n/useText';
import { validationOf } from '../../../plots/checks/catalogue';
import { colors, space } from '../../../themes/theme';
import { sameRow, sizeOf } from '../FarmRow';
import { BOX_WIDTH } from './columns';

const CELLS = {
  commodity: ({ t }, farm) => commodityName(t, farm),
  size: sizeOf,
};

/** The box at the head of a row or of the table. */
export const TickBox = ({ checked, ...props }) => (
  <Touchable role="checkbox" aria-checked={checked} repeats style={styles.box} {...props}>
    <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={20} tone={checked ? 'text' : 'outline'} />
  </Touchable>
);

export const rowIdOf = (farmId) => `farm-${farmId}`;

/** `onPress(id, event, isBox)` */
const TableRow = ({
  farm, findings, index, columns, height, isOpen, ticked, onPress,
}) => {
  const text = useText();
  const { t } = text;
  const validation = validationOf(findings);
  const verdict = findings.map(({ code }) => t(`findingTitles.${code}`)).join(', ') || t('validation.ok');
  return (
    <Touchable
      id={rowIdOf(farm.id)}
      role="row"
      aria-rowindex={index + 2}
      aria-selected={ticked}
      aria-current={isOpen}
      tabIndex={-1}
      repeats
      onPress={(event) => onPress(farm.id, event, false)}
      style={({ hovered, pressed }) => [
        styles.row,
        { height },
        (hovered || pressed) && styles.lit,
        ticked && styles.ticked,
        isOpen && styles.open,
      ]}
    >
      <View role="cell">
        <TickBox
          aria-label={farm.farmerName}
          checked={ticked}
          tabIndex={-1}
          onPress={(event) => onPress(farm.id, event, true)}
        />
      </View>
      {columns.map(({ name, style }) => (name === 'findings' ? (
        <View key={name} role="cell" style={[styles.cell, styles.verdict, style]}>
          <View><StatusMark tone={validation} size={14} /></View>
          <AppText variant="small" tone={validation} numberOfLines={1} style={styles.words}>{verdict}</AppText>
        </View>
      ) : (
        <AppText key={name} role="cell" variant="small" numberOfLines={1} style={[styles.cell, style, name === 'size' && styles.number]}>
          {CELLS[name]?.(text, farm) ?? farm[name]}
        </AppText>
      )))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.divider, userSelect: 'none',
  },
  lit: { backgroundColor: colors.pressed },
  ticked: { backgroundColor: colors.card },
  open: { backgroundColor: colors.card, boxShadow: `inset 0 0 0 2px ${colors.text}` },
  box: {
    width: BOX_WIDTH, height: 30, alignItems: 'center', justifyContent: 'center',
  },
  cell: { paddingHorizontal: 6 },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});

export default memo(TableRow, sameRow);
