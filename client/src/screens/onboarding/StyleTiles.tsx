import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { STYLES, type Style } from '@glowstep/core/contract/enums';
import { Icon } from '../../components/icons/Icon';
import { toggleItem } from '../../components/options/toggleItem';
import { Cover } from '../../components/routines/Cover';
import { AppText } from '../../components/text/AppText';
import { useCatalogue } from '../../services/routines';

/** A multiple choice of styles, each pictured by the cover of its newest routine. */
export function StyleTiles({ value, onChange }: { value: Style[]; onChange: (styles: Style[]) => void }) {
  const { t } = useTranslation();
  const { data: catalogue } = useCatalogue();
  return (
    <View className="flex-row flex-wrap gap-3">
      {STYLES.map((style) => {
        const isSelected = value.includes(style);
        return (
          <Pressable
            key={style}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(toggleItem(value, style))}
            className={`grow basis-2/5 overflow-hidden rounded-xl border-2 bg-card active:opacity-70 sm:basis-1/4 ${isSelected ? 'border-accent' : 'border-card'}`}
          >
            <Cover
              coverUrl={catalogue?.find((routine) => routine.style === style)?.coverUrl ?? null}
              className="aspect-[3/2] w-full"
            />
            <View className="flex-row items-center gap-1 p-2.5">
              <AppText variant="label" className="flex-1">
                {t(`style.${style}`)}
              </AppText>
              {isSelected ? (
                <Icon name="check-circle" color="accent" />
              ) : (
                <Icon name="radio-button-unchecked" color="quiet" />
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
