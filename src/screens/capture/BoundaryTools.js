import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import useText from '../../i18n/useText';
import { MIN_CORNERS } from '../../plots/walk/cornerEdits';
import { space } from '../../themes/theme';
import { isBlocked } from './LocationNotice';
import Tool from './Tool';

/** The three ways to add corners, then Close and Save. */
export const MappingTools = ({
  editor, location, canSave, onTap, onSave,
}) => {
  const { t } = useText();
  const { sketch, recording } = editor;
  return (
    <>
      <View style={styles.row}>
        <Tool icon="map-marker-plus" label={t('boundary.addPosition')} disabled={!location.fix || sketch.closed} onPress={editor.addPosition} />
        <Tool icon="gesture-tap" label={t('boundary.tap')} on={editor.isTapping} disabled={sketch.closed} onPress={onTap} />
        <Tool
          icon={recording ? 'pause' : 'walk'}
          label={t(recording ? 'boundary.pause' : 'boundary.record')}
          on={recording}
          disabled={!recording && (isBlocked(location) || sketch.closed)}
          onPress={editor.toggleRecording}
        />
      </View>
      <View style={styles.row}>
        <Button
          kind="secondary"
          compact
          label={t(sketch.closed ? 'boundary.reopen' : 'boundary.close')}
          disabled={!sketch.closed && sketch.corners.length < MIN_CORNERS}
          onPress={editor.toggleClosed}
          style={styles.grow}
        />
        <Button compact label={t('boundary.save')} disabled={!canSave} onPress={onSave} style={styles.save} />
      </View>
    </>
  );
};

/** What can be done to the selected corner. */
export const CornerTools = ({ editor, location }) => {
  const { t } = useText();
  return (
    <>
      <View style={styles.row}>
        <Tool icon="crosshairs-gps" label={t('boundary.moveHere')} disabled={!location.fix} onPress={editor.moveToPosition} />
        <Tool icon="vector-polyline-plus" label={t('boundary.insert')} disabled={editor.sketch.corners.length < 2} onPress={editor.insertAfter} />
        <Tool icon="delete-outline" label={t('boundary.delete')} onPress={editor.deleteSelected} />
      </View>
      <View style={styles.row}>
        <IconButton repeats icon="arrow-left" label={t('boundary.previous')} onPress={() => editor.selectNext(-1)} />
        <IconButton repeats icon="arrow-right" label={t('boundary.next')} onPress={() => editor.selectNext(1)} />
        <Button kind="secondary" compact label={t('common.done')} onPress={() => editor.select(null)} style={styles.grow} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 1 },
});
