import type { ReactNode } from 'react';

import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ isSelected, ...props }: Props): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailingIcon={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      {...props}
    />
  );
}
