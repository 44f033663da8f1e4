import { View } from 'react-native';
import { Cover } from '../../components/routines/Cover';
import { useCatalogue } from '../../services/routines';

const CARD_STYLES = [
  { height: '74%', marginRight: '-6%', transform: [{ rotate: '-9deg' }, { translateY: 6 }] },
  { height: '90%', zIndex: 1 },
  { height: '74%', marginLeft: '-6%', transform: [{ rotate: '9deg' }, { translateY: 6 }] },
] as const;

/** The newest routines that a subscription unlocks. */
export function CoverFan() {
  const lockedRoutines = useCatalogue().data?.filter(({ isFree }) => !isFree);
  return (
    <View className="flex-1 items-center justify-center px-4 pt-4">
      <View className="h-full max-h-[340px] w-full max-w-[560px] flex-row items-center justify-center">
        {CARD_STYLES.map((style, index) => (
          <View key={index} className="w-[35%] rounded-2xl bg-page p-1" style={style}>
            <Cover coverUrl={lockedRoutines?.at(index)?.coverUrl ?? null} className="flex-1 rounded-xl" />
          </View>
        ))}
      </View>
    </View>
  );
}
