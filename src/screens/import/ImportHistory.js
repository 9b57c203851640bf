import {
  Fragment, useCallback, useEffect, useState,
} from 'react';
import { View } from 'react-native';
import MenuRow from '../../components/controls/MenuRow';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import LongList from '../../components/layout/LongList';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import ReportRow from './ReportRow';
import SaveRefusedRows from './SaveRefusedRows';
import UndoImport from './UndoImport';

const outcomeOf = (t, job) => [
  t('import.jobOutcome', job),
  job.updated > 0 && t('import.jobUpdated', job),
  job.duplicates > 0 && t('import.jobDuplicates', job),
  job.isUndone && t('import.undo.done'),
].filter(Boolean).join(' · ');

/** What `read` resolves to, as `{ list, error }`, and the function that reads it again. */
const useList = (read) => {
  const [state, setState] = useState({});
  const refresh = useCallback(() => {
    read().then((list) => setState({ list }), (error) => setState({ error }));
  }, [read]);
  useEffect(refresh, [refresh]);
  return [state, refresh];
};

const JobSheet = ({ job, onClose }) => {
  const { t, message, failure } = useText();
  const records = useRecords();
  const [{ list = [], error }] = useList(useCallback(() => records.readImportErrors(job), [records, job]));
  return (
    <Sheet visible scroll={list.length === 0} title={job.fileName} onClose={onClose}>
      <AppText>{outcomeOf(t, job)}</AppText>
      {error && <Notice tone="error" message={failure(error)} />}
      {job.hasRefusedFile && (
        <SaveRefusedRows fileName={job.fileName} makeText={() => records.readRefusedFile(job)} />
      )}
      {list.length > 0 && (
        <LongList
          data={list}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => (
            <ReportRow
              row={item.row}
              name={item.name}
              notes={item.findings?.map((finding) => message(finding)) ?? [item.message]}
            />
          )}
        />
      )}
    </Sheet>
  );
};

/** A site's past imports; each opens the rows that it left out, and the last can be taken back. */
const ImportHistory = ({ siteId }) => {
  const { t, dateTime, failure } = useText();
  const records = useRecords();
  const [{ list: jobs, error }, refresh] = useList(
    useCallback(() => records.listImportJobs(siteId), [records, siteId]),
  );
  const [openJob, setOpenJob] = useState(null);
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="heading">{t('import.history')}</AppText>
      {error && <Notice tone="error" message={failure(error)} />}
      {jobs?.length === 0 && <AppText variant="small" tone="muted">{t('import.noHistory')}</AppText>}
      {jobs?.map((job) => (
        <Fragment key={job.id}>
          <MenuRow
            icon={job.isUndone ? 'file-undo-outline' : 'file-check-outline'}
            label={job.fileName}
            hint={`${dateTime(job.createdAt)}\n${outcomeOf(t, job)}`}
            onPress={() => setOpenJob(job)}
          />
          {job.canUndo && <UndoImport job={job} onDone={refresh} />}
        </Fragment>
      ))}
      {openJob && <JobSheet job={openJob} onClose={() => setOpenJob(null)} />}
    </View>
  );
};

export default ImportHistory;
