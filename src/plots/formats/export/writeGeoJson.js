import { validationOf } from '../../checks/catalogue.js';
import { givenCommodity } from '../../farm/fields.js';
import { describe } from '../../messages.js';
import { featureText, geometryText } from './geometryText.js';

/** A farm as a Feature whose properties are named like the CSV columns. */
export function geoJsonFeature(farm, country, findings) {
  const fields = JSON.stringify({
    id: farm.id,
    farmer_name: farm.farmerName,
    member_id: farm.memberId,
    village: farm.village,
    district: farm.district,
    country,
    commodity: givenCommodity(farm),
    commodity_other: farm.commodityOther,
    size: farm.declaredSize,
    size_unit: farm.sizeUnit,
    computed_area_ha: farm.computedAreaHa,
    geometry_type: farm.geometryType,
    accuracy_m: farm.accuracyM,
    captured_at: farm.capturedAt,
    validation: validationOf(findings),
    validation_notes: findings.map(describe),
  });
  const position = `"latitude":${farm.latitude.toFixed(6)},"longitude":${farm.longitude.toFixed(6)}`;
  return featureText(`${fields.slice(0, -1)},${position}}`, geometryText(farm));
}
