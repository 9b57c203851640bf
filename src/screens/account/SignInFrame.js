import { ScrollView, StyleSheet } from 'react-native';
import Column from '../../components/layout/Column';
import HatchBand from '../../components/layout/HatchBand';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import { space } from '../../themes/theme';

/** Carries the Welcome screen's sky and hatch band over to the form. */
const SignInFrame = ({ title, children }) => (
  <Screen>
    <Header sky title={title} />
    <ScrollView keyboardShouldPersistTaps="handled">
      <HatchBand />
      <Column style={styles.body}>{children}</Column>
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  body: { maxWidth: 460, gap: space.lg, padding: space.xl },
});

export default SignInFrame;
