import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../../components/routines/Cover';
import type { NamedFile } from '../../../services/studioUploads';
import { Hint, Section } from '../shared/Section';
import { FilePicker } from '../uploads/FilePicker';

interface CoverSectionProps {
  coverUrl: string | null;
  /** Chosen, but not uploaded yet. */
  pickedFile: NamedFile | null;
  onPick: (file: NamedFile) => void;
}

export function CoverSection({ coverUrl, pickedFile, onPick }: CoverSectionProps) {
  const { t } = useTranslation('studio');
  return (
    <Section title={t('cover.title')}>
      <View className="flex-row items-center gap-3.5">
        <View className="overflow-hidden rounded-xl">
          <Cover coverUrl={pickedFile ? null : coverUrl} className="h-28 w-24" />
          {pickedFile && (
            <Image source={{ uri: pickedFile.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          )}
        </View>
        <View className="flex-1">
          <Hint>{pickedFile ? t('cover.picked', { name: pickedFile.name }) : t('cover.hint')}</Hint>
        </View>
      </View>
      <FilePicker kind="cover" label={t('cover.choose')} onPick={onPick} />
    </Section>
  );
}
