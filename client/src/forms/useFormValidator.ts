import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ValidationError, type AnyObjectSchema } from 'yup';
import type { FieldIssue } from '@glowstep/core/contract/errors';
import { getFieldIssues } from '@glowstep/core/contract/fields';

/** Returns a function that translates field issues, from a schema or from the API, into Formik errors. */
export function useIssueTranslator(): (issues: Record<string, FieldIssue>) => Record<string, string> {
  const { t } = useTranslation('validation');
  return (issues) =>
    Object.fromEntries(
      Object.entries(issues).map(([path, { key, values }]) => [
        path,
        t(key as ParseKeys<'validation'>, { replace: values }),
      ]),
    );
}

/** Formik's `validate` for a contract schema. */
export function useFormValidator(schema: AnyObjectSchema): (values: object) => Record<string, string> {
  const translateIssues = useIssueTranslator();
  return (values) => {
    try {
      schema.validateSync(values, { abortEarly: false });
      return {};
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return translateIssues(getFieldIssues(error));
    }
  };
}
