import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryContent } from './QueryContent';
import { Screen } from './Screen';
import { ScrollArea } from './ScrollArea';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Renders a whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/**
 * The loading and failure states of a screen whose header or footer depends on the data. A failed
 * refetch keeps `children` mounted, so a form never loses its input.
 */
export function QueryScreen<Data>({ title, query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isPending) return null;
  return (
    <Screen title={title}>
      <ScrollArea>
        <QueryContent query={query} />
      </ScrollArea>
    </Screen>
  );
}
