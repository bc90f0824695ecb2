import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** `buildSchema` receives the current values, for rules that depend on another field. */
export function useSchemaForm<Values extends FieldValues, Output>(
  defaultValues: Values,
  buildSchema: (values: Values) => z.ZodType<Output, NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values, context, options) =>
      zodResolver(buildSchema(values))(values, context, options),
  });
}
