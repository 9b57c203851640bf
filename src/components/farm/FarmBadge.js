import useText from '../../i18n/useText';
import { validationOf } from '../../plots/checks/catalogue';
import Badge from '../display/Badge';

/** A farm's gravest finding in a few words, or that it is ready. */
export const verdictOf = (t, findings) => {
  const validation = validationOf(findings);
  const gravest = findings.find((finding) => validationOf([finding]) === validation);
  return t(`findingTitles.${gravest?.code}`, { defaultValue: t(`validation.${validation}`) });
};

const FarmBadge = ({ findings, style }) => {
  const { t } = useText();
  return <Badge tone={validationOf(findings)} label={verdictOf(t, findings)} style={style} />;
};

export default FarmBadge;
