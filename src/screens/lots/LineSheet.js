import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import MenuRow from '../../components/controls/MenuRow';
import SwitchRow from '../../components/controls/SwitchRow';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import { commodityName } from '../../components/fields/choices';
import TextField from '../../components/fields/TextField';
import useTask from '../../components/hooks/useTask';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Sheet from '../../components/sheets/Sheet';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { productionPlaceOf } from '../../plots/formats/export/euNames';
import { MAX_TEXT_LENGTH } from '../../plots/limits';
import { findingOfLine } from '../../plots/lots/coverage';
import { withAnswer, withCode, withoutLine } from '../../plots/lots/entries';
import { useRecords } from '../../redux/hooks';
import { saveWithList } from '../../services/lots/storedLots';
import { farmerOf } from '../farmForm/formValues';
import { titleOfLine } from './lotWords';

const MOST_PLOTS_SHOWN = 50;

/** Which of several members or plots a code means. One answer can serve every ID that is in doubt. */
const Choices = ({ line, standing: { coverage, siteNameOf }, change }) => {
  const { t } = useText();
  const [forAll, setForAll] = useState(false);
  const others = coverage.lines.filter((other) => other !== line && other.status === 'ambiguous');
  const answer = (holders) => change((entries) => withAnswer(entries, line, holders, forAll ? others : []));
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="heading">{t('lots.line.who')}</AppText>
      {others.length > 0 && (
        <SwitchRow label={t('lots.line.sameSite', { count: others.length })} value={forAll} onChange={setForAll} />
      )}
      {line.choices.map((holder) => (
        <MenuRow
          key={holder.key}
          icon={line.holders.includes(holder) ? 'radiobox-marked' : 'radiobox-blank'}
          label={joined(siteNameOf(holder.farms[0]), holder.farms[0].farmerName)}
          hint={joined(`${t(`fields.${holder.kind}Id`)} ${holder.codes[0]}`, holder.farms[0].village)}
          onPress={() => answer([holder])}
        />
      ))}
      {line.choices.length > 1 && (
        <MenuRow icon="account-multiple-outline" label={t('lots.line.all')} onPress={() => answer(line.choices)} />
      )}
    </View>
  );
};

const Correction = ({ line, change }) => {
  const { t } = useText();
  const [entry] = line.entries;
  const [code, setCode] = useState(entry.code);
  // The code of a selected farm that has gone may be another farm's now, as after a merge.
  const isNew = code.trim() !== '' && (code.trim() !== entry.code || Boolean(entry.farmId));
  const save = () => isNew && change((entries) => withCode(entries, line, code.trim()));
  return (
    <>
      <TextField
        label={t('lots.line.code')}
        autoCapitalize="none"
        maxLength={MAX_TEXT_LENGTH}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={save}
      />
      <Button label={t('lots.line.correct')} disabled={!isNew} onPress={save} />
    </>
  );
};

const Plots = ({ line, standing: { survey, siteNameOf }, open }) => {
  const { t, message } = useText();
  const lookOf = ({ farm, reason }) => {
    if (reason) return { icon: 'alert-octagon-outline', hint: message(reason) };
    const [warning] = survey?.findingsOf(farm.id) ?? [];
    return warning
      ? { icon: 'alert-outline', hint: `${t('lots.line.goesIn')} ${message(warning)}` }
      : { icon: 'check-circle-outline', hint: t('lots.line.goesIn') };
  };
  const stoppedFirst = [...line.plots].sort((a, b) => !a.reason - !b.reason);
  const rows = [
    ...stoppedFirst.slice(0, MOST_PLOTS_SHOWN).map((plot) => ({ farm: plot.farm, ...lookOf(plot) })),
    ...line.otherFarms.slice(0, MOST_PLOTS_SHOWN).map((farm) => ({
      farm,
      icon: 'minus-circle-outline',
      hint: farm.commodityMissing ? message({ code: 'commodity-missing' }) : t('lots.line.otherCrop', { commodity: commodityName(t, farm) }),
    })),
  ];
  return rows.map(({ farm, ...look }) => (
    <MenuRow
      key={farm.id}
      {...look}
      label={productionPlaceOf(farm, siteNameOf(farm))}
      onPress={() => open('FarmDetails', { siteId: farm.siteId, farmId: farm.id })}
    />
  ));
};

/** Why a listed member or plot stands as it does, and the ways to mend that. */
const LineSheet = ({
  lot, line, standing, onClose,
}) => {
  const { t, message, failure } = useText();
  const { push } = useNavigation();
  const records = useRecords();
  const saving = useTask();
  const [removing, setRemoving] = useState(false);
  const open = (...route) => {
    onClose();
    push(...route);
  };
  const change = (changeEntries) => saving.run(async () => {
    await saveWithList(records, { id: lot.id }, changeEntries);
    onClose();
  });
  const parts = { line, standing, change };

  const { status, entries: [entry], otherFarms: [known] } = line;
  const newFarmSites = standing.sites.filter(({ id }) => (
    status === 'no-plot' ? id === known.siteId : status === 'unknown' && entry.code && !entry.farmId
  ));
  const values = known ? farmerOf(known) : { [`${entry.kind ?? 'member'}Id`]: entry.code };

  if (removing) {
    return (
      <ConfirmSheet
        visible
        title={titleOfLine(t, line)}
        message={t('lots.line.removeHint')}
        confirmLabel={t('lots.line.remove')}
        onConfirm={() => change((entries) => withoutLine(entries, line))}
        busy={saving.busy}
        error={saving.error && failure(saving.error)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={titleOfLine(t, line)} onClose={onClose}>
      {line.plots.length === 0 && <AppText>{message(findingOfLine(line))}</AppText>}
      {status === 'unknown' && <Correction {...parts} />}
      {(status === 'ambiguous' || line.choices.length > 1) && <Choices {...parts} />}
      <View>
        <Plots {...parts} open={open} />
        {newFarmSites.map((site) => (
          <MenuRow
            key={site.id}
            icon="plus"
            label={t('lots.line.addFarm', { site: site.name })}
            onPress={() => open('FarmForm', { siteId: site.id, values: { ...values, commodity: lot.commodity } })}
          />
        ))}
      </View>
      {saving.error && <Notice tone="error" message={failure(saving.error)} />}
      <Button kind="text" label={t('lots.line.remove')} onPress={() => setRemoving(true)} />
    </Sheet>
  );
};

export default LineSheet;
