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
import { farmerOf } from './formValues';
import { OutdatedFields } from './Outdated';
import PlaceSection from './PlaceSection';
import useFarmForm from './useFarmForm';
import useLeave from './useLeave';

const START_SCREENS = { point: 'Point', boundary: 'Boundary' };
const MAIN_INPUTS = ['farmerName', 'commodityOther', 'declaredSize'];

const FarmForm = ({ work, start }) => {
  const navigation = useNavigation();
  const leave = useLeave();
  const { t, failure } = useText();
  const form = useFarmForm(work);
  const { draft, farm, isWaiting } = work;
  const [opened] = useState({ isEdit: Boolean(farm), isRestored: isWaiting });
  const [discarding, setDiscarding] = useState(false);
  const scroll = useRef(null);
  const tops = useRef({});

  const open = (screen) => navigation.navigate(screen, work.params);
  const goOn = useEffectEvent(() => {
    navigation.setParams({ start: undefined });
    if (!form.isPlaceOutdated) open(START_SCREENS[start]);
  });
  useEffect(() => {
    if (start) goOn();
  }, [start]);

  const save = async (then) => {
    const { saved, refused } = await form.save();
    if (saved) then(saved);
    if (!refused) return;
    const below = refused.includes('place') ? 'place' : 'details';
    scroll.current?.scrollTo({ y: tops.current[MAIN_INPUTS.some((input) => refused.includes(input)) ? 'main' : below] });
  };
  const addAnother = (saved) => navigation.isFocused()
    && navigation.replace('FarmForm', { siteId: work.params.siteId, values: farmerOf(saved) });
  const discarded = () => {
    setDiscarding(false);
    leave();
  };
  const noteTops = ({ nativeEvent: { layout: { y, height } } }) => {
    tops.current = { main: 0, place: y, details: y + height };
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
          <Button label={t('farmForm.save')} busy={form.saving} onPress={() => save(leave)} />
        </>
      )}
    >
      {(work.isGone || !work.site) && <Notice tone="warning" message={t(work.site ? 'farmForm.farmGone' : 'farmForm.siteGone')} />}
      {opened.isEdit && opened.isRestored && isWaiting && <Notice message={t('farmForm.restored')} />}
      <OutdatedFields work={work} fields={form.outdated} />
      <MainFields form={form} />
      <PlaceSection work={work} form={form} onOpen={open} onLayout={noteTops} />
      <DetailFields work={work} form={form} />
      <Button kind="secondary" icon="plus" label={t('farmForm.saveAndAnother')} disabled={form.saving} onPress={() => save(addAnother)} />
      {discarding && (
        <DiscardSheet
          draft={{ ...draft, isOrphan: work.isGone }}
          onDiscarded={discarded}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
};

export default FarmForm;
