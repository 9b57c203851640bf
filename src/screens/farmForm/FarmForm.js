import {
  useEffect, useEffectEvent, useRef, useState,
} from 'react';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import Notice from '../../components/display/Notice';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import DiscardSheet from './DiscardSheet';
import { DetailFields, MainFields } from './FarmFields';
import PlaceSection from './PlaceSection';
import useFarmForm from './useFarmForm';
import useLeave from './useLeave';

const FarmForm = ({ work, start }) => {
  const navigation = useNavigation();
  const leave = useLeave();
  const { t, failure } = useText();
  const form = useFarmForm(work);
  const { draft, farm, isWaiting } = work;
  const [opened] = useState({ isEdit: Boolean(farm), isRestored: isWaiting });
  const [discarding, setDiscarding] = useState(false);
  const scroll = useRef(null);
  const placeTop = useRef(0);

  const open = (screen) => navigation.navigate(screen, { siteId: draft.siteId, draftId: draft.id });
  const openBoundary = useEffectEvent(() => open('Boundary'));
  useEffect(() => {
    if (start === 'boundary') openBoundary();
  }, [start]);

  const save = async () => {
    const refusals = await form.save();
    if (!refusals) return;
    scroll.current?.scrollTo({ y: refusals.farmerName || refusals.declaredSize ? 0 : placeTop.current });
  };
  const discarded = () => {
    setDiscarding(false);
    leave();
  };

  return (
    <Page
      title={t(opened.isEdit ? 'farmForm.editTitle' : 'farmForm.newTitle')}
      action={isWaiting && { label: t('draft.discard'), onPress: () => setDiscarding(true) }}
      scrollRef={scroll}
      footer={(
        <>
          {form.saveError && <Notice tone="error" title={t('farmForm.notSaved')} message={failure(form.saveError)} />}
          {work.unstored && !form.saveError && <Notice tone="error" message={t('draft.unstored')} />}
          <Button label={t('farmForm.save')} busy={form.saving} onPress={save} />
        </>
      )}
    >
      {form.isGone && <Notice tone="warning" message={t('farmForm.farmGone')} />}
      {opened.isEdit && opened.isRestored && isWaiting && <Notice message={t('farmForm.restored')} />}
      <MainFields form={form} />
      <PlaceSection
        work={work}
        form={form}
        onOpen={open}
        onLayout={({ nativeEvent }) => {
          placeTop.current = nativeEvent.layout.y;
        }}
      />
      <DetailFields form={form} />
      {discarding && (
        <DiscardSheet draft={draft} onDiscarded={discarded} onClose={() => setDiscarding(false)} />
      )}
    </Page>
  );
};

export default FarmForm;
