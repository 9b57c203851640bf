import { validationOf } from '../../plots/checks/catalogue';
import { ACCEPTED } from './listFarms';

/** A listing's counts as things to tap. Each sets its filter, and clears it when it is `selected`. */
export const countChoices = (t, { listing: { counts }, filters, filter }) => {
  const choice = (name, key, looks) => ({
    key,
    selected: filters[name] === key,
    onPress: () => filter({ [name]: filters[name] === key ? null : key }),
    ...looks,
  });
  return {
    validations: counts.validations.map(({ validation, count }) => (
      choice('status', validation, { count, tone: validation, label: t(`farms.readiness.${validation}`) })
    )),
    kinds: counts.kinds.map(({ code, count }) => choice('status', code, code === ACCEPTED
      ? { count, tone: 'info', label: t('farms.accepted') }
      : { count, tone: validationOf([{ code }]), label: t(`findingTitles.${code}`) })),
    commodities: counts.commodities.map(({ name, farms, hectares }) => (
      choice('commodity', name, { count: farms, hectares, label: t(`commodities.${name}`) })
    )),
  };
};
