import type { PictureText, TextReader } from '@/types/capture';
import type { AppFiles } from '@/types/storage';

/** A PDF's pages, or a video's frames spread evenly over its length. */
interface Views {
  views: PictureText[];
  durationMs: number;
}

/**
 * For Node, which has no canvas: a picture is the JSON of its lines, and any other file is damaged.
 * The browser reads real pictures instead.
 */
export function createDescribedReader(files: AppFiles): TextReader {
  const open = async <Content>(path: string) =>
    JSON.parse(new TextDecoder().decode(await files.read(path))) as Content;
  const draw = (view: PictureText | undefined, to: string) =>
    files.write(to, new TextEncoder().encode(JSON.stringify(view)));

  return {
    read: open<PictureText>,
    countPages: async (pdf) => (await open<Views>(pdf)).views.length,
    drawPage: async (pdf, page, to) => draw((await open<Views>(pdf)).views[page], to),
    measureVideo: async (video) => (await open<Views>(video)).durationMs,
    async drawFrame(video, atMs, to) {
      const { views, durationMs } = await open<Views>(video);
      await draw(views[Math.floor((views.length * atMs) / durationMs)], to);
    },
  };
}
