import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { layout } from '../layout';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { closeSheet, openSheet } from './sheet';

interface Question {
  title: string;
  detail: string;
  /** The label of the button that goes ahead. */
  verb: string;
  /** What must be typed first. */
  typed?: string;
  onConfirm: () => unknown;
}

export const confirm = (question: Question): void =>
  openSheet(question.title, <Confirmation {...question} />);

function Confirmation({ detail, verb, typed = '', onConfirm }: Question): ReactNode {
  const [answer, setAnswer] = useState('');
  return (
    <View style={[layout.gutter, layout.stack]}>
      <Text tone="muted">{detail}</Text>
      {typed !== '' && (
        <TextField
          label={`Type ${typed} to confirm`}
          value={answer}
          onChangeText={setAnswer}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Button
        label={verb}
        kind="danger"
        disabled={answer.trim().toLowerCase() !== typed}
        onPress={async () => {
          await onConfirm();
          closeSheet();
        }}
      />
      <Button label="Cancel" kind="quiet" onPress={closeSheet} />
    </View>
  );
}
