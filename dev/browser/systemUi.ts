import type { OutsideFile } from '@/types/system';
import { addressOf } from '../standins/addresses';
import type { BaseStandIns } from '../standins/base';

type PickerOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

export function pickFromComputer(options: PickerOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export const toOutsideFile = async (file: File): Promise<OutsideFile> => ({
  uri: addressOf(new Uint8Array(await file.arrayBuffer())),
  name: file.name,
  mimeType: file.type || null,
  size: file.size,
});

export const systemUiInBrowser = ({ systemUi, files }: BaseStandIns): BaseStandIns['systemUi'] => ({
  ...systemUi,
  copyText: (text) => navigator.clipboard.writeText(text),
  openUrl: async (url) => void open(url, '_blank', 'noopener'),
  async pickFiles(mimeTypes) {
    const picked = await pickFromComputer({ accept: mimeTypes.join(), multiple: true });
    return Promise.all(picked.map(toOutsideFile));
  },
  async shareFile(path) {
    const link = { href: files.uriOf(path), download: path.split('/').at(-1) };
    Object.assign(document.createElement('a'), link).click();
  },
});
