import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import Header from '../../components/layout/Header';
import IconButton from '../../components/controls/IconButton';
import MenuSheet from '../../components/sheets/MenuSheet';
import SearchBar from '../../components/fields/SearchBar';
import SyncChip from '../../components/backup/SyncChip';
import useText from '../../i18n/useText';

/** `selectedCount` is undefined outside multi-select. */
const FarmsHeader = ({
  site, query, onQuery, filtered, onOpenFilters, selectedCount, onEndSelection,
}) => {
  const { t } = useText();
  const { navigate } = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const siteId = site.id;
  const menu = [
    { icon: 'pencil-outline', label: t('siteForm.editTitle'), onPress: () => navigate('SiteForm', { siteId }) },
    { icon: 'history', label: t('import.history'), onPress: () => navigate('Import', { siteId }) },
    { icon: 'export-variant', label: t('export.title'), onPress: () => navigate('Export', { siteId }) },
  ];
  const bar = selectedCount === undefined
    ? { title: site.name, trailing: <SyncChip /> }
    : {
      title: t('selection.count', { count: selectedCount }),
      leading: <IconButton icon="close" label={t('selection.end')} onPress={onEndSelection} />,
    };

  return (
    <Header sky {...bar}>
      <SearchBar label={t('farms.search')} value={query} onChangeText={onQuery}>
        <IconButton
          boxed
          icon={filtered ? 'filter-check' : 'tune-variant'}
          tone={filtered ? 'action' : 'text'}
          label={t('farms.filter')}
          onPress={onOpenFilters}
        />
        <IconButton boxed icon="dots-vertical" label={t('farms.siteMenu')} onPress={() => setMenuOpen(true)} />
      </SearchBar>
      <MenuSheet visible={menuOpen} title={site.name} items={menu} onClose={() => setMenuOpen(false)} />
    </Header>
  );
};

export default FarmsHeader;
