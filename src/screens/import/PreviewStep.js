import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Figures from '../../components/display/Figures';
import ListHeading from '../../components/layout/ListHeading';
import LongList from '../../components/layout/LongList';
import Notice from '../../components/display/Notice';
import Page from '../../components/layout/Page';
import StorageProblems from '../../components/backup/StorageProblems';
import useSteps from '../../components/hooks/useSteps';
import useTask from '../../components/hooks/useTask';
import useText from '../../i18n/useText';
import { previewImport } from '../../plots/formats/import/previewImport';
import { useRecords } from '../../redux/hooks';
import useOpenSite from '../../redux/useOpenSite';
import { storeImport } from '../../services/storeImport';
import { space } from '../../themes/theme';
import FileChoices from './FileChoices';
import FilePlace from './FilePlace';
import PreviewRow from './PreviewRow';
import { ROW_GROUPS } from './rowGroups';
import SaveRefusedRows from './SaveRefusedRows';
import TaskProgress from './TaskProgress';
import useStepBack from './useStepBack';

const PreviewStep = ({
  siteId, file, choices, onChoose, onMatchColumns, onImported, onBack,
}) => {
  const { t, failure } = useText();
  const records = useRecords();
  const { site, contents, ...loading } = useOpenSite(siteId);
  const [group, setGroup] = useState(null);
  const list = useRef(null);
  const tableTop = useRef(0);
  const saving = useTask();
  const back = saving.busy ? saving.cancel : onBack;
  useStepBack(back);

  const siteReady = contents !== null && loading.progress === null;
  const siteCountry = site?.country;
  const checking = useSteps(useMemo(() => siteReady && (() => (
    previewImport(file.table, { ...file.matching, ...choices, }, contents.survey.farms(), { siteId, sites: [{ id: siteId, country: siteCountry }] })
  )), [siteReady, contents, file, choices, siteCountry]));
  const preview = checking.result;
  const rows = useMemo(
    () => (group ? preview?.rows.filter(ROW_GROUPS[group].has) : preview?.rows) ?? [],
    [preview, group],
  );

  const showGroup = (next) => {
    setGroup(next);
    if (next) list.current.scrollToOffset({ offset: tableTop.current });
  };
  const confirm = async () => {
    const request = {
      siteId, fileName: file.name, format: file.table.format, rows: preview.rows,
    };
    if (await saving.run((control) => storeImport(records, request, control))) onImported(preview);
  };

  const error = loading.error ?? checking.error ?? saving.error;
  const renderFooter = () => {
    if (saving.busy) return <TaskProgress label={t('common.saving')} progress={saving.progress} onCancel={saving.cancel} />;
    if (!loading.error && (!siteReady || checking.busy)) {
      return <TaskProgress label={t('import.checking')} progress={checking.progress} onCancel={onBack} />;
    }
    const count = preview && siteReady ? preview.counts.valid + preview.counts.update : 0;
    return (
      <>
        {error && <Notice tone="error" message={failure(error)} />}
        <Button label={count > 0 ? t('import.confirm', { count }) : t('import.nothing')} disabled={count === 0} onPress={confirm} />
      </>
    );
  };

  const header = preview && (
    <Column>
      <View
        style={styles.overview}
        onLayout={({ nativeEvent }) => {
          tableTop.current = nativeEvent.layout.height;
        }}
      >
        <StorageProblems siteId={siteId} />
        <Card style={styles.counts}>
          <AppText variant="small" center>{t('import.fileIntoSite', { file: file.name, site: site?.name })}</AppText>
          <Figures
            figures={Object.entries(ROW_GROUPS).map(([key, { tone }]) => ({
              key, tone, count: preview.counts[key], label: t(`import.groups.${key}`),
            }))}
            selected={group}
            onSelect={showGroup}
          />
          {preview.counts.needFixing + preview.counts.warned > 0 && (
            <AppText variant="label" tone="muted" center>{t('import.validNote')}</AppText>
          )}
        </Card>
        <FileChoices preview={preview} choices={choices} onChoose={onChoose} />
        <FilePlace preview={preview} choices={choices} onChoose={onChoose} />
        <SaveRefusedRows file={file} preview={preview} />
      </View>
      <ListHeading
        title={group ? `${t(`import.groups.${group}`)} · ${t('import.rows', { count: rows.length })}` : t('import.rows', { count: rows.length })}
        actions={group ? [{ label: t('import.allRows'), onPress: () => setGroup(null) }] : []}
      />
    </Column>
  );

  return (
    <Page
      title={t('import.previewTitle')}
      action={{ label: t('import.columns.open'), onPress: onMatchColumns, disabled: saving.busy }}
      onBack={back}
      scroll={false}
      footer={renderFooter()}
    >
      <LongList
        ref={list}
        data={rows}
        keyExtractor={({ row }) => String(row)}
        renderItem={({ item }) => <PreviewRow entry={item} />}
        ListHeaderComponent={header}
        style={saving.busy && styles.locked}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  overview: { padding: space.lg, paddingTop: 0, gap: space.md },
  counts: { padding: space.sm },
  locked: { pointerEvents: 'none', opacity: 0.5 },
});

export default PreviewStep;
