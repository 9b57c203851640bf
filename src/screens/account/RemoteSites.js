import AppText from '../../components/display/AppText';
import Card from '../../components/layout/Card';
import Fact from '../../components/display/Fact';
import useText from '../../i18n/useText';

const SHOWN_SITES = 20;

/** What the account has on the server. */
const RemoteSites = ({ sites, lotCount }) => {
  const { t } = useText();
  const farmCount = sites.reduce((sum, site) => sum + site.farmCount, 0);
  const totals = [
    t('restore.sites', { count: sites.length }),
    t('farms.count', { count: farmCount }),
    ...(lotCount > 0 ? [t('restore.lots', { count: lotCount })] : []),
  ].join(' · ');
  return (
    <Card title={t('restore.found')}>
      <AppText>{totals}</AppText>
      {sites.slice(0, SHOWN_SITES).map((site) => (
        <Fact key={site.id} label={site.name ?? t('restore.unnamed')} value={t('farms.count', { count: site.farmCount })} />
      ))}
      {sites.length > SHOWN_SITES && (
        <AppText variant="small" tone="muted">{t('restore.more', { count: sites.length - SHOWN_SITES })}</AppText>
      )}
    </Card>
  );
};

export default RemoteSites;
