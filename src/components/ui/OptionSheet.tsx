import type { ReactNode } from 'react';

import { ListCard } from './ListCard';
import { OptionRow } from './OptionRow';
import type { SelectionProps } from './SegmentedControl';
import { Sheet } from './Sheet';

interface Props<Value> extends SelectionProps<Value> {
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode {
  function handleSelect(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <ListCard role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
