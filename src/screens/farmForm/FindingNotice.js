import Notice from '../../components/Notice';
import useText from '../../i18n/useText';
import { levelOf } from '../../plots/checks/catalogue';

const FindingNotice = ({ finding, actions }) => {
  const { message } = useText();
  return <Notice tone={levelOf(finding.code) === 'warning' ? 'warning' : 'error'} message={message(finding)} actions={actions} />;
};

export default FindingNotice;
