import { useState, type ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { SelectionProps } from '@/components/ui/SegmentedControl';

interface Props<Value> extends SelectionProps<Value> {
  subtitle?: string;
}

export function SelectRow<Value extends string | number>({
  subtitle,
  ...selection
}: Props<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);

  return (
    <>
      <LinkRow
        title={selection.label}
        subtitle={subtitle}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...selection} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
