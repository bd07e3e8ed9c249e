import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  get,
  type Path,
  type PathValue,
  type Resolver,
  useForm,
} from 'react-hook-form';
import { z } from 'zod';
import { ApiFailure } from '../api/failure';
import { confirm } from '../components/Dialog';
import { showFailure, showToast } from '../components/Toast';
import { problemText } from '../i18n/failureText';
import { useFormText } from '../i18n/text/form';
import { useAction } from './useAction';

interface FormOptions<Values, Schema extends z.ZodType, Result> {
  /** The endpoint's body: the form checks what the server will check. */
  schema: Schema;
  /** Values are held as typed, under the body's field names. */
  defaults: Values;
  toBody: (values: Values) => z.input<Schema>;
  send: (body: z.input<Schema>) => Promise<Result>;
  /** Runs once the form no longer holds the screen, so it may navigate away. */
  onSaved: (result: Result) => void;
  /** Returns true for a failure that it has dealt with. */
  onFailure?: (error: Error) => boolean;
  /** Goes back to `defaults` after a save, for a form that stays on screen to add another. */
  startsOver?: boolean;
}

export interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface ApiForm<Values> {
  values: Values;
  field<Name extends keyof Values & string>(name: Name): BoundField<Values[Name]>;
  /** For a `TextField`. */
  text(name: keyof Values & string): {
    value: string;
    onChangeText: (typed: string) => void;
    error?: string;
  };
  /** For a part of a list, such as `stops.1`. */
  errorAt(path: string): string | undefined;
  submit(): void;
  /** Lets go of what was typed, and then runs `leave`, which may navigate without a question. */
  release(leave: () => void): void;
  busy: boolean;
}

/** A form that shows each refusal at its field, keeps what was typed, and asks before losing it. */
export function useApiForm<Values extends FieldValues, Schema extends z.ZodType, Result>(
  options: FormOptions<Values, Schema, Result>,
): ApiForm<Values> {
  const { schema, defaults, toBody, send, onSaved, onFailure, startsOver } = options;
  const t = useFormText();
  const navigation = useNavigation();
  const checked = z.preprocess(toBody, schema) as unknown as z.ZodType<Values, Values>;
  const form = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver: zodResolver(checked, undefined, { raw: true }) as Resolver<Values>,
  });
  const values = form.watch();
  const { errors, isDirty, isSubmitted } = form.formState;

  const [saved, setSaved] = useState<{ finish: () => void }>();
  useEffect(() => saved?.finish(), [saved]);
  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('discardTitle'),
      yes: t('discard'),
      no: t('keepEditing'),
      danger: true,
    };
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  const release = (finish: () => void): void => {
    form.reset(startsOver ? defaults : form.getValues());
    setSaved({ finish });
  };
  const action = useAction(send, {
    onSuccess: (result) => release(() => onSaved(result)),
    onError: (error) => {
      if (onFailure?.(error)) return;
      for (const [path, message] of Object.entries(
        error instanceof ApiFailure ? error.fields : {},
      )) {
        form.setError(path as Path<Values>, { message });
      }
      showFailure(error);
    },
  });

  const errorAt = (path: string): string | undefined => {
    const error = get(errors, path) as FieldError | undefined;
    const tag = error?.message ?? error?.root?.message;
    return tag && problemText(tag);
  };
  const field: ApiForm<Values>['field'] = (name) => ({
    value: values[name],
    error: errorAt(name),
    onChange: (value) => {
      form.setValue(name as string as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
      if (isSubmitted) void form.trigger();
    },
  });
  const submit = form.handleSubmit(
    (typed) => action.mutate(toBody(typed)),
    // The field at fault may be scrolled out of view.
    () => showToast(t('checkFields'), 'bad'),
  );
  return {
    values,
    field,
    errorAt,
    text: (name) => {
      const { value, onChange, error } = field(name);
      return { value, error, onChangeText: onChange as (typed: string) => void };
    },
    submit: () => void submit().catch(showFailure),
    release,
    busy: action.isPending,
  };
}
