import type { Sampler } from './sampler';

export async function addSampleCaptures(_sampler: Sampler) {}
