import { mockNativeModule } from '../support/nativeModule';

const stored = new Map();

const describe = ({ path, bytes, modifiedAt }) => ({ path, size: bytes.length, modifiedAt });
const at = (root, path) => stored.get(`${root}/${path}`);
const below = (root, folder) =>
  [...stored].filter(([key]) => key.startsWith(folder ? `${root}/${folder}/` : `${root}/`));

async function write(root, path, bytes) {
  stored.set(`${root}/${path}`, { path, bytes, modifiedAt: Date.now() });
  return describe(at(root, path));
}

const remove = async (root, path) => void stored.delete(`${root}/${path}`);

mockNativeModule('StarkeptVault', {
  write,
  remove,
  ownFolderUri: (name) => `file:///Application%20Support/${name}/`,
  list: async (root, folder) =>
    below(root, folder)
      .map(([, file]) => describe(file))
      .filter(({ path }) => !/(^|\/)\./.test(path.slice(folder.length))),
  stat: async (root, path) => (at(root, path) ? describe(at(root, path)) : null),
  read: async (root, path) => at(root, path)?.bytes ?? null,
  async move(root, from, to) {
    await write(root, to, at(root, from).bytes);
    await remove(root, from);
  },
  async removeAll(root, path) {
    await remove(root, path);
    for (const [key] of below(root, path)) stored.delete(key);
  },
});
