import { use } from 'react';
import { Image, StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { isRemote } from '@/services/markdown/linkSyntax';
import { useLive } from '@/store/live';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ReadingContext } from './reading';

const measure = (uri: string) =>
  new Promise<{ uri: string; width: number; height: number }>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
  );

/** A picture on the phone. One on the web is never fetched, since that would tell its server. */
export function Picture({ target, description }: { target: string; description: string }) {
  const { path } = use(ReadingContext);
  const { data, isPending, isError } = useLive(
    ['picture', target, path],
    async ({ links }) => {
      const uri = await links.resolveImage(target, path);
      return uri ? measure(uri) : null;
    },
    { follows: 'nothing' },
  );
  const label = description || 'Picture';
  if (isPending) return null;
  if (data) {
    const shape = { maxWidth: data.width, aspectRatio: data.width / data.height };
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri: data.uri }}
        style={[styles.picture, shape]}
      />
    );
  }
  const absence = isRemote(target)
    ? 'pictures on the web are not loaded'
    : 'not in the notes folder';
  return (
    <Card style={styles.absent}>
      <Icon name="image-outline" />
      <AppText variant="secondary" style={styles.fill}>
        {label}: {isError ? 'the phone cannot show this picture' : absence}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', marginVertical: space.xs, borderRadius: radius.tile },
  absent: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: space.xs },
  fill: { flex: 1 },
});
