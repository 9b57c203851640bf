// Between the form's text and a farm. The rules themselves are checkPlot's.
import { hasFinding, isRefusal } from '../../plots/checks/catalogue';
import { checkPlot } from '../../plots/checks/checkPlot';
import { reviseFarm } from '../../plots/checks/revise';
import {
  fieldsOf, givenCommodity, givenSize, TEXT_FIELDS,
} from '../../plots/farm/fields';
import { readTypedNumber, twoReadingsOf } from '../../plots/formats/values/typed';
import { draftedFields, fieldOfInput, GEOMETRY } from '../../redux/draftChanges';
import { placeOfDraft } from './draftPlace';

/** A hold is set and lifted on the details screen. */
export const TYPED_FIELDS = TEXT_FIELDS.filter(({ name }) => name !== 'heldBack');

// All other refusals concern the geometry, and are under `place`.
const INPUT_OF_CODE = {
  'name-missing': 'farmerName',
  'name-too-long': 'farmerName',
  'size-missing': 'declaredSize',
  'size-invalid': 'declaredSize',
  'unit-unknown': 'declaredSize',
  'number-ambiguous': 'declaredSize',
};

export const ownFieldsOf = (farm) => fieldsOf(farm ?? {}).filter(({ isOwn }) => isOwn);

/** The `values` with which the form starts another plot of this farm's farmer. */
export const farmerOf = (farm) => ({
  farmerName: farm.farmerName,
  memberId: farm.memberId,
  village: farm.village,
  district: farm.district,
  country: farm.country,
  commodity: givenCommodity(farm),
  commodityOther: farm.commodityOther,
});

/** What the form shows before anything is typed. */
export const startingValues = (farm, { storedName, preset }, areaUnit, plainNumber) => {
  const size = farm ? givenSize(farm) : null;
  const texts = [...TYPED_FIELDS, ...ownFieldsOf(farm)].map((field) => [field.name, field.valueOf(farm ?? {}) ?? '']);
  const known = Object.entries({ farmerName: storedName, ...preset }).filter(([, value]) => value);
  return {
    ...Object.fromEntries(texts),
    commodity: farm ? givenCommodity(farm) : null,
    commodityOther: farm?.commodityOther ?? '',
    declaredSize: plainNumber(size ?? ''),
    sizeUnit: size === null ? areaUnit : farm.sizeUnit,
    // Not null, so that choosing the site's country counts as a change.
    country: farm?.unreadCountry ? '' : farm?.country ?? null,
    ...(!farm && Object.fromEntries(known)),
  };
};

/** The draft's fields after typing; one that is back at its starting value is no change. */
export const fieldsAfter = (fields, typed, starting) => {
  const { sizeUnit = starting.sizeUnit, ...others } = { ...fields, ...typed };
  const next = Object.fromEntries(Object.entries(others).filter(([input, value]) => (
    value !== (input in starting ? starting[input] : '')
  )));
  // A typed size keeps its unit, even if the default unit changes while the draft waits.
  return next.declaredSize || sizeUnit !== starting.sizeUnit ? { ...next, sizeUnit } : next;
};

/** The two sizes that the typed one could mean, or null. A stored size is a number already. */
export const sizeQuestionOf = ({ declaredSize }) => (declaredSize ? twoReadingsOf(declaredSize) : null);

const inputsOf = (values, farm) => Object.entries(values).reduce((inputs, [input, value]) => {
  const field = fieldOfInput(input);
  if (field.isOwn) return { ...inputs, ...field.inputsOf(value.trim(), { ...farm, ...inputs }) };
  return { ...inputs, [input]: input === 'declaredSize' ? readTypedNumber(value) : value };
}, {});

/** A stored farm may go on lacking what it lacked, as an error, unless the draft changes that very field. */
const keepsFor = (draft, farm) => ({ code }) => {
  const field = code in INPUT_OF_CODE ? fieldOfInput(INPUT_OF_CODE[code]) : GEOMETRY;
  const lacked = hasFinding(farm, code) || (code === 'size-missing' && farm.declaredSize === null);
  return lacked && !draftedFields(draft).includes(field);
};

/** `{ farm, findings }` as saving would give. A stored farm is revised only where the draft changes it. */
export const checkDraft = (draft, stored, starting, keeps = stored && keepsFor(draft, stored)) => {
  const { place, finding } = placeOfDraft(draft, stored);
  const checked = stored
    ? reviseFarm(stored, { ...inputsOf(draft.fields, stored), ...place }, keeps)
    : checkPlot({ ...inputsOf({ ...starting, ...draft.fields }), ...place }, keeps);
  if (checked.farm && !finding) return checked;
  const refusals = checked.findings.filter((other) => isRefusal(other) && !keeps?.(other));
  return { farm: null, findings: finding ? [finding, ...refusals] : refusals };
};

/** The first refusal of each input. */
export const refusalsByInput = ({ farm, findings }) => Object.fromEntries((farm ? [] : findings)
  .map((finding) => [INPUT_OF_CODE[finding.code] ?? 'place', finding])
  .reverse());

const NOT_OF_PLACE = ['commodity-missing', 'country-unknown', 'held-back'];

/** Whether a finding belongs beside the place, and not under an input or on the details screen. */
export const concernsPlace = ({ code }) => !(code in INPUT_OF_CODE) && !NOT_OF_PLACE.includes(code);
