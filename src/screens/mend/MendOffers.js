import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { findDoubles } from '../../plots/mend/doubles';
import { findRepairable } from '../../plots/mend/mends';
import useOpenSite from '../../redux/useOpenSite';
import { space } from '../../themes/theme';
import MendLine from './MendLine';
import UndoLine from './UndoLine';
import useLastMend from './useLastMend';

const counted = new WeakMap();

/** Kept until the site's `contents` change, since each return to the list asks again. */
function* countMendable(contents) {
  if (!counted.has(contents)) {
    const { survey } = contents;
    const farms = survey.farms();
    const repairs = (yield* findRepairable(farms)).length;
    counted.set(contents, { survey, repairs, doubles: (yield* findDoubles(farms)).length });
  }
  return counted.get(contents);
}

/** What can be mended in bulk in a site, and the last mend. Nothing where there is neither. */
const MendOffers = ({ siteId, style }) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  const isFocused = useIsFocused();
  const { contents, progress } = useOpenSite(siteId);
  const lastMend = useLastMend(siteId);
  const isCurrent = isFocused && progress === null;
  const { result } = useSteps(useMemo(
    () => (isCurrent && contents ? () => countMendable(contents) : null),
    [contents, isCurrent],
  ), { quiet: true });
  // A large change makes a new survey, of which the old counts say nothing.
  const counts = progress === null && result?.survey === contents?.survey ? result : null;
  const offers = [
    ['repair', 'Repairs', 'auto-fix', counts?.repairs],
    ['merge', 'Doubles', 'set-merge', counts?.doubles],
  ].filter(([, , , count]) => count > 0);

  return (offers.length > 0 || lastMend) && (
    <View style={[styles.lines, style]}>
      {offers.map(([action, route, icon, count]) => (
        <MendLine key={action} icon={icon} text={t(`mend.${action}.offer`, { count })}>
          <Button kind="text" label={t('mend.review')} aria-label={t(`mend.${action}.review`)} onPress={() => navigate(route, { siteId })} />
        </MendLine>
      ))}
      {lastMend && <UndoLine siteId={siteId} mend={lastMend} isForSite />}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: { gap: space.xs },
});

export default MendOffers;
