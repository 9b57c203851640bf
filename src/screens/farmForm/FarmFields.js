import { useCallback } from 'react';
import AppText from '../../components/display/AppText';
import { commodityOptions } from '../../components/fields/choices';
import CountryField from '../../components/fields/CountryField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';
import useSteps from '../../components/hooks/useSteps';
import useText from '../../i18n/useText';
import { MAX_TEXT_LENGTH } from '../../plots/limits';
import { eachInSteps } from '../../plots/steps';
import { draftedFields } from '../../redux/draftChanges';
import { ownFieldsOf, TYPED_FIELDS } from './formValues';
import SizeFields from './SizeFields';

const CODES = ['plotId', 'memberId'];
// A form lists the columns that a farm has not filled only while that leaves it short enough to use.
const MOST_EMPTY_COLUMNS = 30;

const useInputs = ({
  values, refusals, unread, type,
}) => {
  const { t, message } = useText();
  const input = (name, label = t(`farmForm.${name}`)) => {
    const finding = refusals[name] ?? unread[name];
    return { label, error: finding && message(finding) };
  };
  return {
    text: (name, label) => ({
      ...input(name, label), value: values[name] ?? '', onChangeText: (text) => type({ [name]: text }),
    }),
    choice: (name) => ({ ...input(name), value: values[name], onChange: (value) => type({ [name]: value }) }),
  };
};

export const MainFields = ({ form }) => {
  const { t } = useText();
  const { text, choice } = useInputs(form);
  return (
    <>
      <TextField {...text('farmerName')} autoCapitalize="words" />
      <SelectField {...choice('commodity')} placeholder={t('common.choose')} options={commodityOptions(t)} />
      {form.values.commodity === 'other' && <TextField {...text('commodityOther')} maxLength={MAX_TEXT_LENGTH} />}
      <SizeFields form={form} sizeProps={text('declaredSize')} unitProps={choice('sizeUnit')} />
    </>
  );
};

function* ownFieldsIn(farms) {
  const fields = new Set();
  yield* eachInSteps(farms, (farm) => ownFieldsOf(farm).forEach((field) => fields.add(field)));
  return fields.size > MOST_EMPTY_COLUMNS ? [] : [...fields];
}

/** The user's own columns: those of the site's farms, then any others of this farm and its draft. */
const useOwnFields = (survey, farm, draft) => {
  const findInSite = useCallback(() => ownFieldsIn(survey.farms()), [survey]);
  const { result: ofSite } = useSteps(findInSite);
  const drafted = draftedFields(draft).filter(({ isOwn }) => isOwn);
  return [...new Set([...ofSite ?? [], ...ownFieldsOf(farm), ...drafted])];
};

export const DetailFields = ({ work: { farm, survey }, form }) => {
  const { t } = useText();
  const { text, choice } = useInputs(form);
  const ownFields = useOwnFields(survey, farm, form.draft);
  const taken = form.plotIdHolder && t('farmForm.plotIdTaken', { name: form.plotIdHolder.farmerName });

  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading">{t('farmForm.details')}</AppText>
      {TYPED_FIELDS.filter(({ name }) => name !== 'farmerName').map(({ name }) => (
        <TextField
          key={name}
          {...text(name)}
          error={name === 'plotId' && taken}
          maxLength={MAX_TEXT_LENGTH}
          autoCapitalize={CODES.includes(name) ? 'none' : 'words'}
        />
      ))}
      <CountryField {...choice('country')} placeholder={t('farmForm.siteCountry')} />
      {ownFields.map(({ name, column }) => (
        <TextField key={name} {...text(name, column)} maxLength={MAX_TEXT_LENGTH} />
      ))}
    </>
  );
};
