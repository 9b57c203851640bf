import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { findMendable } from '../../plots/mend/mends';
import useOpenSite from '../../redux/useOpenSite';
import { space } from '../../themes/theme';
import MendLine from './MendLine';
import UndoLine from './UndoLine';
import useLastMend from './useLastMend';

/** What can be mended in bulk in a site, and the last mend. Nothing where there is neither. */
const MendOffers = ({ siteId, style }) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  const isFocused = useIsFocused();
  const { contents, progress } = useOpenSite(siteId);
  const lastMend = useLastMend(siteId);
  const isCurrent = isFocused && progress === null;
  const { result } = useSteps(useMemo(
    () => (isCurrent && contents ? () => findMendable(contents.survey.farms()) : null),
    [contents, isCurrent],
  ));
  const offers = [
    ['repair', 'Repairs', 'auto-fix', result?.repairable.length],
    ['merge', 'Doubles', 'set-merge', result?.doubles.length],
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
