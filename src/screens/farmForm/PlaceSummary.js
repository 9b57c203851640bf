import { useMemo } from 'react';
import Card from '../../components/layout/Card';
import Fact from '../../components/display/Fact';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { levelOf } from '../../plots/checks/catalogue';
import { readTypedNumber } from '../../plots/formats/values/typed';
import { placeText, positionOf } from '../../plots/geometry/coordinates';
import { computedSizeIn, fromHectares } from '../../plots/units';
import { checkDraft } from './formValues';

// The place is judged as soon as it is known, so these stand in for a name or size still to be typed.
const ANY_NAME = '-';
const ANY_SIZE = { declaredSize: '1', sizeUnit: 'ha' };

const usePreview = ({ draft, farm, survey }, { values, starting }) => {
  const {
    id, sketch, using, fix, typed,
  } = draft;
  const { commodity, declaredSize, sizeUnit } = values;
  return useMemo(() => {
    const hasSize = readTypedNumber(declaredSize) > 0;
    const fields = { farmerName: ANY_NAME, commodity, ...(hasSize ? { declaredSize, sizeUnit } : ANY_SIZE) };
    const { farm: plot, findings } = checkDraft({
      fields, sketch, using, fix, typed,
    }, farm, starting);
    if (!plot) return null;
    const isShown = ({ code }) => code !== 'commodity-missing' && (hasSize || code !== 'size-mismatch');
    return { plot, hasSize, findings: [...findings.filter(isShown), ...survey.probe({ ...plot, id })] };
  }, [id, sketch, using, fix, typed, commodity, declaredSize, sizeUnit, farm, starting, survey]);
};

/** The point or boundary as it would be saved, with what the checks say about it. */
const PlaceSummary = ({ work, form }) => {
  const { t, size, message } = useText();
  const preview = usePreview(work, form);
  if (!preview) return null;
  const { plot, hasSize, findings } = preview;
  const { sizeUnit } = form.values;
  const computed = plot.polygon && fromHectares(plot.computedAreaHa, sizeUnit);
  const takeComputed = {
    label: t('farmForm.useComputed'),
    onPress: () => form.type({ declaredSize: String(computedSizeIn(plot, sizeUnit)) }),
  };

  return (
    <>
      {findings.map((finding) => (
        <Notice
          key={`${finding.code} ${finding.otherId}`}
          tone={levelOf(finding.code)}
          message={message(finding)}
          actions={finding.code === 'size-mismatch' ? [takeComputed] : []}
        />
      ))}
      <Card>
        {plot.polygon ? (
          <>
            <Fact label={t('geometry.polygon')} value={t('boundary.corners', { count: plot.polygon.length - 1 })} />
            <Fact label={t('farmForm.computedArea')} value={size(computed, sizeUnit)} />
            <Fact label={t('farmForm.declaredSize')} value={hasSize ? size(plot.declaredSize, sizeUnit) : null} />
          </>
        ) : <Fact label={t('geometry.point')} value={placeText(positionOf(plot))} />}
        <Fact label={t('farmForm.accuracy')} value={plot.accuracyM && t('farmForm.metres', { accuracy: plot.accuracyM })} />
      </Card>
    </>
  );
};

export default PlaceSummary;
