import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { AppText } from '../../components/text/AppText';
import { updatePreferences, usePreferences } from '../../preferences/preferences';
import type { ProfileStackParams, RootStackParams } from '../../routes/params';
import { useCurrentUser } from '../../services/profile';
import { SubscriptionSection } from '../paywall/SubscriptionSection';
import { AccountSection } from './AccountSection';
import { HistorySwitch } from './HistorySwitch';
import { StorageRow } from './StorageRow';

function ProfileCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation(['profile', 'common']);
  const { displayName, level, favouriteStyles } = useCurrentUser();
  const styleNames = favouriteStyles.map((style) => t(`common:style.${style}`));
  return (
    <Pressable
      role="button"
      aria-label={`${displayName}, ${t('edit.title')}`}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Card isTinted className="flex-row items-center gap-3 p-3">
        <Icon name="account-circle" size={56} />
        <View className="flex-1">
          <AppText variant="heading">{displayName}</AppText>
          <AppText variant="caption">{`${t(`common:level.${level}`)} · ${styleNames.join(', ')}`}</AppText>
        </View>
        <Icon name="chevron-right" />
      </Card>
    </Pressable>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const { navigate } = useNavigation<NavigationProp<ProfileStackParams & RootStackParams>>();
  const { isEditor } = useCurrentUser();
  const { theme, language, isSpeechEnabled } = usePreferences();
  return (
    <Screen title={t('common:tabs.ProfileTab')}>
      <OfflineNotice />
      <ProfileCard onPress={() => navigate('EditProfile')} />
      {isEditor && (
        <RowGroup>
          <Row
            icon="video-library"
            label={t('studio.label')}
            detail={t('studio.detail')}
            onPress={() => navigate('Studio')}
          />
        </RowGroup>
      )}
      <SubscriptionSection />
      <RowGroup title={t('settings')}>
        <HistorySwitch />
        <SwitchRow
          icon="record-voice-over"
          label={t('speech')}
          value={isSpeechEnabled}
          onChange={(value) => updatePreferences({ isSpeechEnabled: value })}
        />
        <Row
          icon="dark-mode"
          label={t('theme.title')}
          detail={t(`theme.${theme}`)}
          onPress={() => navigate('Appearance')}
        />
        <Row
          icon="language"
          label={t('language.title')}
          detail={t(`language.${language}`)}
          onPress={() => navigate('Language')}
        />
        <StorageRow />
      </RowGroup>
      <RowGroup title={t('about')}>
        <Row icon="privacy-tip" label={t('privacy.title')} onPress={() => navigate('Privacy')} />
        <Row icon="description" label={t('terms.title')} onPress={() => navigate('Terms')} />
        <Row icon="copyright" label={t('licences.title')} onPress={() => navigate('Licences')} />
        <Row
          icon="info"
          label={t('version')}
          trailing={<AppText color="quiet">{Constants.expoConfig?.version}</AppText>}
        />
      </RowGroup>
      <AccountSection />
    </Screen>
  );
}
