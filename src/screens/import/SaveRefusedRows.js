import Button from '../../components/controls/Button';
import Notice from '../../components/display/Notice';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { safeFileName } from '../../plots/formats/export/fileName';
import { writeRefusedRows } from '../../plots/formats/import/refusedRows';
import { shareFiles } from '../../services/files';
import { runSteps } from '../../services/runSteps';

/** Hands over the invalid rows as a CSV, to correct and import again. */
const SaveRefusedRows = ({ file, preview }) => {
  const { t, message, failure } = useText();
  const sharing = useTask();
  if (preview.counts.invalid === 0) return null;

  const save = () => sharing.run(async () => {
    const text = await runSteps(writeRefusedRows(file.table, preview, message));
    const name = `${safeFileName(file.name.replace(/\.\w+$/, ''))}-refused.csv`;
    await shareFiles([{ name, mimeType: 'text/csv', text }]);
  });
  return (
    <>
      <Button kind="secondary" compact icon="file-download-outline" label={t('import.saveRefused')} onPress={save} busy={sharing.busy} />
      {sharing.error && <Notice tone="error" message={failure(sharing.error)} />}
    </>
  );
};

export default SaveRefusedRows;
