import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import Chip from '../../components/controls/Chip';
import Figures from '../../components/display/Figures';
import Card from '../../components/layout/Card';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import Count from './Count';
import { countChoices } from './countChoices';

export const ValidationFigures = ({ list }) => {
  const { validations } = countChoices(useText().t, list);
  const choose = (status) => list.filter({ status });
  return <Figures figures={validations} selected={list.filters.status} onSelect={choose} />;
};

/** One line that scrolls sideways, since a dozen counts would push the first farm off a small phone. */
const Strip = ({ label, children }) => (
  <ScrollView
    horizontal
    role="toolbar"
    aria-label={label}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.stripLine}
  >
    {children}
  </ScrollView>
);

/** How near a site is to an EU file, and the `links` on from it. Each count is also a filter. */
const SiteOverview = ({ list, links, children }) => {
  const { t, area } = useText();
  const { kinds, commodities } = countChoices(t, list);
  return (
    <View style={styles.frame}>
      <Card style={styles.card}>
        <ValidationFigures list={list} />
        {kinds.length > 0 && (
          <Strip label={t('farms.filters.finding')}>
            {kinds.map((choice) => <Count key={choice.key} choice={choice} style={styles.kind} />)}
          </Strip>
        )}
        {commodities.length > 0 && (
          <Strip label={t('farms.filters.commodity')}>
            {commodities.map(({
              key, label, count, hectares, selected, onPress,
            }) => (
              <Chip
                key={key}
                label={label}
                detail={`${t('farms.count', { count })} · ${area(hectares)}`}
                selected={selected}
                onPress={onPress}
                style={styles.commodity}
              />
            ))}
          </Strip>
        )}
      </Card>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map((link) => <Button key={link.label} kind="secondary" compact {...link} style={styles.link} />)}
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
  card: { padding: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  strip: { marginHorizontal: -space.sm },
  stripLine: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.sm },
  kind: { flexGrow: 1, minHeight: sizes.target, backgroundColor: colors.surface },
  commodity: { flexGrow: 1, borderWidth: 0 },
  link: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.xs },
});

export default SiteOverview;
