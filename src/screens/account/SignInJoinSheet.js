import { useSelector } from 'react-redux';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import Sheet from '../../components/sheets/Sheet';
import useText from '../../i18n/useText';
import { selectSummaries } from '../../redux/sitesSlice';

const SITES_NAMED = 5;

/** Asks whether the work done without an account becomes `user`'s. */
const SignInJoinSheet = ({ user, onAnswer, onClose }) => {
  const { t } = useText();
  const summaries = useSelector(selectSummaries);
  const more = summaries.length - SITES_NAMED;
  return (
    <Sheet visible title={t('account.joinTitle')} onClose={onClose}>
      <AppText>{t('account.joinMessage', { email: user.email })}</AppText>
      {summaries.slice(0, SITES_NAMED).map(({ site, farmCount }) => (
        <AppText key={site.id} variant="strong">{`${site.name} · ${t('farms.count', { count: farmCount })}`}</AppText>
      ))}
      {more > 0 && <AppText variant="strong">{t('account.joinMore', { count: more })}</AppText>}
      <Button label={t('account.join')} onPress={() => onAnswer(true)} />
      <Button kind="secondary" label={t('account.keepApart')} onPress={() => onAnswer(false)} />
      <AppText variant="small" tone="muted">{t('account.keepApartHint')}</AppText>
    </Sheet>
  );
};

export default SignInJoinSheet;
