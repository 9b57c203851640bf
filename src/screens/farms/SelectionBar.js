import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Touchable from '../../components/controls/Touchable';
import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import { showToast } from '../../components/display/toast';
import useIsDesk from '../../components/farm/useIsDesk';
import Column from '../../components/layout/Column';
import MenuSheet from '../../components/sheets/MenuSheet';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import { MEND_ACTIONS } from '../mend/bulkActions';
import { DeleteSheet, SetCommoditySheet } from './bulkSheets';
import MoveSheet from './MoveSheet';

/** What can be done with the selected farms. `code` is the kind of finding that the list is filtered to. */
const SelectionBar = ({
  siteId, selection: { farms, hidden }, code, onDone,
}) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  const isDesk = useIsDesk();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);

  const withFarms = (act, refusal = 'selection.none') => () => (
    farms.length > 0 ? act() : showToast(t(refusal), 'info')
  );
  const leadTo = (screen, params) => () => (
    navigate(screen, { siteId, farmIds: farms.map(({ id }) => id), ...params })
  );
  const exportAs = (format) => withFarms(leadTo('Export', { format }), 'messages.nothing-to-export');
  const ask = (Sheet, props) => withFarms(() => setOpen({ Sheet, props }));
  const action = (name, icon, onPress) => ({
    name, icon, label: t(`selection.${name}`), onPress,
  });

  const startLot = action('startLot', 'package-variant-closed', withFarms(leadTo('LotForm')));
  const mends = MEND_ACTIONS.map(({
    icon, labelKey, Sheet, route,
  }) => ({ icon, label: t(labelKey), onPress: Sheet ? ask(Sheet, { code }) : leadTo(route) }));
  const openMenu = withFarms(() => setOpen({ isMenu: true }));
  const actions = [
    action('share', 'share-variant-outline', exportAs('csv')),
    action('export', 'export-variant', exportAs('eu')),
    ...isDesk ? [startLot, action('mend', 'auto-fix', openMenu)] : [],
    action('setCommodity', 'sprout-outline', ask(SetCommoditySheet)),
    action('move', 'folder-move-outline', ask(MoveSheet)),
    action('delete', 'delete-outline', ask(DeleteSheet, { hidden })),
    ...isDesk ? [] : [action('more', 'dots-horizontal', openMenu)],
  ];

  return (
    <View style={styles.rule}>
      <Column style={styles.bar}>
        {actions.map(({
          name, icon, label, onPress,
        }) => (
          <Touchable
            key={name}
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Icon name={icon} tone="action" />
            <AppText variant="label" center>{t(`selection.short.${name}`, { defaultValue: label })}</AppText>
          </Touchable>
        ))}
      </Column>
      <MenuSheet
        visible={Boolean(open?.isMenu)}
        title={t('selection.count', { count: farms.length })}
        items={isDesk ? mends : [startLot, ...mends]}
        onClose={close}
      />
      {open?.Sheet && (
        <open.Sheet siteId={siteId} farms={farms} onDone={onDone} onClose={close} {...open.props} />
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
