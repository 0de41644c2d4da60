import type { Sampler } from './sampler';

export async function addSampleMeetings(_sampler: Sampler) {}
