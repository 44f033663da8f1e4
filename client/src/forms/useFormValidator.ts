import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ValidationError, type AnyObjectSchema } from 'yup';
import { getFieldIssues } from '@glowstep/core/contract/fields';

/** Formik's `validate` for a contract schema, with translated messages. */
export function useFormValidator(schema: AnyObjectSchema): (values: object) => Record<string, string> {
  const { t } = useTranslation('validation');
  return (values) => {
    try {
      schema.validateSync(values, { abortEarly: false });
      return {};
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const messages = Object.entries(getFieldIssues(error)).map(([path, issue]) => [
        path,
        t(issue.key as ParseKeys<'validation'>, { replace: issue.values }),
      ]);
      return Object.fromEntries(messages);
    }
  };
}
