// What the form says when the stored farm has changed since its draft did.
import { useState } from 'react';
import Notice from '../../components/display/Notice';
import { fieldName } from '../../components/fields/choices';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import useText from '../../i18n/useText';
import { isEdited } from '../../plots/walk/sketch';
import { dropping, GEOMETRY, renewing } from '../../redux/draftChanges';

/** The newer values are shown and kept, unless the user asks for the draft's. */
export const OutdatedFields = ({ work: { change }, fields }) => {
  const { t } = useText();
  if (fields.length === 0) return null;
  const names = fields.map((field) => fieldName(t, field)).join(', ');
  return (
    <Notice
      tone="warning"
      title={t('outdated.fields', { names })}
      message={t('outdated.fieldsAdvice')}
      actions={[{ label: t('outdated.useDraft'), onPress: () => change((draft) => renewing(draft, fields)) }]}
    />
  );
};

/** Either place may have cost a walk, so the farm is not saved until the user has chosen. */
export const OutdatedPlace = ({ work: { draft, farm, change }, blocksSave }) => {
  const { t, area } = useText();
  const [asking, setAsking] = useState(false);
  const keepNewer = () => change((latest) => dropping(latest, [GEOMETRY]));
  const count = isEdited(draft.sketch) ? draft.sketch.corners.length : 0;
  const places = {
    newer: farm.computedAreaHa ? t('outdated.boundary', { measure: area(farm.computedAreaHa) }) : t(`outdated.${farm.geometryType ?? 'nothing'}`),
    drafted: count > 0 ? t('outdated.boundary', { measure: t('boundary.corners', { count }) }) : t('outdated.point'),
  };
  return (
    <>
      <Notice
        tone={blocksSave ? 'error' : 'warning'}
        title={t('outdated.place')}
        message={t('outdated.placeAdvice', places)}
        actions={[
          { label: t('outdated.keepNewer'), onPress: count > 0 ? () => setAsking(true) : keepNewer },
          { label: t('outdated.useDraftPlace'), onPress: () => change((latest) => renewing(latest, [GEOMETRY])) },
        ]}
      />
      <ConfirmSheet
        visible={asking}
        title={t('farmForm.discardBoundaryTitle')}
        message={t('draft.cornersLost', { count })}
        confirmLabel={t('farmForm.discardBoundary')}
        cancelLabel={t('draft.keep')}
        onConfirm={keepNewer}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
