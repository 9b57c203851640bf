import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useText from '../../i18n/useText';
import { colors, space } from '../../themes/theme';
import AppText from '../display/AppText';
import Column from './Column';
import IconButton from '../controls/IconButton';

/** A title bar. `sky` is the list screens' blue; `leading` replaces the back chevron (null: none). */
const Header = ({
  title, sky = false, onBack, leading, trailing, children,
}) => {
  const navigation = useNavigation();
  const { t } = useText();
  const { top } = useSafeAreaInsets();
  const back = <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack ?? (() => navigation.goBack())} />;
  return (
    <View style={[sky && styles.sky, { paddingTop: top }]}>
      <Column>
        <View style={styles.bar}>
          {leading === undefined ? back : leading}
          <AppText role="heading" variant="title" numberOfLines={2} style={[styles.title, leading === null && styles.inset]}>
            {title}
          </AppText>
          {trailing}
        </View>
        {children}
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  sky: { backgroundColor: colors.header },
  bar: {
    minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs,
  },
  title: { flex: 1, marginRight: space.sm, marginVertical: space.sm },
  inset: { marginLeft: space.md },
});

export default Header;
