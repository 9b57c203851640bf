import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import Fact from '../../components/display/Fact';
import Notice from '../../components/display/Notice';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { ROW_GROUPS } from './rowGroups';
import SaveRefusedRows from './SaveRefusedRows';

const SummaryStep = ({ siteId, file, preview }) => {
  const { t, number } = useText();
  const navigation = useNavigation();
  const { counts } = preview;
  return (
    <Page
      title={t('import.summary.title')}
      footer={<Button label={t('import.summary.showFarms')} onPress={() => navigation.popTo('Farms', { siteId })} />}
    >
      <Notice tone="ok" title={t('import.summary.stored', { count: counts.valid + counts.update })} message={file.name} />
      <Card>
        {Object.keys(ROW_GROUPS).map((group) => (
          <Fact key={group} label={t(`import.summary.counts.${group}`)} value={number(counts[group])} />
        ))}
      </Card>
      {counts.invalid > 0 && <AppText variant="small" tone="muted">{t('import.summary.refusedHint')}</AppText>}
      <SaveRefusedRows file={file} preview={preview} />
    </Page>
  );
};

export default SummaryStep;
