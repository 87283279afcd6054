import { createContext, use, useState } from 'react';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

export const DISCARD = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  yes: 'Discard',
  no: 'Keep editing',
};

const Ask = createContext(null);

/**
 * Gives `confirm({title, message, yes, no?, instead?, look?})`, which resolves to 'yes', to 'instead' if that second choice
 * was offered and taken, or to undefined.
 */
export const useConfirm = () => use(Ask);

export function ConfirmProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const confirm = (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve }));
  const answer = (choice) => () => {
    setQuestion(null);
    question.resolve(choice);
  };

  return (
    <Ask value={confirm}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={answer()}>
          <Text>{question.message}</Text>
          {question.instead && <Button guard title={question.instead} onPress={answer('instead')} />}
          <Button guard title={question.yes} look={question.look ?? 'danger'} onPress={answer('yes')} />
          <Button title={question.no ?? 'Go back'} look="plain" onPress={answer()} />
        </Sheet>
      )}
    </Ask>
  );
}
