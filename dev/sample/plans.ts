import type { Sampler } from './sampler';

export async function addSamplePlans(_sampler: Sampler) {}
