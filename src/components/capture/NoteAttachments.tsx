import { StyleSheet, View } from 'react-native';
import { FORM_LOOKS, LINK_LOOK } from '@/constants/capture';
import { space } from '@/constants/theme';
import { fileNameIn, fileSize, formOf, keptFileOf } from '@/services/capture/attachments';
import { isCapture } from '@/services/capture/reading/fields';
import { hostOf } from '@/services/capture/shares/links';
import { imagesOf } from '@/services/notes/media';
import { dayAndTime } from '@/services/text/times';
import { useServices } from '@/store/context';
import { useLive } from '@/store/live';
import { showToast } from '@/store/toasts';
import type { Note } from '@/types/note';
import { AppText } from '../common/AppText';
import { AttachmentCard } from './AttachmentCard';
import { PictureStrip } from './PictureStrip';
import { ReadingStatus } from './ReadingStatus';

const sayNoApp = () => showToast({ text: 'No app on this phone would open it.', tone: 'failed' });

const textOf = (value: unknown) => (typeof value === 'string' && value ? value : null);

function KeptFile({ path, mimeType }: { path: string; mimeType: string | null }) {
  const { systemUi } = useServices().device;
  const { data: stored } = useLive(['keptFile', path], ({ device }) => device.files.stat(path));
  const name = fileNameIn(path);
  const look = FORM_LOOKS[formOf({ name, mimeType })];
  const run = () =>
    systemUi.shareFile(path, mimeType ?? 'application/octet-stream').catch(sayNoApp);
  return (
    <AttachmentCard
      look={look}
      title={name}
      details={[
        look.label,
        stored === null ? 'Not on this phone' : stored ? fileSize(stored.size) : null,
      ]}
      action={stored ? { icon: 'share-outline', run } : undefined}
    />
  );
}

/** What came with a note from outside: its pictures, its file and its source. */
export function NoteAttachments({ note }: { note: Note }) {
  const { clock, systemUi } = useServices().device;
  const { sourceUrl, sourceApp, fileType } = note.fields;
  const pictures = imagesOf(note.fields);
  const file = keptFileOf(note.fields);
  const host = hostOf(sourceUrl);
  if (!isCapture(note) && pictures.length === 0 && !file && !host) return null;

  const when = dayAndTime(note.createdAt, clock.now());
  const origin = textOf(sourceApp) ? `From ${String(sourceApp)}` : 'Shared';
  const openSource = () => systemUi.openUrl(String(sourceUrl)).catch(sayNoApp);
  return (
    <View style={styles.attachments}>
      {pictures.length > 0 && <PictureStrip hero paths={pictures} />}
      {!!file && <KeptFile path={file} mimeType={textOf(fileType)} />}
      {!!host && (
        <AttachmentCard
          look={LINK_LOOK}
          title={host}
          details={['Open in the browser']}
          action={{ icon: 'open-outline', run: openSource }}
        />
      )}
      {isCapture(note) && (
        <AppText variant="time">
          {note.kind === 'screenshot' ? 'Taken' : origin} · {when}
        </AppText>
      )}
      {isCapture(note) && !note.fault && <ReadingStatus note={note} />}
    </View>
  );
}

const styles = StyleSheet.create({ attachments: { gap: space.sm } });
