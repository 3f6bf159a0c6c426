import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentType, type ReactElement, use, useEffect } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { SheetContext } from '../overlays/sheet-stack';

/** A form whose fields hold what was typed. In a sheet, closing it with changes asks first. */
export function useTypedForm<Typed extends FieldValues, Values>(
  rules: z.ZodType<Values, Typed>,
  initial: DefaultValues<Typed>,
): UseFormReturn<Typed, unknown, Values> {
  // The form object is mutable, which the compiler's memoising would hide.
  'use no memo';
  const form = useForm<Typed, unknown, Values>({
    resolver: zodResolver(rules),
    defaultValues: initial,
  });
  const { isDirty } = form.formState;
  const sheet = use(SheetContext);
  useEffect(() => sheet?.setHasUnsavedInput(isDirty), [sheet, isDirty]);
  return form;
}

interface Bindable {
  value: unknown;
  onChange(value: never): void;
}

type BoundProps<Typed extends FieldValues, Values, Props> = {
  as: ComponentType<Props>;
  control: Control<Typed, unknown, Values>;
  name: FieldPath<Typed>;
} & Omit<NoInfer<Props>, 'value' | 'onChange' | 'error'>;

/** Ties a field to a form: `<Bound as={DateField} control={control} name="date" label={…} />`. */
export function Bound<Typed extends FieldValues, Values, Props extends Bindable>({
  as: Field,
  control,
  name,
  ...props
}: BoundProps<Typed, Values, Props>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref } = field;
  const bound = { ...props, value, onChange, ref, error: fieldState.error?.message };
  return <Field {...(bound as unknown as Props)} />;
}
