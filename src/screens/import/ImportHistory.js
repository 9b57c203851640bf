import { Fragment, useCallback, useState } from 'react';
import { View } from 'react-native';
import MenuRow from '../../components/controls/MenuRow';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import useRead from '../../components/hooks/useRead';
import LongList from '../../components/layout/LongList';
import Sheet from '../../components/sheets/Sheet';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import ReportRow from './ReportRow';
import SaveRefusedRows from './SaveRefusedRows';
import UndoImport from './UndoImport';

const outcomeOf = (t, job) => joined(
  t('import.jobOutcome', job),
  job.updated > 0 && t('import.jobUpdated', job),
  job.duplicates > 0 && t('import.jobDuplicates', job),
  job.isUndone && t('import.undo.done'),
);

const JobSheet = ({ job, onClose }) => {
  const { t, message, failure } = useText();
  const records = useRecords();
  const readErrors = useCallback(() => records.readImportErrors(job), [records, job]);
  const { last: list = [], error } = useRead(readErrors);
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

/** A site's past imports, each with its left-out rows; the last can be taken back. Key it by `siteId`. */
const ImportHistory = ({ siteId }) => {
  const { t, dateTime, failure } = useText();
  const records = useRecords();
  const newRead = () => () => records.listImportJobs(siteId);
  const [read, setRead] = useState(newRead);
  const { last: jobs, error } = useRead(read);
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
          {job.canUndo && <UndoImport job={job} onDone={() => setRead(newRead)} />}
        </Fragment>
      ))}
      {openJob && <JobSheet job={openJob} onClose={() => setOpenJob(null)} />}
    </View>
  );
};

export default ImportHistory;
