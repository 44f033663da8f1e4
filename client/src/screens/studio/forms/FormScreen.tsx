import { FormikProvider, type FormikContextType } from 'formik';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Screen } from '../../../components/layout/Screen';
import { UnsavedChangesGuard } from '../../../forms/UnsavedChangesGuard';
import { isEditConflict } from '../../../services/studioRefusals';
import { ActionBar } from '../shared/ActionBar';
import { StudioNotices } from '../shared/StudioNotices';
import { useStudioMessages } from '../shared/useStudioMessages';

interface FormScreenProps<Values> {
  title: string;
  form: FormikContextType<Values>;
  mutation: { isPending: boolean; error: Error | null };
  saveLabel?: string;
  /** True once the form's content is saved or no longer needed. */
  isFinished: boolean;
  /** Called after the render that has lifted the guard, so it may leave the screen. */
  onFinished: () => void;
  children: ReactNode;
}

export function FormScreen<Values>(props: FormScreenProps<Values>) {
  const { title, form, mutation, saveLabel, isFinished, onFinished, children } = props;
  const { t } = useTranslation(['studio', 'common']);
  const { describeError } = useStudioMessages();

  const notifyFinished = useEffectEvent(onFinished);
  useEffect(() => {
    if (isFinished) notifyFinished();
  }, [isFinished]);

  function getErrorMessage(): string | null {
    if (form.submitCount > 0 && !form.isValid) return t('form.invalid');
    return isEditConflict(mutation.error) ? t('form.conflict') : describeError(mutation.error);
  }

  const footer = (
    <ActionBar errorMessage={getErrorMessage()}>
      <Button
        label={saveLabel ?? t('common:actions.save')}
        onPress={form.submitForm}
        isBusy={mutation.isPending}
      />
    </ActionBar>
  );

  return (
    <FormikProvider value={form}>
      <Screen title={title} hasBackButton width="wide" footer={footer}>
        <StudioNotices />
        {children}
      </Screen>
      <UnsavedChangesGuard hasChanges={form.dirty && !isFinished} />
    </FormikProvider>
  );
}
