import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';

interface StepperProps {
  label: string;
  value: string;
  onStep: (direction: 1 | -1) => void;
}

/** A position in time or in a sequence, with buttons that move it earlier and later. */
export function Stepper({ label, value, onStep }: StepperProps) {
  const { t } = useTranslation('studio');
  return (
    <View className="gap-1.5" role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <View className="flex-row items-center rounded-xl bg-page py-0.5">
        <IconButton icon="chevron-left" label={t('stepper.earlier', { label })} onPress={() => onStep(-1)} />
        <AppText variant="captionStrong" className="flex-1 text-center" aria-live="polite">
          {value}
        </AppText>
        <IconButton icon="chevron-right" label={t('stepper.later', { label })} onPress={() => onStep(1)} />
      </View>
    </View>
  );
}
