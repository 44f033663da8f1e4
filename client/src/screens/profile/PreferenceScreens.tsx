import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { RadioRow } from '../../components/rows/RadioRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { AppText } from '../../components/text/AppText';
import {
  LANGUAGE_CHOICES,
  THEME_CHOICES,
  updatePreferences,
  usePreferences,
} from '../../preferences/preferences';

const THEME_ICONS = { system: 'brightness-auto', light: 'light-mode', dark: 'dark-mode' } as const;

export function AppearanceScreen() {
  const { t } = useTranslation('profile');
  const preferences = usePreferences();
  return (
    <Screen title={t('theme.title')} hasBackButton>
      <RowGroup>
        {THEME_CHOICES.map((theme) => (
          <RadioRow
            key={theme}
            icon={THEME_ICONS[theme]}
            label={t(`theme.${theme}`)}
            isSelected={theme === preferences.theme}
            onPress={() => updatePreferences({ theme })}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="quiet">
        {t('theme.hint')}
      </AppText>
    </Screen>
  );
}

export function LanguageScreen() {
  const { t } = useTranslation('profile');
  const preferences = usePreferences();
  return (
    <Screen title={t('language.title')} hasBackButton>
      <RowGroup>
        {LANGUAGE_CHOICES.map((language) => (
          <RadioRow
            key={language}
            label={t(`language.${language}`)}
            isSelected={language === preferences.language}
            onPress={() => updatePreferences({ language })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
