import { StyleSheet, Text } from 'react-native';
import { colors, type } from '../../themes/theme';

/** Text in one of the theme's `type` variants and `colors` tones. */
const AppText = ({
  variant = 'body', tone = 'text', center = false, style, children, ...props
}) => (
  <Text style={[variants[variant], tones[tone], center && styles.center, style]} {...props}>{children}</Text>
);

const variants = StyleSheet.create(type);
const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
});

export default AppText;
