import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../components/controls/Button';
import MenuRow from '../../components/controls/MenuRow';
import AppText from '../../components/display/AppText';
import Fact from '../../components/display/Fact';
import Notice from '../../components/display/Notice';
import useTask from '../../components/hooks/useTask';
import Card from '../../components/layout/Card';
import Sheet from '../../components/sheets/Sheet';
import { joined } from '../../i18n/text';
import useText from '../../i18n/useText';
import { EU_PARTS_ADVICE } from '../../plots/formats/export/writeEu';
import { useRecords } from '../../redux/hooks';
import { shareFiles } from '../../services/files';
import { filesOfRevision } from '../../services/lots/storedLots';
import { HAND_OVER } from '../export/handOver';
import { harvestText, revisionName } from './lotWords';

// One of its files is the summary.
const hasParts = ({ files }) => files?.length > 2;

const coveredText = (t, { coveredCount, listedCount }) => t('lots.coveredOf', { count: coveredCount, listed: listedCount });

const RevisionSheet = ({ lot, revision, onClose }) => {
  const text = useText();
  const { t } = text;
  const records = useRecords();
  const sharing = useTask();
  const { files = [] } = revision;
  return (
    <Sheet visible title={revisionName(t, lot, revision)} onClose={onClose}>
      <Card>
        <Fact label={t('lots.sent')} value={text.dateTime(revision.createdAt)} />
        <Fact label={t('common.commodity')} value={t(`commodities.${revision.commodity}`)} />
        <Fact label={t('lots.fields.buyer')} value={revision.buyer} />
        <Fact label={t('lots.harvest')} value={harvestText(text, revision)} />
        <Fact label={t('lots.coverage')} value={coveredText(t, revision)} />
        <Fact label={t('export.goesIn')} value={joined(t('lots.plots', { count: revision.plotCount }), text.area(revision.hectares))} />
      </Card>
      <AppText variant="small" tone="muted">{files.map(({ name }) => name).join('\n')}</AppText>
      <AppText variant="small">{t('lots.asSent')}</AppText>
      {sharing.error && <Notice tone="error" message={text.failure(sharing.error)} />}
      <Button
        icon={HAND_OVER.icon}
        label={t(HAND_OVER.label, { count: files.length })}
        busy={sharing.busy}
        onPress={() => sharing.run(async () => shareFiles(await filesOfRevision(records, revision)))}
      />
    </Sheet>
  );
};

/** What was sent of a lot, newest first. Each revision gives its files again. */
const Revisions = ({ lot }) => {
  const { t, dateTime, message } = useText();
  const [openId, setOpenId] = useState(null);
  const opened = lot.revisions.find(({ id }) => id === openId);
  return (
    <View>
      <AppText role="heading" aria-level={2} variant="heading">{t('lots.sent')}</AppText>
      {[...lot.revisions].reverse().map((revision) => (
        <MenuRow
          key={revision.id}
          icon="file-check-outline"
          label={revisionName(t, lot, revision)}
          hint={joined(dateTime(revision.createdAt), coveredText(t, revision))}
          value={t('lots.plots', { count: revision.plotCount })}
          onPress={() => setOpenId(revision.id)}
        />
      ))}
      {hasParts(lot.revisions.at(-1)) && <Notice message={message(EU_PARTS_ADVICE)} />}
      {opened && <RevisionSheet lot={lot} revision={opened} onClose={() => setOpenId(null)} />}
    </View>
  );
};

export default Revisions;
