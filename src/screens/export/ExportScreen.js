import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import ChipGroup from '../../components/controls/ChipGroup';
import Column from '../../components/layout/Column';
import CountryField from '../../components/fields/CountryField';
import ListHeading from '../../components/layout/ListHeading';
import LongList from '../../components/layout/LongList';
import Notice from '../../components/display/Notice';
import Page from '../../components/layout/Page';
import ProgressBar from '../../components/display/ProgressBar';
import StorageProblems from '../../components/backup/StorageProblems';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { shareFiles } from '../../services/files';
import { space } from '../../themes/theme';
import FormatChoices from './FormatChoices';
import { HAND_OVER, delimiterFor } from './handOver';
import LeftOutRow from './LeftOutRow';
import PlanSummary from './PlanSummary';
import useExportPlan from './useExportPlan';

const FORMATS = ['eu', 'csv', 'geojson'];

const ExportScreen = ({ route: { params } }) => {
  const text = useText();
  const { t, failure } = text;
  const scopes = [params.farmIds && 'selected', params.siteId && 'site', 'all'].filter(Boolean);
  const [scope, setScope] = useState(scopes[0]);
  const [choices, setChoices] = useState({
    format: params.format ?? FORMATS[0], country: null, delimiter: delimiterFor(text), ownHeaders: [],
  });
  const choose = (changes) => setChoices((last) => ({ ...last, ...changes }));
  const { format, country } = choices;
  const sharing = useTask();

  const siteId = scope === 'all' ? undefined : params.siteId;
  const eu = format === 'eu';
  const {
    plan, ownHeaders, busy, progress, error,
  } = useExportPlan(siteId, scope === 'selected' ? params.farmIds : undefined, choices);
  const files = plan?.files ?? [];
  const leftOut = plan?.leftOut ?? [];
  const needsCountry = eu && plan?.withoutCountry > 0;

  // A country given for one scope need not be that of another's farms.
  const changeScope = (next) => {
    setScope(next);
    choose({ country: null });
  };

  const header = (
    <Column>
      <View style={styles.choices}>
        <StorageProblems siteId={siteId} />
        <ChipGroup
          label={t('export.scope')}
          options={scopes.map((value) => ({ value, label: t(`export.scopes.${value}`, { count: params.farmIds?.length }) }))}
          value={scope}
          onChange={changeScope}
        />
        <ChipGroup
          label={t('export.format')}
          options={FORMATS.map((value) => ({ value, label: t(`export.formats.${value}`) }))}
          value={format}
          onChange={(next) => choose({ format: next })}
        />
        <AppText variant="small" tone="muted">{t(`export.formatHints.${format}`)}</AppText>
        {(needsCountry || (eu && country !== null)) && (
          <CountryField
            label={t('export.country')}
            placeholder={t('common.choose')}
            error={needsCountry && t('export.withoutCountry', { count: plan.withoutCountry })}
            hint={t('export.countryHint')}
            value={country}
            onChange={(next) => choose({ country: next })}
          />
        )}
        <FormatChoices choices={choices} ownHeaders={ownHeaders} onChange={choose} />
        {files.length > 0 && <PlanSummary plan={plan} format={format} />}
        {!busy && !error && !needsCountry && files.length === 0 && <Notice tone="warning" title={t('messages.nothing-to-export')} />}
      </View>
      {leftOut.length > 0 && <ListHeading title={t('export.leftOut', { count: leftOut.length })} />}
    </Column>
  );
  const footer = (
    <>
      {(error || sharing.error) && <Notice tone="error" message={failure(error ?? sharing.error)} />}
      {leftOut.length > 0 && files.length > 0 && (
        <AppText variant="small" tone="error" center>{t('export.leftOutReminder', { count: leftOut.length })}</AppText>
      )}
      {busy && progress > 0 && <ProgressBar label={t('export.preparing')} progress={progress} />}
      <Button
        icon={HAND_OVER.icon}
        label={t(HAND_OVER.label, { count: Math.max(1, files.length) })}
        disabled={files.length === 0}
        busy={sharing.busy}
        onPress={() => sharing.run(() => shareFiles(files))}
      />
    </>
  );

  return (
    <Page title={t('export.title')} scroll={false} footer={footer}>
      <LongList
        data={leftOut}
        keyExtractor={({ farm }) => farm.id}
        renderItem={({ item }) => <LeftOutRow {...item} />}
        ListHeaderComponent={header}
        ListFooterComponent={(
          <Column style={styles.note}><AppText variant="small" tone="muted">{t('common.scopeOfChecks')}</AppText></Column>
        )}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  choices: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
  note: { padding: space.lg },
});

export default ExportScreen;
