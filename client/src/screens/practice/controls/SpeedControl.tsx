import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/options/SegmentedControl';
import { useFormatters } from '../../../locales/useFormatters';
import { practiceActions } from '../../../store/practiceSlice';
import { useEngine, usePracticeField } from '../PracticeContext';

export function SpeedControl({ tempos, className }: { tempos: number[]; className?: string }) {
  const { t } = useTranslation('practice');
  const { formatTempo } = useFormatters();
  const { sendAction } = useEngine();
  return (
    <SegmentedControl
      label={t('controls.speed')}
      options={tempos}
      getOptionLabel={formatTempo}
      value={usePracticeField('tempo')}
      onChange={(tempo) => sendAction(practiceActions.setTempo(tempo))}
      className={className}
    />
  );
}
