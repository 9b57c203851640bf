import { useNavigation } from '@react-navigation/native';
import Notice from '../../components/display/Notice';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { isEdited } from '../../plots/walk/sketch';
import { isUnfinished } from './draftPlace';

/** One unsaved farm, to go on with in `siteId` or to discard. `notes` say more about it. */
const DraftOffer = ({
  draft, siteId, title, notes, tone, onContinue, onDiscard,
}) => {
  const navigation = useNavigation();
  const { t } = useText();
  const resume = () => {
    onContinue?.();
    navigation.navigate('FarmForm', { siteId, draftId: draft.id, start: isUnfinished(draft) ? 'boundary' : undefined });
  };
  const corners = isEdited(draft.sketch) && t('boundary.corners', { count: draft.sketch.corners.length });
  return (
    <Notice
      tone={tone}
      title={title}
      message={joined(...notes, corners)}
      actions={[
        { label: t(draft.isOrphan ? 'draft.keepAsNew' : 'draft.continue'), disabled: !siteId, onPress: resume },
        { label: t('draft.discard'), onPress: onDiscard },
      ]}
    />
  );
};

export default DraftOffer;
