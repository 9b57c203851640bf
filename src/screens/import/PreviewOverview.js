import { memo } from 'react';
import { StyleSheet } from 'react-native';
import StorageProblems from '../../components/backup/StorageProblems';
import AppText from '../../components/display/AppText';
import Figures from '../../components/display/Figures';
import Card from '../../components/layout/Card';
import useText from '../../i18n/useText';
import { writeRefusedRows } from '../../plots/formats/import/refusedRows';
import { runSteps } from '../../services/runSteps';
import { space } from '../../themes/theme';
import FileChoices from './FileChoices';
import FilePlace from './FilePlace';
import OwnColumns from './OwnColumns';
import Questions from './questions/Questions';
import { ROW_GROUPS, shownGroups } from './rowGroups';
import SaveRefusedRows from './SaveRefusedRows';

/** What the import would do in counts, and all that the user can decide about it. */
const PreviewOverview = ({
  site, file, group, onGroup, ...choosing
}) => {
  const { t, message } = useText();
  const { preview, choices } = choosing;
  const { counts } = preview;
  return (
    <>
      <StorageProblems siteId={site?.id} />
      <Card style={styles.counts}>
        <AppText variant="small" center>{t('import.fileIntoSite', { file: file.name, site: site?.name })}</AppText>
        <Figures
          figures={shownGroups(counts).map((key) => ({
            key, tone: ROW_GROUPS[key].tone, count: counts[key], label: t(`import.groups.${key}`),
          }))}
          selected={group}
          onSelect={onGroup}
        />
        {counts.needFixing + counts.warned > 0 && (
          <AppText variant="label" tone="muted" center>{t('import.validNote')}</AppText>
        )}
        {counts.absent > 0 && <AppText variant="label" tone="muted" center>{t('import.absentNote')}</AppText>}
      </Card>
      <Questions {...choosing} />
      <FileChoices {...choosing} />
      <OwnColumns {...choosing} />
      <FilePlace {...choosing} />
      {counts.invalid > 0 && (
        <SaveRefusedRows
          fileName={file.name}
          makeText={() => runSteps(writeRefusedRows(file.table, preview, message, choices))}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  counts: { padding: space.sm },
});

export default memo(PreviewOverview);
