import { useEffect, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/display/AppText';
import LongList from '../../components/layout/LongList';
import MenuRow from '../../components/controls/MenuRow';
import Notice from '../../components/display/Notice';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import ReportRow from './ReportRow';

/** A site's past imports; each opens the rows that it refused. */
const ImportHistory = ({ siteId }) => {
  const { t, dateTime, failure } = useText();
  const records = useRecords();
  const [{ jobs = [], error }, setHistory] = useState({});
  const [openJob, setOpenJob] = useState(null);
  useEffect(() => {
    records.listImportJobs(siteId)
      .then((list) => setHistory({ jobs: list }), (cause) => setHistory({ error: cause }));
  }, [records, siteId]);

  const outcomeOf = (job) => t('import.jobOutcome', job);
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="heading">{t('import.history')}</AppText>
      {error && <Notice tone="error" message={failure(error)} />}
      {!error && jobs.length === 0 && <AppText variant="small" tone="muted">{t('import.noHistory')}</AppText>}
      {jobs.map((job) => (
        <MenuRow
          key={job.id}
          icon="file-check-outline"
          label={job.fileName}
          hint={`${dateTime(job.createdAt)}\n${outcomeOf(job)}`}
          onPress={() => setOpenJob(job)}
        />
      ))}
      {openJob && (
        <Sheet
          visible
          scroll={openJob.errors.length === 0}
          title={openJob.fileName}
          onClose={() => setOpenJob(null)}
        >
          <AppText>{outcomeOf(openJob)}</AppText>
          {openJob.errors.length > 0 && (
            <LongList
              data={openJob.errors}
              keyExtractor={({ row }) => String(row)}
              renderItem={({ item }) => <ReportRow row={item.row} notes={[item.message]} />}
            />
          )}
        </Sheet>
      )}
    </View>
  );
};

export default ImportHistory;
