import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/display/AppText';
import Column from '../../components/layout/Column';
import Icon from '../../components/display/Icon';
import { showToast } from '../../components/display/toast';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import { DeleteSheet, MoveSheet, SetCommoditySheet } from './bulkSheets';

/** What can be done with the selected `farms`. */
const SelectionBar = ({ siteId, farms, onDone }) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  const [OpenSheet, setOpenSheet] = useState(null);

  const exportAs = (format) => () => (farms.length > 0
    ? navigate('Export', { siteId, farmIds: farms.map(({ id }) => id), format })
    : showToast(t('messages.nothing-to-export'), 'info'));
  const ask = (sheet) => () => (farms.length > 0 ? setOpenSheet(() => sheet) : showToast(t('selection.none'), 'info'));
  const actions = [
    ['share', 'share-variant-outline', exportAs('csv')],
    ['export', 'export-variant', exportAs('eu')],
    ['setCommodity', 'sprout-outline', ask(SetCommoditySheet)],
    ['move', 'folder-move-outline', ask(MoveSheet)],
    ['delete', 'delete-outline', ask(DeleteSheet)],
  ];

  return (
    <View style={styles.rule}>
      <Column style={styles.bar}>
        {actions.map(([name, icon, onPress]) => (
          <Pressable
            key={name}
            role="button"
            aria-label={t(`selection.${name}`)}
            onPress={onPress}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Icon name={icon} tone="action" />
            <AppText variant="label" center>{t(`selection.${name}`)}</AppText>
          </Pressable>
        ))}
      </Column>
      {OpenSheet && (
        <OpenSheet siteId={siteId} farms={farms} onDone={onDone} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rule: { borderTopWidth: 1, borderColor: colors.divider },
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  action: {
    flexGrow: 1, minWidth: sizes.target, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.card },
});

export default SelectionBar;
