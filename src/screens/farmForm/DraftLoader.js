import { ActivityIndicator } from 'react-native';
import Notice from '../../components/display/Notice';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { useDraft } from '../../redux/draftHooks';
import { colors } from '../../themes/theme';

/** Calls `children(work)` once the draft and its site are read; `work` is what useDraft gives. */
const DraftLoader = ({ title, params, children }) => {
  const { t, failure } = useText();
  const work = useDraft(params);
  if (work.ready) return children(work);
  return (
    <Page title={title}>
      {work.error
        ? <Notice tone="error" message={failure(work.error)} actions={[{ label: t('common.retry'), onPress: work.retry }]} />
        : <ActivityIndicator aria-label={title} color={colors.text} />}
    </Page>
  );
};

export default DraftLoader;
