import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { AppText } from '../../../components/text/AppText';
import { Hint } from './Section';

interface ProgressRowProps {
  label: string;
  detail: string;
  /** 0–1 */
  progress: number;
  onCancel?: () => void;
}

export function ProgressRow({ label, detail, progress, onCancel }: ProgressRowProps) {
  const { t } = useTranslation(['studio', 'common']);
  const percent = Math.floor(progress * 100);
  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-3">
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
        <AppText variant="captionStrong" color="quiet" aria-hidden>
          {t('percent', { percent })}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View className="h-2 min-w-[8px] rounded-full bg-action" style={{ width: `${percent}%` }} />
      </View>
      <Hint>{detail}</Hint>
      {onCancel && (
        <Button variant="text" icon="close" label={t('common:actions.cancel')} onPress={onCancel} />
      )}
    </View>
  );
}
