import { memo } from 'react';
import Badge from '../../components/display/Badge';
import Icon from '../../components/display/Icon';
import FarmBadge, { verdictOf } from '../../components/farm/FarmBadge';
import PlotOutline from '../../components/farm/PlotOutline';
import ListRow from '../../components/layout/ListRow';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { productionPlaceOf } from '../../plots/formats/export/euNames';
import { hectaresOf } from '../../plots/units';
import { STATUS_TONES, statusName, titleOfLine } from './lotWords';

function subtitleOf({ t, area }, {
  status, plots, choices, otherFarms, entries,
}) {
  if (status === 'unknown') return entries[0].text ?? t('lots.notInRegister');
  if (status === 'ambiguous') return t('lots.couldMean', { count: choices.length });
  const stopped = plots.find(({ reason }) => reason);
  if (stopped) {
    const count = plots.filter(({ reason }) => !reason).length;
    return joined(verdictOf(t, [stopped.reason]), count > 0 && t('lots.goIn', { count }));
  }
  const untagged = otherFarms.filter((farm) => farm.commodityMissing).length;
  const grown = plots.length > 0
    ? [t('lots.plots', { count: plots.length }), area(plots.reduce((sum, { farm }) => sum + hectaresOf(farm), 0))]
    : new Set(otherFarms.map((farm) => !farm.commodityMissing && t(`commodities.${farm.commodity}`)));
  return joined(...grown, untagged > 0 && t('lots.untagged', { count: untagged }));
}

/** One listed member or plot. */
export const LineRow = memo(({ line, commodity, onOpen }) => {
  const text = useText();
  const title = titleOfLine(text.t, line);
  const subtitle = subtitleOf(text, line);
  const status = statusName(text.t, line.status, commodity);
  const farm = line.plots[0]?.farm;
  return (
    <ListRow
      aria-label={[title, subtitle, status].join(', ')}
      onPress={() => onOpen(line.key)}
      lead={farm ? <PlotOutline farm={farm} /> : <Icon name={line.holders.length > 0 ? 'account-outline' : 'help'} />}
      title={title}
      subtitle={subtitle}
      trailing={<Badge tone={STATUS_TONES[line.status]} label={status} />}
    />
  );
});

/** One plot. `kind` says how it has changed since the lot was sent; one without `farm` is deleted. */
export const PlotRow = ({
  farm, sent, kind = farm ? null : 'deleted', fields = [], standing: { survey, siteNameOf }, onPress,
}) => {
  const { t } = useText();
  const title = sent
    ? joined(sent.code, sent.name)
    : joined(productionPlaceOf(farm, siteNameOf(farm)), farm.farmerName);
  const subtitle = fields.map((field) => t(`fields.${field}`)).join(', ') || (farm && siteNameOf(farm));
  const findings = farm && (survey?.get(farm.id) === farm ? survey.findingsOf(farm.id) : farm.findings);
  const verdict = kind ? t(`lots.changes.${kind}`) : verdictOf(t, findings);
  return (
    <ListRow
      aria-label={[title, subtitle, verdict].filter(Boolean).join(', ')}
      disabled={!farm}
      onPress={onPress}
      lead={farm ? <PlotOutline farm={farm} /> : <Icon name="delete-outline" />}
      title={title}
      subtitle={subtitle}
      trailing={kind ? <Badge tone="warning" label={verdict} /> : <FarmBadge findings={findings} />}
    />
  );
};
