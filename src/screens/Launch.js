import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/controls/Button';
import EmptyState from '../components/layout/EmptyState';
import useText from '../i18n/useText';
import { openRecords } from '../redux/sitesSlice';
import { startSync } from '../redux/syncThunks';
import { declareLanguage } from '../services/pageLanguage';

/** Shows its children once the stored data is open, or says why it could not be opened. */
const Launch = ({ rehydrated, children }) => {
  const dispatch = useDispatch();
  const { t, failure, language } = useText();
  const [attempt, setAttempt] = useState(0);
  const [{ ready, error }, setOutcome] = useState({});

  useEffect(() => {
    rehydrated
      .then(() => dispatch(openRecords()))
      .then(() => setOutcome({ ready: true }), (cause) => setOutcome({ error: cause }));
  }, [attempt, dispatch, rehydrated]);
  useEffect(() => (ready ? dispatch(startSync()) : undefined), [ready, dispatch]);
  useEffect(() => declareLanguage(language), [language]);

  if (ready) return children;
  return (
    <View style={styles.frame}>
      {error && (
        <EmptyState icon="database-alert-outline" title={t('launch.failed')} message={failure(error)}>
          <Button label={t('common.retry')} onPress={() => setAttempt(attempt + 1)} />
        </EmptyState>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center' },
});

export default Launch;
