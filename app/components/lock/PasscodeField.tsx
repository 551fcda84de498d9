import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {PASSCODE_LENGTH} from '../../domain/lock';
import {spacing} from '../../styles/metrics';
import {TextField} from '../TextField';

interface PasscodeFieldProps {
  label: string;
  error?: string;
  /** Called on the last digit, after which the field is empty again. */
  onComplete: (passcode: string) => void;
}

export function PasscodeField({onComplete, ...fieldProps}: PasscodeFieldProps) {
  const [digits, setDigits] = useState('');

  const changeText = (text: string) => {
    const nextDigits = text.replace(/\D/g, '');
    const isComplete = nextDigits.length === PASSCODE_LENGTH;
    setDigits(isComplete ? '' : nextDigits);
    if (isComplete) {
      onComplete(nextDigits);
    }
  };

  return (
    <TextField
      {...fieldProps}
      value={digits}
      onChangeText={changeText}
      keyboardType="number-pad"
      maxLength={PASSCODE_LENGTH}
      autoComplete="off"
      secureTextEntry
      autoFocus
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    textAlign: 'center',
    fontSize: 28,
    letterSpacing: spacing.md,
  },
});
