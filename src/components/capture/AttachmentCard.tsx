import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName, Look } from '@/constants/looks';
import { space } from '@/constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';

interface Props {
  look: Look;
  title: string;
  /** Those that are known go on one line. */
  details: (string | null)[];
  action?: { icon: IconName; run(): unknown };
  children?: ReactNode;
}

export function AttachmentCard({ look, title, details, action, children }: Props) {
  const detail = details.filter(Boolean).join(' · ');
  return (
    <Card onPress={action?.run} style={styles.card}>
      <View style={styles.row}>
        <IconTile {...look} />
        <View style={styles.words}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="secondary" numberOfLines={2}>
              {detail}
            </AppText>
          )}
        </View>
        {action && <Icon name={action.icon} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
