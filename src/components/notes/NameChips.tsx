import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ENTITY_LOOKS } from '@/constants/looks';
import type { CountedEntity } from '@/services/names';
import { useLive } from '@/store/live';
import type { NoteSummary } from '@/types/note';
import { Chip } from '../common/Chip';
import { ChipRow } from './ChipRow';
import { NameSheet } from './NameSheet';

/** The people, places and topics that a note mentions. Each lists the notes that share it. */
export function NameChips({ note: { id } }: { note: Pick<NoteSummary, 'id'> }) {
  const entities = useLive(['names-of', id], ({ names }) => names.ofNote(id), {
    follows: 'index',
  }).data;
  const [chosen, setChosen] = useState<CountedEntity | null>(null);
  if (!entities?.length) return null;
  return (
    <ChipRow>
      {entities.map((entity) => {
        const { label, icon, color } = ENTITY_LOOKS[entity.type];
        return (
          <Chip
            key={entity.id}
            label={entity.name}
            accessibilityHint={`${label}. Lists the notes that mention it.`}
            icon={icon}
            iconColor={color}
            onPress={() => {
              Keyboard.dismiss();
              setChosen(entity);
            }}
          />
        );
      })}
      {chosen && <NameSheet entity={chosen} onClose={() => setChosen(null)} />}
    </ChipRow>
  );
}
