import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Card from '../../components/layout/Card';
import Fact from '../../components/display/Fact';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { IMPORT_PARTS_ADVICE } from '../../plots/formats/export/planExport';
import { EU_PARTS_ADVICE } from '../../plots/formats/export/writeEu';
import { colors, space } from '../../themes/theme';

/** The files that an export will write, and what the reader should know about them. */
const PlanSummary = ({ plan: { files, warnedCount }, format }) => {
  const { t, area, message } = useText();
  const eu = format === 'eu';
  return (
    <>
      <Card title={t('export.goesIn')}>
        {files.map((file) => (
          <View key={file.name} style={styles.file}>
            <Fact
              label={t(eu ? `commodities.${file.commodity}` : `export.formats.${format}`)}
              value={`${t('farms.count', { count: file.farmCount })} · ${area(file.hectares)}`}
            />
            <AppText variant="label" tone="muted">{file.name}</AppText>
          </View>
        ))}
        {eu && warnedCount > 0 && (
          <AppText variant="small" tone="warning">{t('export.warned', { count: warnedCount })}</AppText>
        )}
      </Card>
      {files.some(({ parts }) => parts > 1) && (
        <Notice message={message(eu ? EU_PARTS_ADVICE : IMPORT_PARTS_ADVICE)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  file: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.header },
});

export default PlanSummary;
