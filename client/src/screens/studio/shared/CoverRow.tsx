import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { StudioRoutineSummary } from '@glowstep/core/contract/studioResponses';
import { Icon } from '../../../components/icons/Icon';
import { Cover } from '../../../components/routines/Cover';
import { AppText } from '../../../components/text/AppText';
import { formatDuration } from '../../../locales/formatDuration';
import { Hint } from './Section';

interface CoverRowProps {
  routine: StudioRoutineSummary;
  label: string;
  onPress: () => void;
  /** A further line beneath the facts. */
  children?: ReactNode;
}

/** A routine's cover and main facts, as a button. */
export function CoverRow({ routine, label, onPress, children }: CoverRowProps) {
  const { t } = useTranslation(['studio', 'common']);
  const { coverUrl, style, difficulty, isFree, chapterCount, durationMs } = routine;
  const contentFacts = [
    t('facts.chapters', { count: chapterCount }),
    chapterCount > 0 && formatDuration(durationMs),
    isFree && t('facts.free'),
  ];
  return (
    <Pressable role="button" onPress={onPress} className="flex-row items-center gap-3 active:opacity-60">
      <Cover coverUrl={coverUrl} className="h-20 w-16 rounded-lg" />
      <View className="flex-1">
        <AppText variant="label">{label}</AppText>
        <Hint>{`${t(`common:style.${style}`)} · ${t(`common:difficulty.${difficulty}`)}`}</Hint>
        <Hint>{contentFacts.filter(Boolean).join(' · ')}</Hint>
        {children}
      </View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
