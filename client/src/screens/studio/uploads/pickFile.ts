import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, type MediaType } from 'expo-image-picker';
import { t } from 'i18next';
import { ActionSheetIOS, Platform } from 'react-native';
import type { StudioRefusal } from '@glowstep/core/contract/studioIssues';
import {
  LENGTH_TOLERANCE_MS,
  MAX_UPLOAD_BYTES,
  MAX_VIDEO_MS,
  type UploadKind,
} from '@glowstep/core/studio/limits';
import type { NamedFile } from '../../../services/studioUploads';
import { readVideoDuration } from './readVideoDuration';

type SizedFile = NamedFile & { size?: number };

async function pickDocument(type: string): Promise<SizedFile | null> {
  // Android would copy the file on its main thread, and can upload from the original. iOS soon deletes its original.
  const { assets } = await getDocumentAsync({
    type,
    base64: false,
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return assets && assets[0];
}

async function pickFromPhotos(mediaType: MediaType): Promise<SizedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: mediaType,
    shouldDownloadFromNetwork: true,
  });
  if (!assets) return null;
  const [{ uri, file, fileName, fileSize }] = assets;
  return { uri, file, name: fileName ?? t('studio:upload.unnamed'), size: fileSize };
}

/** The document picker of iOS does not list the videos that the phone has filmed. */
async function pickVideo(): Promise<SizedFile | null> {
  if (Platform.OS !== 'ios') return pickDocument('video/*');
  const sources = [
    { label: t('studio:upload.fromPhotos'), pick: () => pickFromPhotos('videos') },
    { label: t('studio:upload.fromFiles'), pick: () => pickDocument('video/*') },
  ];
  const options = [...sources.map(({ label }) => label), t('actions.cancel')];
  const index = await new Promise<number>((resolve) =>
    ActionSheetIOS.showActionSheetWithOptions({ options, cancelButtonIndex: sources.length }, resolve),
  );
  return sources[index]?.pick() ?? null;
}

const PICKERS: Record<UploadKind, () => Promise<SizedFile | null>> = {
  cover: () => pickFromPhotos('images'),
  video: pickVideo,
  // File providers often label JSON as text or binary data.
  poseTrack: () => pickDocument('*/*'),
};

async function findLimitRefusal(
  kind: UploadKind,
  { uri, size = 0 }: SizedFile,
): Promise<StudioRefusal | null> {
  const maxBytes = MAX_UPLOAD_BYTES[kind];
  if (size > maxBytes) return { code: 'fileTooLarge', maxBytes };
  const durationMs = kind === 'video' ? await readVideoDuration(uri) : null;
  const isTooLong = durationMs !== null && durationMs > MAX_VIDEO_MS + LENGTH_TOLERANCE_MS;
  return isTooLong ? { code: 'videoTooLong', durationMs, limitMs: MAX_VIDEO_MS } : null;
}

/** Null when the editor closes the picker. A file that is past a limit comes with a `refusal`. */
export async function pickFile(kind: UploadKind) {
  const file = await PICKERS[kind]();
  return file && { file, refusal: await findLimitRefusal(kind, file) };
}
