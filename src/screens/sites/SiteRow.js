import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import useText from '../../i18n/useText';

const initialsOf = (name) => name.split(/\s+/).slice(0, 2).map((word) => [...word][0]).join('')
  .toUpperCase();

const SiteRow = ({ summary: { site, farmCount, editedAt }, onPress }) => {
  const { t, date } = useText();
  const place = [site.village, site.district].filter(Boolean).join(', ');
  const farms = t('farms.count', { count: farmCount });
  return (
    <ListRow
      aria-label={[site.name, place, farms, t('sites.edited', { date: date(editedAt) })].filter(Boolean).join(', ')}
      onPress={onPress}
      lead={<AppText variant="heading" allowFontScaling={false}>{initialsOf(site.name)}</AppText>}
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
