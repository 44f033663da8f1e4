import { useTranslation } from 'react-i18next';
import { LEVELS, type Level } from '@glowstep/core/contract/enums';
import { RadioRow } from '../rows/RadioRow';
import { RowGroup } from '../rows/RowGroup';

const LEVEL_ICONS = {
  new: 'emoji-people',
  some: 'directions-walk',
  experienced: 'sports-gymnastics',
} as const;

export function LevelOptions({ value, onChange }: { value: Level; onChange: (level: Level) => void }) {
  const { t } = useTranslation(['common', 'profile']);
  return (
    <RowGroup>
      {LEVELS.map((level) => (
        <RadioRow
          key={level}
          icon={LEVEL_ICONS[level]}
          label={t(`level.${level}`)}
          detail={t(`profile:levelDetail.${level}`)}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </RowGroup>
  );
}
