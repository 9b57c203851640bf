import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import Chip from '../../components/controls/Chip';
import Figures from '../../components/display/Figures';
import Card from '../../components/layout/Card';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import Count from './Count';
import { countChoices } from './countChoices';

// More than this would push the first farm off a small phone.
const MOST_KINDS = 4;

export const ValidationFigures = ({ list }) => {
  const { validations } = countChoices(useText().t, list);
  const choose = (status) => list.filter({ status });
  return <Figures figures={validations} selected={list.filters.status} onSelect={choose} />;
};

/** How near a site is to an EU file, and the `links` on from it. Each count is also a filter. */
const SiteOverview = ({ list, links, children }) => {
  const { t, area } = useText();
  const [unfolded, setUnfolded] = useState(false);
  const { kinds, commodities } = countChoices(t, list);
  const folds = kinds.length > MOST_KINDS;
  const shown = kinds.filter(({ selected }, at) => !folds || unfolded || selected || at < MOST_KINDS - 1);
  const isSearching = list.query !== '';

  return (
    <View style={styles.frame}>
      <Card style={styles.card}>
        <ValidationFigures list={list} />
        {kinds.length > 0 && (
          <View role="group" aria-label={t('farms.findings')} style={styles.wrap}>
            {shown.map((choice) => <Count key={choice.key} choice={choice} style={styles.kind} />)}
            {folds && (
              <Button
                kind="text"
                label={unfolded ? t('farms.fewerKinds') : t('farms.moreKinds', { count: kinds.length - shown.length })}
                aria-expanded={unfolded}
                onPress={() => setUnfolded(!unfolded)}
                style={styles.fold}
              />
            )}
          </View>
        )}
        {(!isSearching || list.filters.commodity) && (
          <View style={styles.wrap}>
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
          </View>
        )}
      </Card>
      {links.length > 0 && (
        <View style={styles.wrap}>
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
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  kind: {
    flexGrow: 1, flexBasis: '45%', minHeight: sizes.target, backgroundColor: colors.surface,
  },
  fold: { flexGrow: 1, flexBasis: '45%' },
  commodity: { flexGrow: 1, flexShrink: 1, borderWidth: 0 },
  link: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.xs },
});

export default SiteOverview;
