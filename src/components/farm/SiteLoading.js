import { StyleSheet } from 'react-native';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';
import Column from '../layout/Column';
import Notice from '../display/Notice';
import ProgressBar from '../display/ProgressBar';

/** The progress or the failure of opening a site; takes what `useOpenSite` returns. */
const SiteLoading = ({ progress, error, reload }) => {
  const { t, failure } = useText();
  if (!error && !progress) return null;
  return (
    <Column style={styles.frame}>
      {error
        ? <Notice tone="error" message={failure(error)} actions={[{ label: t('common.retry'), onPress: reload }]} />
        : <ProgressBar label={t('farms.loading')} progress={progress} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  frame: { padding: space.lg },
});

export default SiteLoading;
