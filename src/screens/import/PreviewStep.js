import {
  useCallback, useMemo, useRef, useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import Notice from '../../components/display/Notice';
import useIsDesk from '../../components/farm/useIsDesk';
import useTask from '../../components/hooks/useTask';
import ListHeading from '../../components/layout/ListHeading';
import LongList from '../../components/layout/LongList';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { useRecords } from '../../redux/hooks';
import { storeImport } from '../../services/storeImport';
import { colors, space } from '../../themes/theme';
import PreviewOverview from './PreviewOverview';
import PreviewRow from './PreviewRow';
import { ROW_GROUPS } from './rowGroups';
import TaskProgress from './TaskProgress';
import usePreview from './usePreview';
import useStepBack from './useStepBack';

const PreviewStep = ({
  siteId, file, choices, onChoose, onMatchColumns, onImported, onBack,
}) => {
  const { t, failure, message } = useText();
  const records = useRecords();
  const isDesk = useIsDesk();
  const [chosenGroup, setGroup] = useState(null);
  const list = useRef(null);
  const tableTop = useRef(0);
  const saving = useTask();
  const back = saving.busy ? saving.cancel : onBack;
  useStepBack(back);

  const { site, preview, ...checking } = usePreview(siteId, file.table, choices, saving.busy);
  // A choice may empty the group on show.
  const group = preview?.counts[chosenGroup] > 0 ? chosenGroup : null;
  const rows = useMemo(
    () => (group ? ROW_GROUPS[group].rowsOf(preview) : preview?.rows ?? []),
    [preview, group],
  );

  const showGroup = useCallback((next) => {
    setGroup(next);
    if (next) list.current.scrollToOffset({ offset: isDesk ? 0 : tableTop.current });
  }, [isDesk]);
  const confirm = () => saving.run(async (control) => {
    const job = await storeImport(records, {
      siteId, fileName: file.name, table: file.table, preview, choices, describe: message,
    }, control);
    onImported({ job, counts: preview.counts });
  });

  const error = checking.error ?? saving.error;
  const renderFooter = () => {
    if (saving.busy) return <TaskProgress label={t('common.saving')} progress={saving.progress} onCancel={saving.cancel} />;
    if (!checking.isCurrent && !checking.error) {
      return <TaskProgress label={t('import.checking')} progress={checking.progress} onCancel={onBack} />;
    }
    const count = checking.isCurrent ? preview.counts.valid + preview.counts.update : 0;
    return (
      <>
        {error && <Notice tone="error" message={failure(error)} />}
        <Button label={count > 0 ? t('import.confirm', { count }) : t('import.nothing')} disabled={count === 0} onPress={confirm} />
      </>
    );
  };

  const overview = preview && (
    <View
      style={styles.overview}
      onLayout={({ nativeEvent }) => {
        tableTop.current = nativeEvent.layout.height;
      }}
    >
      <PreviewOverview
        site={site}
        file={file}
        preview={preview}
        group={group}
        onGroup={showGroup}
        choices={choices}
        onChoose={onChoose}
      />
    </View>
  );
  const counted = t(group === 'absent' ? 'farms.count' : 'import.rows', { count: rows.length });
  const header = preview && (
    <>
      {!isDesk && overview}
      <ListHeading
        title={group ? `${t(`import.groups.${group}`)} · ${counted}` : counted}
        actions={group ? [{ label: t('import.allRows'), onPress: () => setGroup(null) }] : []}
      />
    </>
  );

  return (
    <Page
      title={t('import.previewTitle')}
      action={{ label: t('import.columns.open'), onPress: onMatchColumns, disabled: saving.busy }}
      onBack={back}
      scroll={false}
      footer={renderFooter()}
    >
      <View style={[styles.panes, saving.busy && styles.locked]}>
        {isDesk && <ScrollView style={styles.side}>{overview}</ScrollView>}
        <LongList
          ref={list}
          data={rows}
          extraData={isDesk}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => <PreviewRow row={item} isWide={isDesk} />}
          ListHeaderComponent={header}
          style={styles.rows}
        />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: {
    width: 440, flexGrow: 0, flexShrink: 0, borderRightWidth: 1, borderColor: colors.divider,
  },
  rows: { flex: 1 },
  overview: { padding: space.lg, paddingTop: 0, gap: space.md },
  locked: { pointerEvents: 'none', opacity: 0.5 },
});

export default PreviewStep;
