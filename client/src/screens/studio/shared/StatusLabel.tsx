import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudioRoutineSummary } from '@glowstep/core/contract/studioResponses';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';

const STATUS_STYLES = {
  draft: { icon: 'edit-note', color: 'quiet' },
  published: { icon: 'check-circle', color: 'positive' },
  changed: { icon: 'published-with-changes', color: 'accent' },
} as const;

export function StatusLabel({ routine }: { routine: StudioRoutineSummary }) {
  const { t } = useTranslation('studio');
  const status = routine.hasUnpublishedChanges ? 'changed' : routine.status;
  const { icon, color } = STATUS_STYLES[status];
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon name={icon} size={18} color={color} />
      <AppText variant="captionStrong" className="shrink">
        {t(`status.${status}`)}
      </AppText>
    </View>
  );
}
