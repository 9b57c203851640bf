import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import { showToast } from '../../components/display/toast';
import useTask from '../../components/hooks/useTask';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useText from '../../i18n/useText';
import { STATUSES, missingLines } from '../../plots/lots/coverage';
import { useRecords } from '../../redux/hooks';
import { shareFiles } from '../../services/files';
import { keepRevision } from '../../services/lots/storedLots';
import { HAND_OVER, delimiterFor } from '../export/handOver';
import { statusName, titleOfLine } from './lotWords';

const MOST_NAMED = 100;

const Missing = ({ lines, commodity }) => {
  const { t, number } = useText();
  return STATUSES.map((status) => {
    const group = lines.filter((line) => line.status === status);
    const names = group.slice(0, MOST_NAMED).map((line) => titleOfLine(t, line));
    if (group.length > MOST_NAMED) names.push(t('lots.send.more', { count: group.length - MOST_NAMED }));
    return group.length > 0 && (
      <View key={status}>
        <AppText variant="heading">{`${statusName(t, status, commodity)} (${number(group.length)})`}</AppText>
        <AppText variant="small">{names.join('\n')}</AppText>
      </View>
    );
  });
};

/** The foot of a lot's screen: it keeps a revision, then hands its files over. */
const SendLot = ({ lot, standing, onKept }) => {
  const text = useText();
  const { t, failure } = text;
  const records = useRecords();
  const sending = useTask();
  const [asking, setAsking] = useState(false);
  const { job, coverage, withoutCountry } = standing;
  const missing = coverage ? missingLines(coverage) : [];
  const isResend = lot.revisions.length > 0;
  const canSend = Boolean(job) && coverage.farms.length > 0 && withoutCountry === 0;

  const send = () => {
    setAsking(false);
    sending.run(async (control) => {
      const wording = { describe: text.message, delimiter: delimiterFor(text) };
      const files = await keepRevision(records, { ...job, ...wording }, control);
      onKept();
      showToast(t('lots.send.kept'));
      await shareFiles(files);
    });
  };

  let obstacle = null;
  if (coverage?.farms.length === 0) obstacle = t('lots.send.nothing');
  else if (withoutCountry > 0) obstacle = t('lots.send.chooseCountry');
  return (
    <>
      {sending.error && <Notice tone="error" message={failure(sending.error)} />}
      {obstacle && <AppText variant="small" tone="error" center>{obstacle}</AppText>}
      {sending.progress > 0 && <ProgressBar label={t('export.preparing')} progress={sending.progress} />}
      {coverage && !job && standing.progress > 0 && <ProgressBar label={t('lots.comparing')} progress={standing.progress} />}
      <Button
        kind={isResend && standing.changes.length === 0 ? 'secondary' : 'primary'}
        icon={HAND_OVER.icon}
        label={t(isResend ? 'lots.send.again' : 'lots.send.first')}
        disabled={!canSend}
        busy={sending.busy}
        onPress={missing.length > 0 || isResend ? () => setAsking(true) : send}
      />
      <ConfirmSheet
        visible={asking}
        title={missing.length > 0 ? t('lots.send.missingTitle', { count: missing.length }) : t('lots.send.againTitle')}
        message={[isResend && t('lots.send.againHint'), missing.length > 0 && t('lots.send.missingHint')].filter(Boolean).join(' ')}
        confirmLabel={t('lots.send.confirm', { count: coverage?.farms.length ?? 0 })}
        disabled={!canSend}
        onConfirm={send}
        onClose={() => setAsking(false)}
      >
        <Missing lines={missing} commodity={lot.commodity} />
      </ConfirmSheet>
    </>
  );
};

export default SendLot;
