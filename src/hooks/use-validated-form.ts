import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

import { useExclusiveAction, type ExclusiveAction } from './use-exclusive-action';

// `watch` and `formState` are omitted because they go stale under React Compiler. Components read
// `control` with useController, useWatch and useFormState.
type FormMethods<Input extends FieldValues, Output> = Pick<
  UseFormReturn<Input, unknown, Output>,
  'control' | 'getValues' | 'reset' | 'setError' | 'setFocus' | 'setValue'
>;

export interface ValidatedForm<Input extends FieldValues, Output>
  extends FormMethods<Input, Output>, ExclusiveAction {
  /** Shows inline errors, or runs `onValid` with the parsed values as an exclusive action. */
  submitForm: (onValid: (values: Output) => Promise<void>) => void;
}

/** A form in which every field holds text that parses into the value of the same name. */
export type TextForm<Values> = ValidatedForm<Record<keyof Values, string>, Values>;

export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: NoInfer<Input & DefaultValues<Input>>,
): ValidatedForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isRunning, runAction } = useExclusiveAction();

  return {
    ...form,
    isRunning,
    runAction,
    submitForm: (onValid) => runAction(form.handleSubmit(onValid)),
  };
}
