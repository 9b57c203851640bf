import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';
import CoordinateFields from './CoordinateFields';
import {
  hasBoundary, isUnfinished, NOTHING_TYPED, pointOfDraft, typedFrom,
} from './draftPlace';
import PlaceSummary from './PlaceSummary';
import UnfinishedBoundary from './UnfinishedBoundary';

/** The farm's geometry, and the three ways to give it. */
const PlaceSection = ({
  work, form, onOpen, onLayout,
}) => {
  const { t, message } = useText();
  const { draft, farm, change } = work;
  const [typing, setTyping] = useState(false);
  const [replacing, setReplacing] = useState(false);
  const isBoundary = hasBoundary(draft, farm);
  const showsFields = !isBoundary && (typing || draft.using === 'typed');
  const point = pointOfDraft(draft, farm);
  const untouched = point ? typedFrom(point) : NOTHING_TYPED;

  const refusal = form.refusals.place;
  const error = refusal && (refusal.code === 'position-missing' && !showsFields ? t('farmForm.placeMissing') : message(refusal));

  const capture = (screen) => {
    setReplacing(false);
    setTyping(false);
    onOpen(screen);
  };

  return (
    <View style={styles.section} onLayout={onLayout}>
      <AppText role="heading" aria-level={2} variant="heading">{t('farmForm.place')}</AppText>
      {isUnfinished(draft) ? <UnfinishedBoundary work={work} blocksSave={form.tried} onContinue={() => capture('Boundary')} /> : (
        <>
          <View style={styles.row}>
            <Button kind="secondary" compact icon="map-marker" label={t('farmForm.capturePoint')} onPress={() => (isBoundary ? setReplacing(true) : capture('Point'))} style={styles.way} />
            <Button kind="secondary" compact icon="vector-polygon" label={t('farmForm.mapBoundary')} onPress={() => capture('Boundary')} style={styles.way} />
          </View>
          {showsFields && (
            <CoordinateFields
              value={draft.using === 'typed' ? draft.typed : untouched}
              onChange={(typed) => change(() => ({ typed, using: 'typed', fix: null }))}
              error={error}
            />
          )}
          {error && !showsFields && <Notice tone="error" message={error} />}
          <PlaceSummary work={work} form={form} />
          {!isBoundary && !showsFields && <Button kind="text" label={t('farmForm.typeCoordinates')} onPress={() => setTyping(true)} />}
        </>
      )}
      <ConfirmSheet
        visible={replacing}
        title={t('farmForm.replaceTitle')}
        message={t('farmForm.replaceWarning')}
        confirmLabel={t('farmForm.replaceConfirm')}
        onConfirm={() => capture('Point')}
        onClose={() => setReplacing(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
});

export default PlaceSection;
