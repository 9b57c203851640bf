import { useMemo, useState } from 'react';
import useTask from '../../components/hooks/useTask';
import { entryOfFarm } from '../../plots/lots/entries';
import { readList } from '../../plots/lots/readList';
import { pickTextFile } from '../../services/files';
import { useCodeIndex, useStage } from './useCoverage';

const NO_SOURCE = { text: '', fileName: null };

/** The members that the form is given: the selected `farmIds`, and a list that is pasted or picked. */
const useListInput = (farmIds, onFile) => {
  const [source, setSource] = useState(NO_SOURCE);
  const picking = useTask();
  const indexing = useCodeIndex();
  const index = indexing.value;
  const hasText = /\S/.test(source.text) || source.fileName !== null;
  const reading = useStage(useMemo(() => (
    index && hasText && (() => readList(source.text, index, source.column))
  ), [index, hasText, source]));
  const selected = useMemo(() => (
    (farmIds ?? []).map((id) => index?.farmsById.get(id)).filter(Boolean)
  ), [farmIds, index]);
  const error = source.failure ?? indexing.error ?? reading.error;

  return {
    source,
    hasText,
    selected,
    list: hasText && !error ? reading.last : null,
    error,
    isUnusable: Boolean(error) || reading.value?.column === null,
    busy: !error && (hasText ? !reading.value : Boolean(farmIds) && !index),
    progress: index ? reading.progress : indexing.progress,
    entries: () => selected.map((farm) => entryOfFarm(farm, index.siteNameOf(farm)))
      .concat(reading.value?.entries ?? []),
    setText: (text) => setSource({ ...NO_SOURCE, text }),
    setColumn: (column) => setSource((last) => ({ ...last, column })),
    pickFile: () => picking.run(async () => {
      const file = await pickTextFile().catch((failure) => setSource({ ...NO_SOURCE, failure }));
      if (!file) return;
      setSource({ text: file.text, fileName: file.name });
      onFile(file.name);
    }),
  };
};

export default useListInput;
