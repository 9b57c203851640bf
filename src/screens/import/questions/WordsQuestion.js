import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/controls/Button';
import AppText from '../../../components/display/AppText';
import { coveredCommodityOptions, unitOptions } from '../../../components/fields/choices';
import CountryField from '../../../components/fields/CountryField';
import SelectField from '../../../components/fields/SelectField';
import useText from '../../../i18n/useText';
import { excerpt } from '../../../plots/words';
import { space } from '../../../themes/theme';

const WORDS_AT_FIRST = 3;
const WORDS_AT_A_TIME = 20;

/** The field in which each choice's words get their meaning. */
const KINDS = {
  words: { Field: SelectField, optionsOf: coveredCommodityOptions },
  countryWords: { Field: CountryField },
  unitWords: { Field: SelectField, optionsOf: unitOptions },
};

export const WORD_CHOICES = Object.keys(KINDS);

/** The unknown words of a column, the commonest first, each with a field for its meaning. */
const WordsQuestion = ({
  choice, questions, answers = {}, onAnswer,
}) => {
  const { t } = useText();
  const [shown, setShown] = useState(WORDS_AT_FIRST);
  if (questions.length === 0) return null;

  const { Field, optionsOf } = KINDS[choice];
  const commonest = questions.slice().sort((a, b) => b.count - a.count).slice(0, shown);
  const assign = (word, meaning) => onAnswer({ ...answers, [word]: meaning });
  return (
    <View style={styles.words}>
      <View>
        <AppText role="heading" aria-level={2} variant="heading">{t(`questions.${choice}.title`)}</AppText>
        <AppText variant="small" tone="muted">{t(`questions.${choice}.intro`)}</AppText>
      </View>
      {commonest.map(({ word, count, answer }) => (
        <Field
          key={word}
          label={t('questions.meaningOf', { word: excerpt(word) })}
          hint={t('import.rows', { count })}
          placeholder={t(`questions.${choice}.none`)}
          options={optionsOf?.(t)}
          value={Object.hasOwn(answers, word) ? answers[word] : answer}
          onChange={(meaning) => assign(word, meaning)}
        />
      ))}
      {questions.length > shown && (
        <Button
          kind="secondary"
          compact
          label={t('questions.moreWords', { count: questions.length - shown })}
          onPress={() => setShown(shown + WORDS_AT_A_TIME)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  words: { gap: space.md },
});

export default WordsQuestion;
