import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import useText from '../../i18n/useText';
import { isEdited } from '../../plots/walk/sketch';
import { selectDrafts } from '../../redux/draftSlice';
import { loadDrafts } from '../../redux/draftThunks';
import { selectSummaries } from '../../redux/sitesSlice';
import { space } from '../../themes/theme';
import DiscardSheet from './DiscardSheet';
import { isUnfinished } from './draftPlace';

/** Offers the unsaved farms of one site, or of all. */
const DraftBanner = ({ siteId, style }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t, failure } = useText();
  const isFocused = useIsFocused();
  // Behind the form, the banner need not follow every keystroke.
  const drafts = useSelector((state) => (isFocused ? selectDrafts(state) : null));
  const summaries = useSelector(selectSummaries);
  const [error, setError] = useState(null);
  const [listing, setListing] = useState(false);
  const [discarding, setDiscarding] = useState(null);

  useFocusEffect(useCallback(() => {
    dispatch(loadDrafts()).then(() => setError(null), setError);
  }, [dispatch]));

  const siteOf = (draft) => summaries.find(({ site }) => site.id === draft.siteId)?.site;
  const waiting = Object.values(drafts ?? {})
    .filter((draft) => siteOf(draft) && (!siteId || draft.siteId === siteId));

  const resume = (draft) => {
    const params = { siteId: draft.siteId, draftId: draft.id };
    setListing(false);
    navigation.navigate('FarmForm', isUnfinished(draft) ? { ...params, start: 'boundary' } : params);
  };

  const offer = (draft) => (
    <Notice
      key={draft.id}
      title={t('draft.waiting', { name: draft.fields.farmerName?.trim() || draft.storedName || t('draft.unnamed') })}
      message={[
        !siteId && siteOf(draft).name,
        isEdited(draft.sketch) && t('boundary.corners', { count: draft.sketch.corners.length }),
      ].filter(Boolean).join(' · ')}
      actions={[
        { label: t('draft.continue'), onPress: () => resume(draft) },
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
