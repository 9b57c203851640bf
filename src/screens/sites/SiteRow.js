import AppText from '../../components/display/AppText';
import Icon from '../../components/display/Icon';
import ListRow from '../../components/layout/ListRow';
import useText from '../../i18n/useText';
import { placeOfSite } from '../../models/site';

const SiteRow = ({ summary: { site, farmCount, editedAt }, onPress }) => {
  const { t, date } = useText();
  const place = placeOfSite(site);
  const farms = t('farms.count', { count: farmCount });
  return (
    <ListRow
      aria-label={[site.name, place, farms, date(editedAt)].filter(Boolean).join(', ')}
      onPress={onPress}
      lead={<Icon name="home-group" size={28} />}
      title={site.name}
      subtitle={place}
      trailing={(
        <>
          <AppText variant="small">{farms}</AppText>
          <AppText variant="label" tone="muted">{date(editedAt)}</AppText>
        </>
      )}
    />
  );
};

export default SiteRow;
