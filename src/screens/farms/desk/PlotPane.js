import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/controls/Button';
import IconButton from '../../../components/controls/IconButton';
import AppText from '../../../components/display/AppText';
import { joined } from '../../../i18n/text';
import useText from '../../../i18n/useText';
import { colors, space } from '../../../themes/theme';
import FarmFacts from '../../details/FarmFacts';
import Findings from '../../details/Findings';
import { HoldSheet } from '../../mend/decisionSheets';

/** The table's open farm, beneath the map: what is wrong with it, how to mend that, and the next one. */
const PlotPane = ({
  openSite: { site, survey }, listing, cursor, onOpenDetails,
}) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  const [holding, setHolding] = useState(false);
  const stopHolding = () => setHolding(false);
  const { id } = cursor.place;
  const farm = survey.get(id);
  const index = listing.indexOf.get(id);
  const place = index === undefined ? t('farms.notListed') : t('farms.place', { place: index + 1, count: listing.ids.length });
  const step = (icon, label, to) => (
    <IconButton repeats icon={icon} label={t(label)} disabled={!to} onPress={() => cursor.open(to)} />
  );

  return (
    <View role="region" aria-label={t('farms.openPlot')} style={styles.pane}>
      <View style={styles.bar}>
        <View style={styles.words}>
          <AppText role="heading" aria-level={2} variant="heading" numberOfLines={2}>{farm?.farmerName ?? t('details.gone')}</AppText>
          <AppText variant="label" tone="muted">{joined(farm?.plotId, place)}</AppText>
        </View>
        {step('chevron-up', 'farms.previous', cursor.neighbour(-1))}
        {step('chevron-down', 'farms.next', cursor.neighbour(1))}
        <IconButton icon="close" label={t('common.close')} onPress={cursor.close} />
      </View>
      {farm && (
        <ScrollView key={id} contentContainerStyle={styles.body}>
          <Findings farm={farm} findings={survey.findingsOf(id)} onOpenFarm={cursor.visit} />
          <View style={styles.links}>
            <View style={styles.hold}>
              {!farm.heldBack && <Button kind="text" label={t('mend.hold.action')} onPress={() => setHolding(true)} />}
            </View>
            <IconButton icon="pencil-outline" tone="action" label={t('common.edit')} onPress={() => navigate('FarmForm', { siteId: site.id, farmId: id })} />
            <IconButton icon="open-in-new" tone="action" label={t('details.title')} onPress={() => onOpenDetails(farm)} />
          </View>
          <FarmFacts farm={farm} site={site} />
        </ScrollView>
      )}
      {farm && holding && (
        <HoldSheet siteId={site.id} farms={[farm]} onDone={stopHolding} onClose={stopHolding} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 3 },
  bar: {
    flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, borderBottomWidth: 1, borderColor: colors.divider,
  },
  words: { flex: 1, paddingVertical: space.xs },
  body: { padding: space.md, gap: space.sm },
  links: { flexDirection: 'row', alignItems: 'center' },
  hold: { flex: 1, alignItems: 'flex-start' },
});

export default PlotPane;
