import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useMessages } from '@/i18n/LocaleProvider';

import { EmptyState } from './EmptyState';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children?: (data: Data) => ReactNode;
}

/** Renders nothing until the first result, so that no zero or empty state flashes. */
export function QueryContent<Data>({ query, children }: Props<Data>): ReactNode {
  const { common } = useMessages();

  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        color="negative"
        {...common.readFailure}
        action={{ label: common.retry, onPress: () => void query.refetch() }}
      />
    );
  }
  return query.isPending ? null : children?.(query.data);
}
