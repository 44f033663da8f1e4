import { useNavigation, useRoute } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { filterRoutines } from '@glowstep/core/catalogue/filterRoutines';
import { DIFFICULTIES, type Difficulty, type Style } from '@glowstep/core/contract/enums';
import type { Routine } from '@glowstep/core/contract/routines';
import { IconButton } from '../../components/buttons/IconButton';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/options/SegmentedControl';
import { StyleChips } from '../../components/options/StyleChips';
import { RoutineGrid } from '../../components/routines/RoutineGrid';
import { DelayedSpinner } from '../../components/states/DelayedSpinner';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryContent } from '../../components/states/QueryContent';
import { StateMessage } from '../../components/states/StateMessage';
import type { ExploreStackParams } from '../../routes/params';
import { useCatalogue } from '../../services/routines';
import { EmptyCatalogue } from '../home/EmptyCatalogue';

type ExploreProps = StackScreenProps<ExploreStackParams, 'Explore'>;

const NO_STYLES: Style[] = [];

function FilteredCatalogue({ catalogue }: { catalogue: Routine[] }) {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useNavigation<ExploreProps['navigation']>();
  const styles = useRoute<ExploreProps['route']>().params?.styles ?? NO_STYLES;
  const [searchText, setSearchText] = useState('');
  const [difficulty, setDifficulty] = useState<Difficulty | null>(null);
  const routines = useMemo(
    () => filterRoutines(catalogue, { searchText, styles, difficulty }),
    [catalogue, searchText, styles, difficulty],
  );

  function setStyles(value: Style[]) {
    navigation.setParams({ styles: value.length > 0 ? value : undefined });
  }

  function clearFilters() {
    setSearchText('');
    setDifficulty(null);
    setStyles([]);
  }

  const filters = (
    <View className="gap-3 px-1.5 pb-4">
      <OfflineNotice />
      <TextField
        label={t('explore.search')}
        isLabelHidden
        placeholder={t('explore.search')}
        icon="search"
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          searchText ? (
            <IconButton icon="close" label={t('explore.clearSearch')} onPress={() => setSearchText('')} />
          ) : null
        }
        className="max-w-[608px]"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        <StyleChips value={styles} onChange={setStyles} />
      </ScrollView>
      <SegmentedControl
        label={t('explore.difficulty')}
        options={[null, ...DIFFICULTIES]}
        getOptionLabel={(option) => (option ? t(`common:difficulty.${option}`) : t('explore.anyDifficulty'))}
        value={difficulty}
        onChange={setDifficulty}
        className="max-w-[608px]"
      />
    </View>
  );

  const emptyState = (
    <StateMessage
      icon="search-off"
      title={t('explore.noMatch')}
      message={t('explore.noMatchHint')}
      action={{ label: t('explore.clearFilters'), onPress: clearFilters }}
    />
  );

  return <RoutineGrid routines={routines} header={filters} emptyState={emptyState} />;
}

export function ExploreScreen() {
  const { t } = useTranslation();
  const catalogueQuery = useCatalogue();
  return (
    <Screen
      title={t('tabs.ExploreTab')}
      width="wide"
      isScrollable={false}
      headerAction={catalogueQuery.isFetching && catalogueQuery.data && <DelayedSpinner />}
    >
      <QueryContent query={catalogueQuery}>
        {(catalogue) =>
          catalogue.length === 0 ? <EmptyCatalogue /> : <FilteredCatalogue catalogue={catalogue} />
        }
      </QueryContent>
    </Screen>
  );
}
