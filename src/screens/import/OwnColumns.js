import { useState } from 'react';
import Button from '../../components/controls/Button';
import { Chips } from '../../components/controls/ChipGroup';
import SwitchRow from '../../components/controls/SwitchRow';
import AppText from '../../components/display/AppText';
import LongList from '../../components/layout/LongList';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { excerpt } from '../../plots/words';

const CHIPS_SHOWN = 12;

/** The columns that match no field. Each is kept unless it is unticked. */
const OwnColumns = ({ preview: { ownColumns }, choices: { droppedColumns = [] }, onChoose }) => {
  const { t, message } = useText();
  const [listing, setListing] = useState(false);
  if (ownColumns.length === 0) return null;

  const isTicked = ({ column, problem }) => !problem && !droppedColumns.includes(column);
  const toggle = ({ column }) => onChoose({
    droppedColumns: droppedColumns.includes(column)
      ? droppedColumns.filter((other) => other !== column)
      : [...droppedColumns, column],
  });
  const shown = ownColumns.slice(0, CHIPS_SHOWN);
  const anyTicked = ownColumns.some(isTicked);
  const chips = shown.filter(({ problem }) => !problem).map((own) => ({
    key: own.column, label: excerpt(own.header), selected: isTicked(own), onPress: () => toggle(own),
  }));
  return (
    <Chips label={t('import.own.title')} hint={t('import.own.hint')} chips={chips}>
      {shown.filter(({ problem }) => problem).map(({ header, problem }) => (
        <AppText key={header} variant="small" tone="warning">{`${header} · ${message(problem)}`}</AppText>
      ))}
      {ownColumns.length > CHIPS_SHOWN && (
        <Button
          kind="secondary"
          compact
          label={t('import.own.all', { count: ownColumns.length, kept: ownColumns.filter(isTicked).length })}
          onPress={() => setListing(true)}
        />
      )}
      <Sheet visible={listing} scroll={false} title={t('import.own.title')} onClose={() => setListing(false)}>
        <Button
          kind="secondary"
          compact
          label={t(anyTicked ? 'import.own.keepNone' : 'import.own.keepAll')}
          onPress={() => (
            onChoose({ droppedColumns: anyTicked ? ownColumns.map(({ column }) => column) : [] })
          )}
        />
        <LongList
          data={ownColumns}
          extraData={droppedColumns}
          keyExtractor={({ column }) => String(column)}
          renderItem={({ item }) => (
            <SwitchRow
              label={item.header}
              hint={item.problem && message(item.problem)}
              value={isTicked(item)}
              onChange={() => toggle(item)}
            />
          )}
        />
      </Sheet>
    </Chips>
  );
};

export default OwnColumns;
