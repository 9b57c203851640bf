import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/display/AppText';
import TextField from '../../../components/fields/TextField';
import useText from '../../../i18n/useText';
import { readTypedNumber } from '../../../plots/formats/values/typed';
import { space } from '../../../themes/theme';

/** One size for the `count` points that have none. */
const SizeQuestion = ({
  count, size, unit = 'ha', onAnswer,
}) => {
  const { t } = useText();
  const [typed, setTyped] = useState(String(size ?? ''));
  const change = (next) => {
    setTyped(next);
    const number = readTypedNumber(next);
    const nextSize = number > 0 ? number : null;
    if (nextSize !== (size ?? null)) onAnswer(nextSize);
  };
  // "0" and "0." are on the way to a size.
  const isWrong = typed.trim() !== '' && !(readTypedNumber(typed) >= 0);
  return (
    <TextField
      label={t('questions.size.label')}
      hint={t('questions.size.hint', { count })}
      error={isWrong ? t('messages.size-invalid') : null}
      inputMode="decimal"
      value={typed}
      onChangeText={change}
      trailing={<AppText tone="muted" style={styles.unit}>{t(`unitSymbols.${unit}`)}</AppText>}
    />
  );
};

const styles = StyleSheet.create({
  unit: { paddingRight: space.md },
});

export default SizeQuestion;
