import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText';
import Button from '../../components/controls/Button';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import Notice from '../../components/display/Notice';
import useText from '../../i18n/useText';
import { NO_PLACE } from '../../redux/draftChanges';
import { space } from '../../themes/theme';
import CoordinateFields from './CoordinateFields';
import {
  hasBoundary, isUnfinished, typedOf, typing,
} from './draftPlace';
import { OutdatedPlace } from './Outdated';
import PlaceSummary from './PlaceSummary';
import UnfinishedBoundary from './UnfinishedBoundary';

/** The three ways to give a place, and the place so far. */
const PlaceInputs = ({ work, form, onOpen }) => {
  const { t, message } = useText();
  const { draft, farm, change } = work;
  const [isTyping, setTyping] = useState(false);
  const [replacing, setReplacing] = useState(false);
  const isBoundary = hasBoundary(draft, farm);
  const showsFields = !isBoundary && (isTyping || draft.using === 'typed');
  const refusal = form.refusals.place;

  const capture = (screen) => {
    setReplacing(false);
    setTyping(false);
    onOpen(screen);
  };
  const type = (typed) => {
    setTyping(true);
    change((latest) => typing(latest, farm, typed));
  };

  return (
    <>
      <View style={styles.row}>
        <Button kind="secondary" compact icon="map-marker" label={t('farmForm.capturePoint')} onPress={() => (isBoundary ? setReplacing(true) : capture('Point'))} style={styles.way} />
        <Button kind="secondary" compact icon="vector-polygon" label={t('farmForm.mapBoundary')} onPress={() => capture('Boundary')} style={styles.way} />
      </View>
      {showsFields && <CoordinateFields value={typedOf(draft, farm)} onChange={type} tried={form.tried} />}
      {refusal && !showsFields && (
        <Notice tone="error" message={refusal.code === 'position-missing' ? t('farmForm.placeMissing') : message(refusal)} />
      )}
      {farm?.polygon && !isBoundary && (
        <Notice
          tone="warning"
          message={t('farmForm.replacesBoundary')}
          actions={[{ label: t('farmForm.keepBoundary'), onPress: () => change(() => NO_PLACE) }]}
        />
      )}
      <PlaceSummary work={work} form={form} />
      {!isBoundary && !showsFields && <Button kind="text" label={t('farmForm.typeCoordinates')} onPress={() => setTyping(true)} />}
      <ConfirmSheet
        visible={replacing}
        title={t('farmForm.replaceTitle')}
        message={t('farmForm.replaceWarning')}
        confirmLabel={t('farmForm.replaceConfirm')}
        onConfirm={() => capture('Point')}
        onClose={() => setReplacing(false)}
      />
    </>
  );
};

/** The farm's geometry, or the question that must be settled before it can be saved. */
const PlaceSection = ({
  work, form, onOpen, onLayout,
}) => {
  const { t } = useText();
  const isOpen = isUnfinished(form.draft);
  return (
    <View style={styles.section} onLayout={onLayout}>
      <AppText role="heading" aria-level={2} variant="heading">{t('farmForm.place')}</AppText>
      {form.isPlaceOutdated && <OutdatedPlace work={work} blocksSave={form.tried} />}
      {isOpen && <UnfinishedBoundary work={work} blocksSave={form.tried} onContinue={() => onOpen('Boundary')} />}
      {!form.isPlaceOutdated && !isOpen && <PlaceInputs work={work} form={form} onOpen={onOpen} />}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1 },
});

export default PlaceSection;
