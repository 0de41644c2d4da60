import { Platform } from 'react-native';
import type { CaptureDevice } from '@/types/capture';
import type { BaseDevice } from '@/types/device';
import { nativeCapture } from '../../../modules/capture';
import { discardCopies } from './copies';
import { photos } from './photos';
import { onAndroidShare, onIosShare } from './shares';

/** Room for a long scrolled screenshot at full size, in about 64 MB. */
const MAX_PIXELS = 16_000_000;
/** A4 at about 200 dpi, which keeps small print legible. */
const PAGE_SIDE = 2400;
const FRAME_SIDE = 1600;

export const createCaptureDevice = ({ files: { uriOf } }: BaseDevice): CaptureDevice => ({
  photos,
  discardCopies,
  onShare: Platform.OS === 'ios' ? onIosShare : onAndroidShare,
  textReader: {
    read: (picture) => nativeCapture.read(uriOf(picture), MAX_PIXELS),
    countPages: (pdf) => nativeCapture.countPages(uriOf(pdf)),
    drawPage: (pdf, page, to) => nativeCapture.drawPage(uriOf(pdf), page, PAGE_SIDE, uriOf(to)),
    measureVideo: (video) => nativeCapture.measureVideo(uriOf(video)),
    drawFrame: (video, atMs, to) =>
      nativeCapture.drawFrame(uriOf(video), atMs, FRAME_SIDE, uriOf(to)),
  },
});
