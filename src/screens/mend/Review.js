import {
  useCallback, useEffect, useMemo, useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import Notice from '../../components/display/Notice';
import ProgressBar from '../../components/display/ProgressBar';
import SiteLoading from '../../components/farm/SiteLoading';
import useSteps from '../../components/hooks/useSteps';
import Column from '../../components/layout/Column';
import EmptyState from '../../components/layout/EmptyState';
import ListHeading from '../../components/layout/ListHeading';
import LongList from '../../components/layout/LongList';
import Page from '../../components/layout/Page';
import useText from '../../i18n/useText';
import { space } from '../../themes/theme';
import ReviewRow from './ReviewRow';
import useMend from './useMend';

const NONE = [];

/**
 * Many mends of one `action`, each ticked at first, and one button that makes them. `find(farms)` gives the
 * items in steps and `mendOf(item)` the mend of one; both are memoised. `optionsFor(items)` goes on top.
 */
const Review = ({
  openSite, action, find, idOf, mendOf, optionsFor,
}) => {
  const { t, failure } = useText();
  const navigation = useNavigation();
  const { siteId, contents, progress } = openSite;
  const mending = useMend(siteId);
  const [leftOut, setLeftOut] = useState(new Set());
  const search = useSteps(useMemo(() => contents && (() => find(contents.survey.farms())), [contents, find]));
  const items = search.result ?? NONE;
  const ticked = useMemo(() => items.filter((item) => !leftOut.has(idOf(item))), [items, leftOut, idOf]);
  const error = mending.error ?? search.error;
  const { cancel } = mending;
  useEffect(() => navigation.addListener('beforeRemove', cancel), [navigation, cancel]);

  const toggle = useCallback((item) => setLeftOut((last) => {
    const next = new Set(last);
    if (!next.delete(idOf(item))) next.add(idOf(item));
    return next;
  }), [idOf]);
  const apply = async () => {
    if (await mending.apply(action, ticked, mendOf) && navigation.isFocused()) navigation.goBack();
  };

  const header = items.length > 0 && (
    <Column>
      <Column style={styles.intro}>
        <AppText variant="small" tone="muted">{t(`mend.${action}.intro`)}</AppText>
        {optionsFor?.(items)}
      </Column>
      <ListHeading
        title={t('mend.ticked', { count: ticked.length, total: items.length })}
        actions={[ticked.length < items.length
          ? { label: t('mend.tickAll'), onPress: () => setLeftOut(new Set()) }
          : { label: t('mend.tickNone'), onPress: () => setLeftOut(new Set(items.map(idOf))) }]}
      />
    </Column>
  );
  const empty = search.result
    ? <EmptyState icon="check" title={t(`mend.${action}.none`)} message={t(`mend.${action}.intro`)} />
    : search.busy && <Column style={styles.intro}><ProgressBar label={t('mend.looking')} progress={search.progress} /></Column>;
  const footer = (items.length > 0 || error) && (
    <>
      {error && <Notice tone="error" message={failure(error)} />}
      {mending.busy && <ProgressBar label={t('common.saving')} progress={mending.progress} />}
      {mending.progress > 0 ? <Button kind="secondary" label={t('common.cancel')} onPress={cancel} /> : (
        <Button
          label={t(`mend.${action}.applyAll`, { count: ticked.length })}
          disabled={ticked.length === 0}
          busy={mending.busy || search.busy || progress !== null}
          onPress={apply}
        />
      )}
    </>
  );

  return (
    <Page title={t(`mend.${action}.title`)} scroll={false} footer={footer}>
      {!contents && <SiteLoading {...openSite} />}
      <LongList
        data={items}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <ReviewRow item={item} mendOf={mendOf} isTicked={!leftOut.has(idOf(item))} onToggle={toggle} />
        )}
        ListHeaderComponent={header || null}
        ListEmptyComponent={empty || null}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
});

export default Review;
