import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Badge from '../../components/display/Badge';
import { commodityName } from '../../components/fields/choices';
import Column from '../../components/layout/Column';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';
import ReportRow from './ReportRow';
import { groupOf, ROW_GROUPS } from './rowGroups';

const PreviewRow = ({ entry }) => {
  const { t, size, message } = useText();
  const { farm, findings } = entry;
  const group = groupOf(entry);
  const values = farm ? [`${commodityName(t, farm)} · ${size(farm.declaredSize, farm.sizeUnit)}`] : [];
  return (
    <Column>
      <ReportRow
        row={entry.row}
        name={entry.name || t('import.noName')}
        badge={<Badge tone={ROW_GROUPS[group].tone} label={t(`import.statuses.${group}`)} />}
        notes={[...values, ...findings.map((finding) => message(finding))]}
        style={styles.row}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
});

export default memo(PreviewRow);
