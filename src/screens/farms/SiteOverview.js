import { useEffect, useRef } from 'react';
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
const Strip = ({ label, choices, renderChoice }) => {
  const strip = useRef(null);
  const line = useRef(null);
  const chosen = useRef(null);
  const chosenKey = choices.find(({ selected }) => selected)?.key;
  useEffect(() => {
    chosen.current?.measureLayout(line.current, (x) => strip.current?.scrollTo({ x: x - sizes.target }));
  }, [chosenKey]);
  return choices.length > 0 && (
    <ScrollView
      ref={strip}
      innerViewRef={line}
      horizontal
      role="toolbar"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}
    >
      {choices.map((choice) => (
        <View key={choice.key} ref={choice.selected ? chosen : null} style={styles.choice}>
          {renderChoice(choice)}
        </View>
      ))}
    </ScrollView>
  );
};

/** How near a site is to an EU file, and the `links` on from it. Each count is also a filter. */
const SiteOverview = ({ list, links, children }) => {
  const { t, area } = useText();
  const { kinds, commodities } = countChoices(t, list);
  return (
    <View style={styles.frame}>
      <Card style={styles.card}>
        <ValidationFigures list={list} />
        <Strip
          label={t('farms.filters.finding')}
          choices={kinds}
          renderChoice={(choice) => <Count choice={choice} style={styles.kind} />}
        />
        <Strip
          label={t('farms.filters.commodity')}
          // What a search finds should show above the keyboard.
          choices={list.query && !list.filters.commodity ? [] : commodities}
          renderChoice={({
            label, count, hectares, selected, onPress,
          }) => (
            <Chip
              label={label}
              detail={`${t('farms.count', { count })} · ${area(hectares)}`}
              selected={selected}
              onPress={onPress}
              style={styles.commodity}
            />
          )}
        />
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
  line: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.sm },
  choice: { flexGrow: 1 },
  kind: { minHeight: sizes.target, backgroundColor: colors.surface },
  commodity: { borderWidth: 0 },
  link: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.xs },
});

export default SiteOverview;
