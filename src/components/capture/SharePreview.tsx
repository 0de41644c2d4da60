import { partition } from 'es-toolkit/array';
import { FORM_LOOKS, LINK_LOOK } from '@/constants/capture';
import { fileSize } from '@/services/capture/attachments';
import { hostOf, linkIn } from '@/services/capture/shares/links';
import type { SharedFile, WaitingShare } from '@/services/capture/shares/waiting';
import { counted } from '@/services/text/counted';
import { clip } from '@/services/text/plainText';
import type { FileForm } from '@/types/capture';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { AttachmentCard } from './AttachmentCard';
import { PictureStrip } from './PictureStrip';

const PREVIEW_LENGTH = 400;

const FATES: Record<FileForm, string> = {
  picture: 'Text is read on this phone',
  pdf: 'Pages are read on this phone',
  video: 'Speech and text are read here',
  recording: 'Becomes a meeting',
  text: 'Becomes a note',
  other: 'Kept as it is',
};

function Words({ share }: { share: WaitingShare }) {
  const link = linkIn(share);
  const words = clip(link ? link.words : share.text.trim(), PREVIEW_LENGTH);
  const look = link ? LINK_LOOK : FORM_LOOKS.text;
  return (
    <AttachmentCard
      look={look}
      title={link?.title || share.title || look.label}
      details={[hostOf(link?.url), share.sourceApp && `From ${share.sourceApp}`]}
    >
      {!!words && (
        <AppText variant="secondary" numberOfLines={4}>
          {words}
        </AppText>
      )}
    </AttachmentCard>
  );
}

function File({ file: { name, size, form, problem } }: { file: SharedFile }) {
  if (problem) return <Banner tone="failed" title={name} message={problem} />;
  const details = [size === null ? null : fileSize(size), FATES[form]];
  return <AttachmentCard look={FORM_LOOKS[form]} title={name} details={details} />;
}

export function SharePreview({ share }: { share: WaitingShare }) {
  const hasWords = !!share.text.trim();
  const [pictures, others] = partition(
    share.files,
    ({ form, problem }) => form === 'picture' && !problem,
  );
  if (!hasWords && share.files.length === 0) {
    return <Banner message="The other app sent nothing that Starkept can keep." />;
  }
  return (
    <>
      {pictures.length > 0 && (
        <AttachmentCard
          look={FORM_LOOKS.picture}
          title={counted(pictures.length, 'picture')}
          details={[share.isCopied ? FATES.picture : 'Copying…']}
        >
          {share.isCopied && <PictureStrip paths={pictures.map(({ path }) => path)} />}
        </AttachmentCard>
      )}
      {others.map((file) => (
        <File key={file.path} file={file} />
      ))}
      {hasWords && <Words share={share} />}
    </>
  );
}
