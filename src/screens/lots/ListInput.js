import Button from '../../components/controls/Button';
import ChipGroup from '../../components/controls/ChipGroup';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import TextField from '../../components/fields/TextField';
import Card from '../../components/layout/Card';
import useText from '../../i18n/useText';
import { EVERY_CELL } from '../../plots/lots/listColumns';
import { excerpt } from '../../plots/words';

const SHOWN_CODES = 3;
const SHOWN_SKIPPED = 5;

/** How a list was read, so that a wrong reading shows before it is saved. */
const Reading = ({ list, onColumn }) => {
  const { t } = useText();
  const {
    entries, skipped, columns, column,
  } = list;
  const codes = entries.slice(0, SHOWN_CODES).map(({ code, text }) => excerpt(code || text));
  const options = columns.map(({ value, header, cells }) => ({
    value, label: excerpt(header) || t('lots.form.columnOf', { number: value + 1, sample: excerpt(cells[0]) }),
  }));
  return (
    <>
      {column === null ? <Notice tone="warning" message={t('lots.form.whichColumn')} /> : (
        <Card title={t('lots.form.read', { count: entries.length })}>
          <AppText variant="small">{codes.join(', ') + (entries.length > SHOWN_CODES ? '…' : '')}</AppText>
          {skipped.length > 0 && (
            <AppText variant="small" tone="muted">
              {t('lots.form.skipped', {
                count: skipped.length, rows: skipped.slice(0, SHOWN_SKIPPED).map(({ text }) => text).join(' / '),
              })}
            </AppText>
          )}
        </Card>
      )}
      {columns.length > 1 && (
        <ChipGroup
          label={t('lots.form.column')}
          options={[...options, { value: EVERY_CELL, label: t('lots.form.everyCell') }]}
          value={column}
          onChange={onColumn}
        />
      )}
    </>
  );
};

/** Shows what `useListInput` gives. `problem` is the form's own complaint about it. */
const ListInput = ({ input, label, problem }) => {
  const { t, failure } = useText();
  const { source, list } = input;
  const error = input.error ? failure(input.error) : problem;
  return (
    <>
      {source.fileName === null ? (
        <>
          <TextField
            multiline
            label={label}
            hint={t('lots.form.listHint')}
            error={error}
            autoCapitalize="none"
            numberOfLines={4}
            value={source.text}
            onChangeText={input.setText}
          />
          <Button kind="secondary" compact icon="file-upload-outline" label={t('lots.form.chooseFile')} onPress={input.pickFile} />
        </>
      ) : (
        <Notice
          tone={error ? 'error' : 'info'}
          title={source.fileName}
          message={error}
          actions={[{ label: t('lots.form.removeFile'), onPress: () => input.setText('') }]}
        />
      )}
      {input.busy && !list && <ProgressBar label={t('lots.reading')} progress={input.progress} />}
      {list && <Reading list={list} onColumn={input.setColumn} />}
    </>
  );
};

export default ListInput;
