import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import AppText from '../../components/display/AppText';
import StatusMark from '../../components/display/StatusMark';
import {
  colors, sizes, space, tints,
} from '../../themes/theme';

// Past this, large text would hide the map that it describes.
export const MAX_TEXT_SCALE = 1.4;

/** The figure that matters now, the GPS badge, a `problem` (`{ tone, text }`) and what can be done next. */
const Readout = ({
  figure, badge, problem, hint, actions = [], children,
}) => (
  <View style={[styles.readout, problem && { backgroundColor: tints[problem.tone] }]}>
    <View style={styles.top}>
      {figure ? <AppText variant="heading" maxFontSizeMultiplier={MAX_TEXT_SCALE}>{figure}</AppText> : null}
      {badge}
    </View>
    {problem && (
      <View role="alert" style={styles.problem}>
        <View><StatusMark tone={problem.tone} /></View>
        <AppText
          variant={problem.isShort ? 'heading' : 'small'}
          tone={problem.tone}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.words}
        >
          {problem.text}
        </AppText>
      </View>
    )}
    {hint ? <AppText variant="small" maxFontSizeMultiplier={MAX_TEXT_SCALE}>{hint}</AppText> : null}
    {children}
    {actions.length > 0 && (
      <View style={styles.actions}>
        {actions.map((action) => <Button key={action.label} kind="secondary" compact style={styles.action} {...action} />)}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  readout: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    gap: 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  top: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: space.sm,
  },
  problem: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm, paddingVertical: space.xs },
  action: { flex: 1 },
});

export default Readout;
