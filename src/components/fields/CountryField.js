import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useText from '../../i18n/useText';
import { colors, sizes, space } from '../../themes/theme';
import AppText from '../display/AppText';
import FieldFrame from './FieldFrame';
import { findCountries } from './findCountries';
import Icon from '../display/Icon';
import MenuRow from '../controls/MenuRow';
import SearchField from './SearchField';
import Sheet from '../sheets/Sheet';
import useCountries from './useCountries';
import Touchable from '../controls/Touchable';

/** Picks an ISO alpha-2 code, or null. */
const CountryField = ({
  label, value, onChange, placeholder, error, hint,
}) => {
  const { t } = useText();
  const { countries, nameOf } = useCountries();
  const [query, setQuery] = useState(null);
  const none = placeholder ?? t('country.none');
  const shown = value ? nameOf(value) : none;
  const choose = (code) => {
    setQuery(null);
    onChange(code);
  };
  const choices = query?.trim()
    ? findCountries(countries, query)
    : [{ cca2: null, name: none }, ...countries];

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable role="button" aria-label={`${label}: ${shown}`} onPress={() => setQuery('')} style={styles.control}>
        <AppText tone={value ? 'text' : 'muted'} style={styles.fill}>{shown}</AppText>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      <Sheet visible={query !== null} title={label} onClose={() => setQuery(null)} scroll={false}>
        <SearchField label={t('country.search')} value={query ?? ''} onChangeText={setQuery} style={styles.search} />
        <FlatList
          // Each search starts at the top.
          key={query}
          data={choices}
          keyExtractor={({ cca2 }) => cca2 ?? 'none'}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<AppText tone="muted">{t('country.noMatch')}</AppText>}
          renderItem={({ item }) => (
            <MenuRow label={item.name} value={item.cca2} onPress={() => choose(item.cca2)} />
          )}
        />
      </Sheet>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  control: {
    flex: 1,
    minHeight: sizes.field - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  fill: { flex: 1 },
  search: { borderWidth: 1, borderColor: colors.outline },
});

export default CountryField;
