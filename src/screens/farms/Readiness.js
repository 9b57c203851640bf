import { StyleSheet, View } from 'react-native';
import Card from '../../components/layout/Card';
import Chip from '../../components/controls/Chip';
import Figures from '../../components/display/Figures';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';

export const VALIDATIONS = ['ok', 'warning', 'error'];

export const ValidationFigures = ({ readiness, ...choice }) => {
  const { t } = useText();
  const figures = VALIDATIONS.map((key) => ({
    key, tone: key, count: readiness[key], label: t(`farms.readiness.${key}`),
  }));
  return <Figures figures={figures} {...choice} />;
};

/** How near a site is to an EU file. Each figure is also a filter. */
const Readiness = ({ readiness, filters, onFilter }) => {
  const { t, area } = useText();
  return (
    <Card style={styles.card}>
      <ValidationFigures
        readiness={readiness}
        selected={filters.validation}
        onSelect={(validation) => onFilter({ validation })}
      />
      <View style={styles.commodities}>
        {readiness.commodities.map(({ commodity, farms, hectares }) => (
          <Chip
            key={commodity}
            label={t(`commodities.${commodity}`)}
            detail={`${t('farms.count', { count: farms })} · ${area(hectares)}`}
            selected={filters.commodity === commodity}
            onPress={() => onFilter({ commodity: filters.commodity === commodity ? null : commodity })}
            style={styles.commodity}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.sm },
  commodities: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  commodity: { flexGrow: 1, flexShrink: 1, borderWidth: 0 },
});

export default Readiness;
