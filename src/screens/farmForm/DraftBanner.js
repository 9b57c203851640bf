import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../components/display/Notice';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { isEdited } from '../../plots/walk/sketch';
import { selectDrafts } from '../../redux/draftSlice';
import { changeDraft, loadDrafts } from '../../redux/draftThunks';
import { selectSummaries } from '../../redux/sitesSlice';
import { space } from '../../themes/theme';
import DiscardSheet from './DiscardSheet';
import { isUnfinished } from './draftPlace';

/** Offers the unsaved farms of one site, or of all. One whose site was deleted can go on in any other. */
const DraftBanner = ({ siteId, style }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t, failure } = useText();
  const [reading, setReading] = useState(null);
  const error = reading?.error;
  // Nothing shows until it has been read for this account, nor follows keystrokes from behind the form.
  const drafts = useSelector((state) => (reading ? selectDrafts(state) : null));
  const summaries = useSelector(selectSummaries);
  const [listing, setListing] = useState(false);
  const [discarding, setDiscarding] = useState(null);

  useFocusEffect(useCallback(() => {
    let isShown = true;
    const show = (result) => isShown && setReading(result);
    dispatch(loadDrafts()).then(() => show({}), (cause) => show({ error: cause }));
    return () => {
      isShown = false;
      setReading(null);
    };
  }, [dispatch]));

  const siteOf = (draft) => summaries.find(({ site }) => site.id === draft.siteId)?.site;
  const waiting = Object.values(drafts ?? {})
    .filter((draft) => !siteId || !siteOf(draft) || draft.siteId === siteId);

  const resume = (draft) => {
    const params = { siteId: siteId ?? draft.siteId, draftId: draft.id };
    dispatch(changeDraft(draft, () => ({ siteId: params.siteId })));
    setListing(false);
    navigation.navigate('FarmForm', isUnfinished(draft) ? { ...params, start: 'boundary' } : params);
  };

  const offer = (draft) => (
    <Notice
      key={draft.id}
      title={t('draft.waiting', { name: draft.fields.farmerName?.trim() || draft.storedName || t('draft.unnamed') })}
      message={[
        siteOf(draft) ? !siteId && siteOf(draft).name : t('draft.siteGone'),
        isEdited(draft.sketch) && t('boundary.corners', { count: draft.sketch.corners.length }),
      ].filter(Boolean).join(' · ')}
      actions={[
        { label: t('draft.continue'), disabled: !siteId && !siteOf(draft), onPress: () => resume(draft) },
        { label: t('draft.discard'), onPress: () => setDiscarding(draft) },
      ]}
    />
  );

  if (waiting.length === 0 && !error && !discarding) return null;
  const close = () => {
    setDiscarding(null);
    setListing(false);
  };
  return (
    <View style={[styles.banner, style]}>
      {error && <Notice tone="error" message={failure(error)} />}
      {waiting.length === 1 && offer(waiting[0])}
      {waiting.length > 1 && (
        <Notice
          title={t('draft.several', { count: waiting.length })}
          actions={[{ label: t('draft.show'), onPress: () => setListing(true) }]}
        />
      )}
      <Sheet visible={listing && !discarding} title={t('draft.listTitle')} onClose={close}>{waiting.map(offer)}</Sheet>
      {discarding && <DiscardSheet draft={discarding} onDiscarded={close} onClose={close} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { gap: space.sm },
});

export default DraftBanner;
