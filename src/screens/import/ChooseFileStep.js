import { useSelector } from 'react-redux';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import { siteOptions } from '../../components/fields/choices';
import Notice from '../../components/display/Notice';
import Page from '../../components/layout/Page';
import SelectField from '../../components/fields/SelectField';
import useText from '../../i18n/useText';
import { MAX_FILE_BYTES, MAX_ROWS } from '../../plots/limits';
import { selectSummaries } from '../../redux/sitesSlice';
import ImportHistory from './ImportHistory';
import TaskProgress from './TaskProgress';

const ChooseFileStep = ({
  siteId, onSite, reading, onChoose,
}) => {
  const { t, failure } = useText();
  const summaries = useSelector(selectSummaries);
  return (
    <Page
      title={t('import.title')}
      footer={reading.progress > 0
        ? <TaskProgress label={t('import.reading')} progress={reading.progress} onCancel={reading.cancel} />
        : <Button icon="file-table-outline" label={t('import.chooseFile')} onPress={onChoose} busy={reading.busy} />}
    >
      {reading.error && <Notice tone="error" title={t('import.refusedFile')} message={failure(reading.error)} />}
      <SelectField label={t('import.targetSite')} options={siteOptions(summaries, t)} value={siteId} onChange={onSite} />
      <Card title={t('import.introTitle')}>
        <AppText variant="small">{t('import.intro')}</AppText>
        <AppText variant="small" tone="muted">
          {t('import.limits', { megabytes: MAX_FILE_BYTES / 2 ** 20, rows: MAX_ROWS })}
        </AppText>
      </Card>
      <ImportHistory key={siteId} siteId={siteId} />
    </Page>
  );
};

export default ChooseFileStep;
