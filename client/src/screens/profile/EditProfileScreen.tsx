import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { profileSchema } from '@glowstep/core/contract/profile';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { LevelOptions } from '../../components/options/LevelOptions';
import { StyleChips } from '../../components/options/StyleChips';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { AppText } from '../../components/text/AppText';
import { ErrorText } from '../../components/text/ErrorText';
import { showToast } from '../../components/toast/showToast';
import { FormTextField } from '../../forms/FormTextField';
import { UnsavedChangesGuard } from '../../forms/UnsavedChangesGuard';
import { useFormValidator } from '../../forms/useFormValidator';
import { useFormatters } from '../../locales/useFormatters';
import { useCurrentUser, useUpdateProfile } from '../../services/profile';

const formSchema = profileSchema.omit(['saveHistory']);

export function EditProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { displayName, level, favouriteStyles, weightKg } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const getErrorMessage = useErrorMessage();
  const form = useFormik({
    initialValues: {
      displayName,
      level,
      favouriteStyles,
      weightKg: weightKg === null ? '' : formatNumber(weightKg),
    },
    validate: useFormValidator(formSchema),
    onSubmit: (values) =>
      updateProfile.mutate(formSchema.cast(values), {
        onSuccess: () => showToast('success', t('edit.saved')),
      }),
  });

  // Leaves only after the render that has lifted the guard.
  useEffect(() => {
    if (updateProfile.isSuccess) navigation.goBack();
  }, [updateProfile.isSuccess, navigation]);

  const footer = (
    <>
      <ErrorText message={updateProfile.error && getErrorMessage(updateProfile.error)} />
      <Button label={t('common:actions.save')} onPress={form.submitForm} isBusy={updateProfile.isPending} />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen title={t('edit.title')} hasBackButton footer={footer}>
        <FormTextField name="displayName" label={t('edit.name')} autoComplete="given-name" />
        <FormTextField
          name="weightKg"
          label={t('edit.weight')}
          hint={t('edit.weightHint')}
          inputMode="decimal"
        />
        <View className="gap-1.5">
          <AppText variant="label">{t('edit.styles')}</AppText>
          <View className="flex-row flex-wrap gap-2">
            <StyleChips
              value={form.values.favouriteStyles}
              onChange={(value) => form.setFieldValue('favouriteStyles', value)}
            />
          </View>
          <ErrorText message={form.getFieldMeta('favouriteStyles').error} />
        </View>
        <View className="gap-1.5">
          <AppText variant="label">{t('edit.level')}</AppText>
          <LevelOptions value={form.values.level} onChange={(value) => form.setFieldValue('level', value)} />
        </View>
      </Screen>
      <UnsavedChangesGuard hasChanges={form.dirty && !updateProfile.isSuccess} />
    </FormikProvider>
  );
}
