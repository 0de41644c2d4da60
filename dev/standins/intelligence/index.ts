import type { Intelligence, ModelFailure } from '@/types/intelligence';
import { fail } from '@/types/result';
import type { BaseStandIns } from '../base';

export function createIntelligence(_base: BaseStandIns): Intelligence {
  const none = async (): Promise<ModelFailure> => ({
    ...fail('unavailable', 'No model.'),
    cause: 'phone',
  });
  return {
    checkAvailability: none,
    embed: none,
    answer: none,
    summarize: none,
    condense: none,
    extractEntities: none,
  };
}
