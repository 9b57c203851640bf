import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import useTask from '../../components/hooks/useTask';
import { matchColumns, missingFields } from '../../plots/formats/table/matchColumns';
import { openTable } from '../../plots/formats/table/openTable';
import { useRecords } from '../../redux/hooks';
import { selectSummary } from '../../redux/sitesSlice';
import { pickTextFile } from '../../services/files';
import { runSteps } from '../../services/runSteps';
import ChooseFileStep from './ChooseFileStep';
import ColumnsStep from './ColumnsStep';
import PreviewStep from './PreviewStep';
import {
  recallAnswers, recallColumns, rememberAnswers, rememberColumns,
} from './rememberedChoices';
import SummaryStep from './SummaryStep';

/** Leads through the steps: choose a file, match its columns if need be, preview, summary. */
const ImportScreen = ({ route }) => {
  const records = useRecords();
  const [siteId, setSiteId] = useState(route.params.siteId);
  const defaultUnit = useSelector(({ settings }) => settings.areaUnit);
  const hasFarms = useSelector((state) => selectSummary(state, siteId)?.farmCount > 0);
  const [file, setFile] = useState(null);
  const [chosen, setChosen] = useState({});
  const [rematching, setRematching] = useState(false);
  const [imported, setImported] = useState(null);
  const reading = useTask();
  const choices = useMemo(() => ({ defaultUnit, keepColumns: true, ...chosen }), [defaultUnit, chosen]);
  const choose = (changes) => setChosen((last) => ({ ...last, ...changes }));
  const missingFrom = (table, matching) => (
    missingFields(table, matching.columns, { ...matching, hasFarms, asksSize: true })
  );

  const chooseFile = () => reading.run(async (control) => {
    const picked = await pickTextFile();
    if (!picked) return;
    const table = await runSteps(openTable(picked.text), control);
    const { columns, contested } = matchColumns(table);
    // A file of refused rows says how they were read.
    const earlier = table.choices
      ? { ...table.choices, columns }
      : await recallColumns(records, table, columns);
    const matching = earlier ?? { columns };
    const settled = missingFrom(table, matching).length === 0
      && (earlier !== null || Object.keys(contested).length === 0);
    setChosen({ ...await recallAnswers(records, siteId, table), ...matching });
    setFile({
      name: picked.name, table, contested, settled,
    });
  });

  const settleColumns = (matching) => {
    rememberColumns(records, file.table, matching);
    choose(matching);
    setFile({ ...file, contested: {}, settled: true });
    setRematching(false);
  };
  const finish = (outcome) => {
    rememberAnswers(records, siteId, file.table, choices);
    setImported(outcome);
  };
  const startAgain = () => {
    setImported(null);
    setFile(null);
  };

  if (!file) {
    return <ChooseFileStep siteId={siteId} onSite={setSiteId} reading={reading} onChoose={chooseFile} />;
  }
  if (imported) return <SummaryStep {...imported} onUndone={startAgain} />;
  if (!file.settled || rematching) {
    return (
      <ColumnsStep
        file={file}
        choices={choices}
        missingFrom={missingFrom}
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
      onChoose={choose}
      onMatchColumns={() => setRematching(true)}
      onImported={finish}
      onBack={() => setFile(null)}
    />
  );
};

export default ImportScreen;
