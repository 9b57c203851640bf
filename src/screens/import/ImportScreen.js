import { useState } from 'react';
import useTask from '../../components/hooks/useTask';
import { matchColumns, missingFields } from '../../plots/formats/table/matchColumns';
import { openTable } from '../../plots/formats/table/openTable';
import { useRecords } from '../../redux/hooks';
import { pickTextFile } from '../../services/files';
import { runSteps } from '../../services/runSteps';
import ChooseFileStep from './ChooseFileStep';
import ColumnsStep from './ColumnsStep';
import PreviewStep from './PreviewStep';
import { recallColumns, rememberColumns } from './rememberedColumns';
import SummaryStep from './SummaryStep';

const NO_CHOICES = { commodity: null, unit: 'ha', swapAxes: false };

/** Leads through the steps: choose a file, match its columns if need be, preview, summary. */
const ImportScreen = ({ route }) => {
  const records = useRecords();
  const [siteId, setSiteId] = useState(route.params.siteId);
  const [file, setFile] = useState(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [rematching, setRematching] = useState(false);
  const [imported, setImported] = useState(null);
  const reading = useTask();

  const chooseFile = () => reading.run(async (control) => {
    const picked = await pickTextFile();
    if (!picked) return;
    const table = await runSteps(openTable(picked.text), control);
    const { columns, contested } = matchColumns(table);
    const remembered = await recallColumns(records, table);
    const matching = remembered ?? { columns, numberPlots: false };
    const settled = missingFields(table, matching.columns, matching).length === 0
      && (remembered !== null || Object.keys(contested).length === 0);
    setChoices(NO_CHOICES);
    setFile({
      name: picked.name, table, contested, matching, settled,
    });
  });

  const settleColumns = (matching) => {
    rememberColumns(records, file.table, matching);
    setFile({
      ...file, contested: {}, matching, settled: true,
    });
    setRematching(false);
  };

  if (!file) {
    return <ChooseFileStep siteId={siteId} onSite={setSiteId} reading={reading} onChoose={chooseFile} />;
  }
  if (imported) return <SummaryStep siteId={siteId} file={file} preview={imported} />;
  if (!file.settled || rematching) {
    return (
      <ColumnsStep
        file={file}
        onDone={settleColumns}
        onBack={() => (rematching ? setRematching(false) : setFile(null))}
      />
    );
  }
  return (
    <PreviewStep
      siteId={siteId}
      file={file}
      choices={choices}
      onChoose={(changes) => setChoices({ ...choices, ...changes })}
      onMatchColumns={() => setRematching(true)}
      onImported={setImported}
      onBack={() => setFile(null)}
    />
  );
};

export default ImportScreen;
