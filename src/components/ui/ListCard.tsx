import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { Card, type CardProps } from './Card';

/** A card of rows, with a divider between each pair. */
export function ListCard({ children, ...props }: Omit<CardProps, 'style'>): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
