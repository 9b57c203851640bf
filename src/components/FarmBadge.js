import useText from '../i18n/useText';
import { levelOf, validationOf } from '../plots/checks/catalogue';
import Badge from './Badge';

/** A farm's gravest finding in a few words, or that it is ready. */
export const verdictOf = (t, findings) => {
  const validation = validationOf(findings);
  const gravest = findings.find(({ code }) => levelOf(code) === validation);
  return gravest ? t(`findingTitles.${gravest.code}`) : t('validation.ok');
};

const FarmBadge = ({ findings, style }) => {
  const { t } = useText();
  return <Badge tone={validationOf(findings)} label={verdictOf(t, findings)} style={style} />;
};

export default FarmBadge;
