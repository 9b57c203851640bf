import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import Fact from '../../components/display/Fact';
import Notice from '../../components/display/Notice';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import { ROW_GROUPS } from './rowGroups';
import SaveRefusedRows from './SaveRefusedRows';
import UndoImport from './UndoImport';

// Each "of those" follows its whole.
const FIRST = ['valid', 'needFixing', 'warned', 'update', 'newErrors'];

const SummaryStep = ({ job, counts, onUndone }) => {
  const { t, number } = useText();
  const navigation = useNavigation();
  const records = useRecords();
  const groups = [...new Set([...FIRST, ...Object.keys(ROW_GROUPS)])].filter((group) => counts[group] > 0);
  return (
    <Page
      title={t('import.summary.title')}
      footer={<Button label={t('import.summary.showFarms')} onPress={() => navigation.popTo('Farms', { siteId: job.siteId })} />}
    >
      <Notice tone="ok" title={t('import.summary.stored', { count: job.imported })} message={job.fileName} />
      <Card>
        {groups.map((group) => <Fact key={group} label={t(`import.summary.counts.${group}`)} value={number(counts[group])} />)}
      </Card>
      {counts.invalid > 0 && (
        <>
          <AppText variant="small" tone="muted">{t('import.summary.refusedHint')}</AppText>
          <SaveRefusedRows fileName={job.fileName} makeText={() => records.readRefusedFile(job)} />
        </>
      )}
      <UndoImport job={job} onDone={onUndone} />
    </Page>
  );
};

export default SummaryStep;
