import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useText from '../../i18n/useText';
import { openChoicesOf, withKeptValue } from '../../models/merge';
import { useRecords } from '../../redux/hooks';
import { selectSummaries } from '../../redux/sitesSlice';
import { sizes, space, tints } from '../../themes/theme';
import Button from '../controls/Button';
import AppText from '../display/AppText';
import Notice from '../display/Notice';
import { showToast } from '../display/toast';
import PlotOutline from '../farm/PlotOutline';
import useCountries from '../fields/useCountries';
import useTask from '../hooks/useTask';
import ConfirmSheet from '../sheets/ConfirmSheet';
import { fieldLabel, valueText } from './keptText';

/** One version of a field. */
const Version = ({
  kind, record, name, label,
}) => {
  const text = useText();
  const { nameOf } = useCountries();
  const summaries = useSelector(selectSummaries);
  const siteName = (id) => summaries.find(({ site }) => site.id === id)?.site.name;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="small">{label}</AppText>
        <AppText variant="strong" selectable>
          {valueText(kind, record, name, { ...text, siteName, countryName: nameOf })}
        </AppText>
      </View>
      {kind === 'farms' && name === 'geometry' && <PlotOutline farm={record} size={48} />}
    </View>
  );
};

/** Whether a choice drops a whole record or a boundary, which cannot simply be typed again. */
const dropsMuch = (record, { field, value }, takesBack) => {
  if (field === 'deleted') return value === takesBack;
  return field === 'geometry' && Boolean((takesBack ? record : value)?.polygon);
};

const KeptValue = ({
  kind, record, entry, title,
}) => {
  const { t, dateTime, failure } = useText();
  const records = useRecords();
  const task = useTask();
  const [asked, setAsked] = useState(null);
  const { field: name } = entry;
  const deletion = name === 'deleted' && (record.deleted ? 'deleted' : 'spared');
  const words = `kept.${deletion || 'value'}`;
  const field = !deletion && fieldLabel(kind, name, t);

  const labelOf = (takesBack) => t(`${words}.${takesBack ? 'takeBack' : 'dismiss'}`);

  const choose = async (takesBack) => {
    setAsked(null);
    const choice = { kind, id: record.id, entryIds: [entry.id] };
    if (await task.run(() => records.chooseKept([choice], takesBack)) && takesBack) showToast(t(`${words}.done`));
  };

  return (
    <View role="group" aria-label={[title, field].filter(Boolean).join(', ') || undefined} style={styles.card}>
      {title ? <AppText variant="heading">{title}</AppText> : null}
      <AppText variant="small">{t(`${words}.message`, { field })}</AppText>
      {deletion === 'deleted' && kind === 'farms' && (
        <Version kind={kind} record={record} name="geometry" label={t('fields.geometry')} />
      )}
      {!deletion && (
        <>
          <Version kind={kind} record={record} name={name} label={t('kept.current')} />
          <Version
            kind={kind}
            record={withKeptValue(kind, record, entry)}
            name={name}
            label={t('kept.other', { time: dateTime(entry.changedAt) })}
          />
        </>
      )}
      {task.error && <Notice tone="error" message={failure(task.error)} />}
      <View style={styles.actions}>
        {[true, false].map((takesBack) => (
          <Button
            key={takesBack}
            kind="secondary"
            compact
            style={styles.action}
            label={labelOf(takesBack)}
            onPress={() => (dropsMuch(record, entry, takesBack) ? setAsked : choose)(takesBack)}
          />
        ))}
      </View>
      <ConfirmSheet
        visible={asked !== null}
        title={labelOf(asked)}
        message={t(deletion ? 'kept.dropsRecord' : 'kept.dropsBoundary')}
        confirmLabel={t('kept.confirm')}
        onConfirm={() => choose(asked)}
        onClose={() => setAsked(null)}
      />
    </View>
  );
};

/** The values of a record that lost to another device's change, each to take back or dismiss. */
const KeptValues = ({ kind = 'farms', record, title }) => openChoicesOf(record)
  .map((entry) => <KeptValue key={entry.id} kind={kind} record={record} entry={entry} title={title} />);

const styles = StyleSheet.create({
  card: {
    padding: space.md, gap: space.sm, borderRadius: sizes.radius, backgroundColor: tints.warning,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

export default KeptValues;
