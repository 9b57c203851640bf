import SwitchRow from '../../../components/controls/SwitchRow';
import Card from '../../../components/layout/Card';
import useText from '../../../i18n/useText';
import EitherQuestion from './EitherQuestion';
import SizeQuestion from './SizeQuestion';
import WordsQuestion, { WORD_CHOICES } from './WordsQuestion';

/** Asks what a file leaves open. A question stays once it is answered, so that the answer can be changed. */
const Questions = ({ preview: { questions, concerns }, choices, onChoose }) => {
  const { t } = useText();
  return (
    <>
      {questions.filter(({ word, isSettled }) => !word && !isSettled).map((question) => (
        <EitherQuestion
          key={question.choice}
          question={question}
          answer={choices[question.choice] ?? question.answer}
          onAnswer={(answer) => onChoose({ [question.choice]: answer })}
        />
      ))}
      {concerns.rowsAreCorners > 0 && (
        <Card>
          <SwitchRow
            label={t('questions.rowsAreCorners.label')}
            hint={t('questions.rowsAreCorners.hint', { count: concerns.rowsAreCorners })}
            value={Boolean(choices.rowsAreCorners)}
            onChange={(rowsAreCorners) => onChoose({ rowsAreCorners })}
          />
        </Card>
      )}
      {concerns.size > 0 && (
        <SizeQuestion
          count={concerns.size}
          size={choices.size}
          unit={choices.unit ?? choices.defaultUnit}
          onAnswer={(size) => onChoose({ size })}
        />
      )}
      {WORD_CHOICES.map((choice) => (
        <WordsQuestion
          key={choice}
          choice={choice}
          questions={questions.filter((question) => question.choice === choice)}
          answers={choices[choice]}
          onAnswer={(answers) => onChoose({ [choice]: answers })}
        />
      ))}
    </>
  );
};

export default Questions;
