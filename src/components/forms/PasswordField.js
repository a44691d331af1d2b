import { useState } from 'react';
import IconButton from '../IconButton';
import TextField from './TextField';

const PasswordField = ({
  name = 'password',
  label = 'Password',
  isNew = false,
  ...fieldProps
}) => {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      name={name}
      label={label}
      icon="lock-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
