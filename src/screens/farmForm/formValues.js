// Between the form's text and a farm. The rules themselves are checkPlot's.
import { isRefusal } from '../../plots/checks/catalogue';
import { checkPlot } from '../../plots/checks/checkPlot';
import { reviseFarm } from '../../plots/checks/revise';
import { givenCommodity } from '../../plots/farm/fields';
import { readTypedNumber } from '../../plots/formats/values/typed';
import { placeOfDraft } from './draftPlace';

const FIELD_OF_CODE = {
  'name-missing': 'farmerName',
  'name-too-long': 'farmerName',
  'size-missing': 'declaredSize',
  'size-invalid': 'declaredSize',
};

/** What the form shows before anything is typed. */
export const startingValues = (farm, areaUnit, storedName) => ({
  farmerName: farm?.farmerName ?? storedName ?? '',
  commodity: farm ? givenCommodity(farm) : null,
  commodityOther: farm?.commodityOther ?? '',
  declaredSize: String(farm?.declaredSize ?? ''),
  sizeUnit: farm?.sizeUnit ?? areaUnit,
  memberId: farm?.memberId ?? '',
  village: farm?.village ?? '',
  district: farm?.district ?? '',
  country: farm?.country ?? null,
});

/** The draft's fields after typing; one that is back at its starting value is no change. */
export const fieldsAfter = (fields, typed, starting) => Object.fromEntries(
  Object.entries({ ...fields, ...typed }).filter(([name, value]) => value !== starting[name]),
);

const inputsOf = (fields) => ('declaredSize' in fields
  ? { ...fields, declaredSize: readTypedNumber(fields.declaredSize) }
  : fields);

/** `{ farm, findings }` as saving would give. A stored farm is revised only where the draft changes it. */
export const checkDraft = (draft, stored, starting) => {
  const { place, finding } = placeOfDraft(draft, stored);
  const checked = stored
    ? reviseFarm(stored, { ...inputsOf(draft.fields), ...place })
    : checkPlot({ ...inputsOf({ ...starting, ...draft.fields }), ...place });
  return finding ? { farm: null, findings: [finding, ...checked.findings] } : checked;
};

/** The first refusal of each field; all that concern the geometry are under `place`. */
export const refusalsByField = (findings) => Object.fromEntries(findings
  .filter(isRefusal)
  .map((finding) => [FIELD_OF_CODE[finding.code] ?? 'place', finding])
  .reverse());
