import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/display/AppText';
import useText from '../../../i18n/useText';
import { colors, space } from '../../../themes/theme';
import Count from '../Count';
import { countChoices } from '../countChoices';

export const RAIL_WIDTH = 204;

/** The counts down the side of the table. Takes the `listing`, `filters` and `filter` of `useListing`. */
const QueueRail = (list) => {
  const { t, area } = useText();
  const { validations, kinds, commodities } = countChoices(t, list);
  const groups = Object.entries({ validation: validations, finding: kinds, commodity: commodities });
  return (
    <ScrollView style={styles.rail} contentContainerStyle={styles.body}>
      {groups.filter(([, choices]) => choices.length > 0).map(([name, choices]) => (
        <View key={name} role="group" aria-label={t(`farms.filters.${name}`)}>
          <AppText variant="label" tone="muted" style={styles.title}>{t(`farms.filters.${name}`)}</AppText>
          {choices.map((choice) => (
            <Count key={choice.key} choice={choice} detail={choice.hectares > 0 && area(choice.hectares)} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  rail: {
    width: RAIL_WIDTH, flexGrow: 0, flexShrink: 0, backgroundColor: colors.card,
  },
  body: { padding: 6, paddingVertical: space.lg, gap: space.lg },
  title: { marginLeft: 10, marginBottom: space.xs },
});

export default memo(QueueRail);
