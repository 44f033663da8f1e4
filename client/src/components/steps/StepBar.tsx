import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';

export interface Step {
  label: string;
  isDone?: boolean;
}

interface StepBarProps {
  steps: Step[];
  currentIndex?: number;
  /** Makes the steps selectable. */
  onSelect?: (index: number) => void;
}

function Connector({ fromStep, isVisible }: { fromStep?: Step; isVisible: boolean }) {
  return (
    <View
      className={`h-1 flex-1 ${fromStep?.isDone ? 'bg-positive' : 'bg-line'} ${isVisible ? '' : 'opacity-0'}`}
    />
  );
}

function StepMarker({ number, isCurrent, isDone }: { number: number; isCurrent: boolean; isDone?: boolean }) {
  const backgroundClassName = isDone ? 'bg-positive' : 'bg-tint';
  return (
    <View
      className={`mx-1.5 h-8 w-8 items-center justify-center rounded-full border-page ${isCurrent ? 'bg-action' : backgroundClassName}`}
    >
      {isDone ? (
        <Icon name="check" size={20} color={isCurrent ? 'white' : 'page'} />
      ) : (
        <AppText variant="captionStrong" color={isCurrent ? 'white' : 'ink'} maxFontSizeMultiplier={1.3}>
          {number}
        </AppText>
      )}
    </View>
  );
}

export function StepBar({ steps, currentIndex, onSelect }: StepBarProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row" role={onSelect ? 'tablist' : undefined}>
      {steps.map((step, index) => {
        const content = (
          <>
            <View className="flex-row items-center" aria-hidden>
              <Connector fromStep={steps[index - 1]} isVisible={index > 0} />
              <StepMarker number={index + 1} isCurrent={index === currentIndex} isDone={step.isDone} />
              <Connector fromStep={step} isVisible={index < steps.length - 1} />
            </View>
            <AppText variant="captionStrong" className="text-center" maxFontSizeMultiplier={1.3}>
              {step.label}
            </AppText>
          </>
        );
        if (!onSelect)
          return (
            <View key={step.label} className="flex-1 gap-1">
              {content}
            </View>
          );
        return (
          <Pressable
            key={step.label}
            role="tab"
            aria-selected={index === currentIndex}
            aria-label={step.isDone ? t('steps.done', { label: step.label }) : step.label}
            onPress={() => onSelect(index)}
            className="flex-1 gap-1 active:opacity-70"
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}
