import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import type { FieldProps } from '@/components/form/field-props';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';

import type { Lookup, LookupKind } from '../schema';
import { AddLookupSheet } from './AddLookupSheet';
import { LookupTile } from './LookupTile';

interface Props<Input extends FieldValues, Output> extends Omit<
  FieldProps<Input, Output>,
  'label'
> {
  kind: LookupKind;
  lookups: readonly Lookup[];
}

/** Picks a platform or a category, or adds one inline. */
export function LookupField<Input extends FieldValues, Output>({
  control,
  name,
  kind,
  lookups,
}: Props<Input, Output>): ReactNode {
  const messages = useMessages();
  const { field, fieldState } = useController({ control, name });
  // An existing record keeps its archived lookup as a choice.
  const [initialId] = useState<string>(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { label, add } = messages.lookups[kind];
  const addAction = { label: add, onPress: () => setIsSheetOpen(true) };
  const choices = lookups.filter((lookup) => !lookup.archived || lookup.id === initialId);

  return (
    <>
      <SectionHeader title={label} action={choices.length > 0 ? addAction : undefined} />
      <Field errorMessage={fieldState.error?.message}>
        {choices.length > 0 ? (
          <View role="radiogroup" aria-label={label} style={styles.tiles}>
            {choices.map((lookup) => (
              <LookupTile
                key={lookup.id}
                lookup={lookup}
                isSelected={lookup.id === field.value}
                onPress={() => field.onChange(lookup.id)}
              />
            ))}
          </View>
        ) : (
          <Button variant="secondary" size="medium" {...addAction} />
        )}
      </Field>
      {isSheetOpen && (
        <AddLookupSheet
          kind={kind}
          activeLookups={choices}
          onAdded={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
