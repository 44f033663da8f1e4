import { Image } from 'expo-image';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { codeRequestSchema } from '@glowstep/core/contract/auth';
import { PRACTICE_MODES } from '@glowstep/core/contract/enums';
import welcomeImage from '../../../assets/images/welcome.jpg';
import { Button } from '../../components/buttons/Button';
import { Icon } from '../../components/icons/Icon';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { StepBar } from '../../components/steps/StepBar';
import { AppText } from '../../components/text/AppText';
import { ErrorText } from '../../components/text/ErrorText';
import { FormTextField } from '../../forms/FormTextField';
import { useFormValidator } from '../../forms/useFormValidator';
import { useLanguage } from '../../locales/i18n';
import type { RootScreenProps } from '../../routes/params';
import { useRequestCode } from '../../services/auth';
import { LegalLinks } from '../legal/LegalLinks';
import { PlatformSignInButtons } from '../platformSignIn/PlatformSignInButtons';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const form = useFormik({
    initialValues: { email: '' },
    validate: useFormValidator(codeRequestSchema),
    onSubmit(values) {
      const request = codeRequestSchema.cast({ ...values, language });
      requestCode.mutate(request, {
        onSuccess: () => navigation.navigate('CodeEntry', { email: request.email }),
      });
    },
  });

  return (
    <HeroScreen
      heroShare={0.31}
      hero={
        <Image
          source={welcomeImage}
          accessibilityLabel={t('welcome.picture')}
          contentPosition="top"
          style={{ flex: 1 }}
        />
      }
    >
      <View className="items-center gap-1">
        <AppText variant="title">{t('common:appName')}</AppText>
        <AppText className="text-center">{t('welcome.tagline')}</AppText>
      </View>
      <View className="gap-1">
        <StepBar steps={PRACTICE_MODES.map((mode) => ({ label: t(`common:mode.${mode}`) }))} />
        <AppText variant="caption" color="quiet" className="text-center">
          {t('welcome.method')}
        </AppText>
      </View>
      <FormikProvider value={form}>
        <View className="gap-2.5">
          <FormTextField
            name="email"
            label={t('welcome.email')}
            isLabelHidden
            placeholder={t('welcome.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={form.submitForm}
          />
          <ErrorText message={requestCode.error && getErrorMessage(requestCode.error)} />
          <Button label={t('welcome.sendCode')} onPress={form.submitForm} isBusy={requestCode.isPending} />
        </View>
      </FormikProvider>
      <PlatformSignInButtons />
      <View>
        <View className="flex-row items-center justify-center gap-1">
          <Icon name="lock" size={15} color="quiet" />
          <AppText variant="caption" color="quiet" className="shrink">
            {t('welcome.privacy')}
          </AppText>
        </View>
        <LegalLinks />
      </View>
    </HeroScreen>
  );
}
