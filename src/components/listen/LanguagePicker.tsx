import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/theme';
import { foldText } from '@/services/text/fold';
import { useLive } from '@/store/live';
import { EmptyState, NotLoaded } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface Props {
  value: string;
  onPick(tag: string): unknown;
  onClose(): void;
}

export function LanguagePicker({ value, onPick, onClose }: Props) {
  const [search, setSearch] = useState('');
  const query = useLive(['speech', 'languages'], ({ listen }) => listen.listLanguages(), {
    follows: 'nothing',
  });
  const { data = [] } = query;
  const matches = data.filter(({ name }) => foldText(name).includes(foldText(search.trim())));
  const nothing =
    data.length > 0 ? (
      <EmptyState icon="search-outline" title="No language by that name" />
    ) : (
      <EmptyState
        icon="language-outline"
        title="No speech languages"
        message="This phone cannot recognise speech by itself. Listen still records."
      />
    );

  function pick(tag: string) {
    onClose();
    onPick(tag);
  }

  return (
    <Sheet title="Speech language" tall onClose={onClose}>
      <TextField
        label="Find a language"
        icon="search-outline"
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
      />
      <FlatList
        data={matches}
        keyExtractor={({ tag }) => tag}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={query.data ? nothing : <NotLoaded query={query} />}
        renderItem={({ item: { tag, name, isInstalled } }) => (
          <ListRow
            role="radio"
            aria-checked={tag === value}
            icon={isInstalled ? 'phone-portrait-outline' : 'download-outline'}
            color={isInstalled ? colors.green : undefined}
            title={name}
            detail={isInstalled ? 'On this phone' : 'Needs a download'}
            trailing={tag === value && <Icon name="checkmark" color={colors.cyan} />}
            onPress={() => pick(tag)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm },
});
