import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { counted } from '@/services/text/counted';
import { useServices } from '@/store/context';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ProgressBar } from '../common/ProgressBar';

/** Fewer are done before the words could be read, and would only make the screen jump. */
const FEWEST_FILES_SHOWN = 20;

interface Props {
  activity?: string;
  /** More ways out of a folder that cannot be reached. */
  children?: ReactNode;
}

/** How far a scan or a move has come, or why the folder cannot be read. */
export function FolderNotice({ activity = 'Reading your notes', children }: Props) {
  const { folder } = useServices();
  const { progress, problem } = useStore(folder.state);
  if (progress && progress.total >= FEWEST_FILES_SHOWN) {
    return (
      <Card style={styles.progress}>
        <AppText variant="secondary">
          {activity}… {progress.done.toLocaleString('en')} of {counted(progress.total, 'file')}
        </AppText>
        <ProgressBar label={activity} fraction={progress.done / progress.total} />
      </Card>
    );
  }
  if (!problem) return null;
  return (
    <Banner tone="failed" message={problem}>
      <Chip label="Try again" selected onPress={folder.rescan} />
      {children}
    </Banner>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.sm } });
