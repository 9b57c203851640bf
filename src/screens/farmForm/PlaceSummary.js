import { useMemo } from 'react';
import Card from '../../components/layout/Card';
import Fact from '../../components/display/Fact';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { hasFinding, levelOf } from '../../plots/checks/catalogue';
import { keepsAll } from '../../plots/checks/checkPlot';
import { givenSize, isMapped } from '../../plots/farm/fields';
import { readTypedNumber } from '../../plots/formats/values/typed';
import { positionOf } from '../../plots/geometry/coordinates';
import { toHectares } from '../../plots/units';
import { checkDraft, concernsPlace } from './formValues';

/** The place is judged as soon as it is known, whatever else is still to be typed. */
const usePreview = ({ farm, survey }, {
  draft, values, starting, sizeQuestion,
}) => {
  const {
    id, sketch, using, fix, typed,
  } = draft;
  const {
    farmerName, memberId, commodity, commodityOther, sizeUnit,
  } = values;
  const declaredSize = !sizeQuestion && readTypedNumber(values.declaredSize) > 0 ? values.declaredSize : '';
  return useMemo(() => {
    const fields = {
      farmerName, memberId, commodity, commodityOther, declaredSize, sizeUnit,
    };
    const { farm: plot, findings } = checkDraft({
      fields, sketch, using, fix, typed,
    }, farm, starting, keepsAll);
    if (!plot || (!farm && !isMapped(plot))) return null;
    const compared = survey.probe({ ...plot, id });
    // A boundary that was not walked whole says nothing against the declared size.
    const isShown = (finding) => concernsPlace(finding)
      && !(finding.code === 'size-mismatch' && hasFinding(plot, 'side-not-walked'));
    return { plot, findings: [...findings.filter(isShown), ...compared] };
  }, [
    id, sketch, using, fix, typed, farm, starting, survey,
    farmerName, memberId, commodity, commodityOther, declaredSize, sizeUnit,
  ]);
};

/** The point or boundary as it would be saved, with what the checks say about it. */
const PlaceSummary = ({ work, form }) => {
  const {
    t, area, message, place,
  } = useText();
  const preview = usePreview(work, form);
  if (!preview) return null;
  const { plot, findings } = preview;
  // With no size declared, the size follows the boundary through every later change.
  const takeComputed = { label: t('farmForm.useComputed'), onPress: () => form.type({ declaredSize: '' }) };

  return (
    <>
      {findings.map((finding) => (
        <Notice
          key={`${finding.code} ${finding.otherId}`}
          tone={levelOf(finding.code) === 'warning' ? 'warning' : 'error'}
          message={message(finding)}
          actions={finding.code === 'size-mismatch' ? [takeComputed] : []}
        />
      ))}
      {isMapped(plot) && (
        <Card>
          {plot.polygon ? (
            <>
              <Fact label={t('geometry.polygon')} value={t('boundary.corners', { count: plot.polygon.length - 1 })} />
              <Fact label={t('farmForm.computedArea')} value={plot.computedAreaHa && area(plot.computedAreaHa)} />
              <Fact
                label={t('farmForm.declaredSize')}
                value={givenSize(plot) ? area(toHectares(plot.declaredSize, plot.sizeUnit)) : t('farmForm.sizeFollows')}
              />
            </>
          ) : <Fact label={t('geometry.point')} value={place(positionOf(plot))} />}
          <Fact label={t('farmForm.accuracy')} value={plot.accuracyM && t('farmForm.metres', { accuracy: plot.accuracyM })} />
        </Card>
      )}
    </>
  );
};

export default PlaceSummary;
