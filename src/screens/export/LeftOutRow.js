import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Column from '../../components/layout/Column';
import MenuRow from '../../components/controls/MenuRow';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';

/** A farm that stays out of the EU file, and why; it opens the farm to mend it. */
const LeftOutRow = ({ farm, reason }) => {
  const { message } = useText();
  const { navigate } = useNavigation();
  return (
    <Column style={styles.inset}>
      <MenuRow
        icon="alert-octagon-outline"
        label={joined(farm.farmerName, farm.plotId)}
        hint={message(reason)}
        onPress={() => navigate('FarmDetails', { siteId: farm.siteId, farmId: farm.id })}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
});

export default LeftOutRow;
