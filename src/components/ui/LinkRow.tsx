import type { ComponentProps, ReactNode } from 'react';

import { IconTile, type ColoredIcon } from './IconTile';
import { ListRow } from './ListRow';

interface Props extends ComponentProps<typeof ListRow>, Partial<ColoredIcon> {
  onPress: () => void;
}

/** A row that opens something, with a chevron and an optional icon tile. */
export function LinkRow({ icon, color = 'accent', ...props }: Props): ReactNode {
  return (
    <ListRow
      leading={icon && <IconTile icon={icon} color={color} />}
      trailingIcon="chevron-forward"
      {...props}
    />
  );
}
