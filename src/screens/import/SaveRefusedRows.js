import Button from '../../components/controls/Button';
import Notice from '../../components/display/Notice';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { safeFileName } from '../../plots/formats/export/fileName';
import { shareFiles } from '../../services/files';

/** Hands over a file's invalid rows as a CSV, to correct and import again. `makeText` resolves to it. */
const SaveRefusedRows = ({ fileName, makeText }) => {
  const { t, failure } = useText();
  const sharing = useTask();
  const save = () => sharing.run(async () => {
    const name = `${safeFileName(fileName.replace(/(-refused)?\.\w+$/, ''))}-refused.csv`;
    await shareFiles([{ name, mimeType: 'text/csv', text: await makeText() }]);
  });
  return (
    <>
      <Button kind="secondary" compact icon="file-download-outline" label={t('import.saveRefused')} onPress={save} busy={sharing.busy} />
      {sharing.error && <Notice tone="error" message={failure(sharing.error)} />}
    </>
  );
};

export default SaveRefusedRows;
