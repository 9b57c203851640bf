import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '../../components/display/Notice';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { useWaitingDrafts } from '../../redux/draftHooks';
import { space } from '../../themes/theme';
import DiscardSheet from './DiscardSheet';
import DraftOffer from './DraftOffer';

const nameOf = (draft) => draft.fields.farmerName?.trim() || draft.storedName || draft.preset?.farmerName;

/** Offers the unsaved farms of one site, or of all. One whose site was deleted can go on in any other. */
const DraftBanner = ({ siteId, style }) => {
  const { t, failure } = useText();
  const { drafts, siteOf, error } = useWaitingDrafts();
  const [listing, setListing] = useState(false);
  const [discarding, setDiscarding] = useState(null);
  const waiting = drafts.filter((draft) => !siteId || !siteOf(draft) || draft.siteId === siteId);

  const close = () => {
    setDiscarding(null);
    setListing(false);
  };
  const offer = (draft) => (
    <DraftOffer
      key={draft.id}
      draft={draft}
      siteId={siteId ?? siteOf(draft)?.id}
      title={t(draft.isOrphan ? 'draft.orphan' : 'draft.waiting', { name: nameOf(draft) ?? t('draft.unnamed') })}
      notes={[siteOf(draft) ? !siteId && siteOf(draft).name : t('draft.siteGone')]}
      onContinue={close}
      onDiscard={() => setDiscarding(draft)}
    />
  );

  if (waiting.length === 0 && !error && !discarding) return null;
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
