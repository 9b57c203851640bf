import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/controls/Chip';
import AppText from '../../../components/display/AppText';
import Card from '../../../components/layout/Card';
import useText from '../../../i18n/useText';
import { space } from '../../../themes/theme';
import PlaceOnMap from './PlaceOnMap';

const placeInWords = ([longitude, latitude], { t, number }) => [
  t(`import.place.${latitude < 0 ? 'south' : 'north'}`, { degrees: number(Math.abs(latitude), 2) }),
  t(`import.place.${longitude < 0 ? 'west' : 'east'}`, { degrees: number(Math.abs(longitude), 2) }),
].join(',\n');

// At noon where the user is, so that no time zone shows the day before.
const dayInWords = (time, { date }) => date(`${new Date(time).toISOString().slice(0, 10)}T12:00`);

// Never with three digits after a mark, which is what is in doubt.
const sizeInWords = (size, { t, number }) => (
  size < 1000 ? t('questions.decimalMark.about', { size: number(size, 2) }) : String(size)
);

const ORDER = { words: 'pairOrder', inWords: placeInWords, isPlace: true };

/** For each choice, the key of its `words`, and how to say what the example means under an answer. */
const KINDS = {
  pairOrder: ORDER,
  pointOrder: ORDER,
  letterO: { words: 'letterO', inWords: () => null },
  decimalMark: { words: 'decimalMark', inWords: sizeInWords },
  dateOrder: { words: 'dateOrder', inWords: dayInWords },
};

/** A question with two answers, each shown with what it makes of the first cell in doubt. */
const EitherQuestion = ({ question, answer, onAnswer }) => {
  const text = useText();
  const { words, inWords, isPlace } = KINDS[question.choice];
  const { header, example, count } = question;
  const title = text.t(`questions.${words}.title`);
  return (
    <Card title={title}>
      <AppText variant="small">{text.t('questions.where', { header, example, count })}</AppText>
      <View role="group" aria-label={`${title} ${header}`} style={styles.answers}>
        {Object.entries(question.readings).map(([value, reading]) => (
          <View key={value} style={styles.answer}>
            {isPlace && <PlaceOnMap place={reading} label={inWords(reading, text)} />}
            <Chip
              label={text.t(`questions.${words}.${value}`)}
              detail={inWords(reading, text)}
              selected={value === answer}
              onPress={() => onAnswer(value)}
              style={styles.chip}
            />
          </View>
        ))}
      </View>
      {!answer && <AppText variant="small" tone="error">{text.t(`questions.${words}.waiting`)}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1, gap: space.xs },
  chip: { flexGrow: 1, paddingVertical: space.xs, paddingHorizontal: space.xs },
});

export default EitherQuestion;
