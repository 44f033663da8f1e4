import { FormikProvider, useFormik } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { profileSchema } from '@glowstep/core/contract/profile';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { LevelOptions } from '../../components/options/LevelOptions';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { StepBar } from '../../components/steps/StepBar';
import { AppText } from '../../components/text/AppText';
import { ErrorText } from '../../components/text/ErrorText';
import { FormTextField } from '../../forms/FormTextField';
import { useFormValidator } from '../../forms/useFormValidator';
import { useCurrentUser, useUpdateProfile } from '../../services/profile';
import { StyleTiles } from './StyleTiles';

const onboardingSchema = profileSchema.pick(['displayName', 'level', 'favouriteStyles']);

const LEVEL_STEP = 0;
const STYLES_STEP = 1;

export function OnboardingScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const { displayName, level, favouriteStyles } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const getErrorMessage = useErrorMessage();
  const [stepIndex, setStepIndex] = useState(LEVEL_STEP);
  const form = useFormik({
    initialValues: { displayName, level, favouriteStyles },
    validate: useFormValidator(onboardingSchema),
    onSubmit: (values) => updateProfile.mutate(onboardingSchema.cast(values)),
  });

  // Both steps share one route, so Android's Back would otherwise leave the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === LEVEL_STEP) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(LEVEL_STEP);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function selectStep(index: number) {
    void form.setFieldTouched('displayName');
    if (!form.errors.displayName) setStepIndex(index);
  }

  const footer =
    stepIndex === LEVEL_STEP ? (
      <Button label={t('common:actions.next')} onPress={() => selectStep(STYLES_STEP)} />
    ) : (
      <>
        <ErrorText message={updateProfile.error && getErrorMessage(updateProfile.error)} />
        <Button
          label={t('onboarding.finish')}
          onPress={form.submitForm}
          isDisabled={form.values.favouriteStyles.length === 0}
          isBusy={updateProfile.isPending}
        />
      </>
    );

  return (
    <Screen title={t('onboarding.title')} footer={footer}>
      <StepBar
        steps={[
          { label: t('onboarding.levelStep'), isDone: stepIndex > LEVEL_STEP },
          { label: t('onboarding.stylesStep') },
        ]}
        currentIndex={stepIndex}
        onSelect={selectStep}
      />
      {stepIndex === LEVEL_STEP ? (
        <FormikProvider value={form}>
          <FormTextField name="displayName" label={t('onboarding.nameQuestion')} autoComplete="given-name" />
          <View className="gap-1.5">
            <AppText variant="label">{t('onboarding.levelQuestion')}</AppText>
            <LevelOptions
              value={form.values.level}
              onChange={(value) => form.setFieldValue('level', value)}
            />
          </View>
        </FormikProvider>
      ) : (
        <View className="gap-3">
          <View>
            <AppText variant="heading">{t('onboarding.stylesQuestion')}</AppText>
            <AppText color="quiet">{t('onboarding.stylesHint')}</AppText>
          </View>
          <StyleTiles
            value={form.values.favouriteStyles}
            onChange={(value) => form.setFieldValue('favouriteStyles', value)}
          />
        </View>
      )}
    </Screen>
  );
}
