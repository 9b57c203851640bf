import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Column from '../../components/layout/Column';
import HatchBand from '../../components/layout/HatchBand';
import Screen from '../../components/layout/Screen';
import useText from '../../i18n/useText';
import { welcomeLeft } from '../../redux/sessionSlice';
import { colors, space } from '../../themes/theme';
import WelcomeDrawing from './WelcomeDrawing';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useText();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();

  const continueOffline = () => {
    dispatch(welcomeLeft());
    navigation.reset({ routes: [{ name: 'Sites' }] });
  };

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={[styles.sky, { paddingTop: top + space.lg }]}>
          <View style={styles.drawing}><WelcomeDrawing /></View>
        </View>
        <HatchBand />
        <Column style={styles.body}>
          <AppText role="heading" variant="display" center>{t('welcome.name')}</AppText>
          <AppText center style={styles.purpose}>{t('welcome.purpose')}</AppText>
          <Button label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Button kind="secondary" label={t('welcome.offline')} onPress={continueOffline} />
        </Column>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  sky: {
    flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg, backgroundColor: colors.header,
  },
  drawing: { width: '100%', maxWidth: 460, aspectRatio: 320 / 210 },
  body: { maxWidth: 460, gap: space.md, padding: space.xl },
  purpose: { marginBottom: space.md },
});

export default WelcomeScreen;
