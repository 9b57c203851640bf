import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import Column from '../../components/layout/Column';
import EmptyState from '../../components/layout/EmptyState';
import FloatingButton, { FLOATING_CLEARANCE } from '../../components/controls/FloatingButton';
import Header from '../../components/layout/Header';
import IconButton from '../../components/controls/IconButton';
import LongList from '../../components/layout/LongList';
import MenuSheet from '../../components/sheets/MenuSheet';
import Screen from '../../components/layout/Screen';
import SearchBar from '../../components/fields/SearchBar';
import BackupNotices from '../../components/backup/BackupNotices';
import StorageProblems from '../../components/backup/StorageProblems';
import SyncChip from '../../components/backup/SyncChip';
import useText from '../../i18n/useText';
import { selectSummaries } from '../../redux/sitesSlice';
import { colors, sizes, space } from '../../themes/theme';
import DraftBanner from '../farmForm/DraftBanner';
import { findSites } from './findSites';
import HiddenFarms from './HiddenFarms';
import SiteRow from './SiteRow';

const SitesScreen = ({ navigation: { navigate } }) => {
  const { t } = useText();
  const summaries = useSelector(selectSummaries);
  const [query, setQuery] = useState('');
  const [menuOpen, setMenuOpen] = useState(false);
  const list = useRef(null);
  const shown = useMemo(() => findSites(summaries, query), [summaries, query]);
  const search = (text) => {
    setQuery(text);
    list.current.scrollToOffset({ offset: 0, animated: false });
  };
  const createSite = () => {
    search('');
    navigate('SiteForm');
  };
  const menu = [
    { icon: 'export-variant', label: t('sites.exportAll'), onPress: () => navigate('Export', {}) },
    { icon: 'cloud-upload-outline', label: t('sites.backup'), onPress: () => navigate('Backup') },
    { icon: 'cloud-download-outline', label: t('sites.restore'), onPress: () => navigate('Backup', { restore: true }) },
    { icon: 'cog-outline', label: t('sites.settings'), onPress: () => navigate('Settings') },
  ];

  return (
    <Screen>
      <Header sky title={t('sites.title')} leading={null} trailing={<SyncChip />}>
        <SearchBar label={t('sites.search')} value={query} onChangeText={search}>
          <View style={styles.tile}>
            <Button kind="text" compact label={t('lots.title')} onPress={() => navigate('Lots')} />
          </View>
          <IconButton boxed icon="menu" label={t('common.menu')} onPress={() => setMenuOpen(true)} />
        </SearchBar>
      </Header>
      <LongList
        ref={list}
        data={shown}
        keyExtractor={({ site }) => site.id}
        renderItem={({ item }) => <SiteRow summary={item} onPress={() => navigate('Farms', { siteId: item.site.id })} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={(
          <Column>
            <StorageProblems style={styles.notice} />
            <BackupNotices style={styles.notice} />
            <HiddenFarms style={styles.notice} />
            <DraftBanner style={styles.notice} />
          </Column>
        )}
        ListEmptyComponent={summaries.length > 0
          ? <EmptyState icon="magnify" title={t('sites.noMatch')} message={t('sites.noMatchHint')} />
          : (
            <EmptyState icon="home-group" title={t('sites.empty')} message={t('sites.emptyHint')}>
              <Button icon="plus" label={t('sites.create')} onPress={createSite} />
            </EmptyState>
          )}
      />
      {summaries.length > 0 && <FloatingButton label={t('sites.create')} onPress={createSite} />}
      <MenuSheet visible={menuOpen} title={t('common.menu')} items={menu} onClose={() => setMenuOpen(false)} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingBottom: FLOATING_CLEARANCE },
  tile: { borderRadius: sizes.radius, backgroundColor: colors.surface },
  notice: { margin: space.lg, marginBottom: 0 },
});

export default SitesScreen;
