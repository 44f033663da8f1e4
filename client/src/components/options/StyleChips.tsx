import { useTranslation } from 'react-i18next';
import { STYLES, type Style } from '@glowstep/core/contract/enums';
import { Chip } from './Chip';
import { toggleItem } from './toggleItem';

/** One chip a style, for a multiple choice. The parent lays them out. */
export function StyleChips({ value, onChange }: { value: Style[]; onChange: (styles: Style[]) => void }) {
  const { t } = useTranslation();
  return STYLES.map((style) => (
    <Chip
      key={style}
      label={t(`style.${style}`)}
      isSelected={value.includes(style)}
      onPress={() => onChange(toggleItem(value, style))}
    />
  ));
}
