import Badge from '../../components/display/Badge';
import useText from '../../i18n/useText';

const AccuracyBadge = ({ location: { fix, status }, gate }) => {
  const { t } = useText();
  if (!fix) return <Badge tone="info" label={t(status === 'searching' ? 'location.searching' : 'location.none')} />;
  return (
    <Badge
      tone={gate.passes ? 'ok' : 'warning'}
      label={t(gate.passes ? 'location.accuracy' : 'location.weakAccuracy', { accuracy: fix.accuracyM })}
    />
  );
};

export default AccuracyBadge;
