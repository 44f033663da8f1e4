import type { UseMutationResult } from '@tanstack/react-query';
import { setIn, useFormik, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AnyObjectSchema } from 'yup';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { useFormValidator } from '../../../forms/useFormValidator';
import type { FormSubmission } from '../../../services/studioChanges';
import { isEditConflict } from '../../../services/studioRefusals';
import { mergeEdits } from './mergeEdits';

interface StudioFormOptions<Values, Input> {
  /** What the server holds at `revision`, as form values. */
  savedValues: Values;
  revision: number;
  schema: AnyObjectSchema;
  mutation: UseMutationResult<StudioRoutine, Error, FormSubmission<Input>>;
  toInput(values: Values): Input;
}

/**
 * A Formik form over data that other editors and the worker change too. Fields that were not edited follow
 * the server. Saving over another editor's change is refused once, and succeeds when it is repeated.
 */
export function useStudioForm<Values extends FormikValues, Input>(options: StudioFormOptions<Values, Input>) {
  const { savedValues, revision, schema, mutation, toInput } = options;
  const findErrors = useFormValidator(schema);
  const [baseRevision, setBaseRevision] = useState(revision);

  const form = useFormik({
    initialValues: savedValues,
    // Formik nests errors as it nests values.
    validate: (values) =>
      Object.entries(findErrors(values)).reduce(
        (errors, [path, message]) => setIn(errors, path, message),
        {},
      ),
    onSubmit: (values) => {
      const submittedRevision = isEditConflict(mutation.error) ? revision : baseRevision;
      setBaseRevision(submittedRevision);
      mutation.mutate({ data: toInput(values), revision: submittedRevision });
    },
  });
  if (!form.dirty && baseRevision !== revision) setBaseRevision(revision);

  const adoptSavedValues = useEffectEvent(() => {
    const mergedValues = mergeEdits(form.initialValues, form.values, savedValues);
    form.resetForm({ values: savedValues, touched: form.touched, submitCount: form.submitCount });
    void form.setValues(mergedValues);
  });
  const savedJson = JSON.stringify(savedValues);
  useEffect(() => adoptSavedValues(), [savedJson]);

  return form;
}
