import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/field-props';
import { TileGroup } from '@/components/form/TileGroup';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMessages } from '@/i18n/LocaleProvider';

import type { Lookup, LookupKind } from '../schema';
import { AddLookupSheet } from './AddLookupSheet';
import { LookupAvatar } from './LookupAvatar';

interface Props<Input extends FieldValues, Output> extends Omit<
  FieldProps<Input, Output>,
  'label'
> {
  kind: LookupKind;
  lookups: readonly Lookup[];
  onSelect?: (lookupId: string) => void;
}

/** Picks a platform or a category, or adds one inline. */
export function LookupField<Input extends FieldValues, Output>({
  control,
  name,
  kind,
  lookups,
  onSelect,
}: Props<Input, Output>): ReactNode {
  const { label, add } = useMessages().lookups[kind];
  const { field, fieldState } = useController({ control, name });
  // An existing record keeps its archived lookup as a choice.
  const [initialId] = useState<string>(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const addAction = { label: add, onPress: () => setIsSheetOpen(true) };
  const choices = lookups.filter((lookup) => !lookup.archived || lookup.id === initialId);
  const options = choices.map((lookup) => ({
    value: lookup.id,
    label: lookup.name,
    icon: <LookupAvatar lookup={lookup} size="small" isPlain />,
  }));

  function handleChange(lookupId: string): void {
    field.onChange(lookupId);
    onSelect?.(lookupId);
  }

  return (
    <>
      <SectionHeader title={label} action={options.length > 0 ? addAction : undefined} />
      <Field errorMessage={fieldState.error?.message}>
        {options.length > 0 ? (
          <TileGroup label={label} options={options} value={field.value} onChange={handleChange} />
        ) : (
          <Button variant="secondary" size="medium" {...addAction} />
        )}
      </Field>
      {isSheetOpen && (
        <AddLookupSheet
          kind={kind}
          activeLookups={choices}
          onAdded={handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
