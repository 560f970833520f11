import type { ReactNode } from 'react';

import { MAX_NOTE_LENGTH } from '@/utils/text';

import { Input, type InputProps } from './Input';

export function SearchInput(props: InputProps): ReactNode {
  return (
    <Input
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={MAX_NOTE_LENGTH}
      {...props}
    />
  );
}
