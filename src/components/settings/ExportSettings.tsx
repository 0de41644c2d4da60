import { useEffect, useState } from 'react';
import { colors } from '@/constants/colors';
import { storageFailure } from '@/services/storageFailure';
import { useServices } from '@/store/context';
import { reportFailure } from '@/store/toasts';
import type { Result } from '@/types/result';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';

/** Exports for as long as it is mounted, so closing the sheet cancels. */
function Export() {
  const { ownership, device } = useServices();
  const [percent, setPercent] = useState(0);
  const [result, setResult] = useState<Result<string[]> | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => setPercent(Math.floor(fraction * 100));
    void ownership.exportAll({ signal: controller.signal, onProgress }).then(setResult);
    return () => controller.abort();
  }, [ownership]);

  if (!result) {
    return (
      <>
        <AppText color={colors.textSoft}>Zipping your notes and media… {percent}%</AppText>
        <ProgressBar label="Export" fraction={percent / 100} />
      </>
    );
  }
  if (!result.ok) return <Banner tone="failed" message={result.message} />;

  const zips = result.value;
  const share = (path: string) =>
    device.systemUi
      .shareFile(path, 'application/zip')
      .catch((error: unknown) => reportFailure(storageFailure(error)));
  return (
    <>
      <AppText color={colors.textSoft}>
        Ready. Unzip {zips.length > 1 ? 'every part into one folder' : 'it'}, and Starkept or any
        Markdown app can open that folder.
      </AppText>
      {zips.map((path, place) => (
        <Button
          key={path}
          icon="share-outline"
          label={zips.length > 1 ? `Save part ${place + 1} of ${zips.length}` : 'Save the zip'}
          onPress={() => share(path)}
        />
      ))}
    </>
  );
}

export function ExportSettings() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="archive-outline"
        title="Export all as a zip"
        detail="Starkept’s files are kept out of cloud backup, so an export is your backup"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Export" onClose={() => setIsOpen(false)}>
          <Export />
        </Sheet>
      )}
    </>
  );
}
