import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';
import Readiness from './Readiness';

const LINKS = [
  { screen: 'Import', icon: 'tray-arrow-down', label: 'farms.import' },
  { screen: 'Export', icon: 'export-variant', label: 'farms.export' },
  { screen: 'SiteMap', icon: 'map-outline', label: 'farms.map' },
];

/** A site's readiness, and the ways on from it. */
const SiteOverview = ({ siteId, selecting, ...readiness }) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  return (
    <View style={styles.frame}>
      <Readiness {...readiness} />
      {!selecting && (
        <View style={styles.links}>
          {LINKS.map(({ screen, icon, label }) => (
            <Button
              key={screen}
              kind="secondary"
              compact
              icon={icon}
              label={t(label)}
              onPress={() => navigate(screen, { siteId })}
              style={styles.link}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { flexGrow: 1, paddingHorizontal: space.sm, gap: space.xs },
});

export default SiteOverview;
