import type { Requests } from './requests';

export const meetingsRequests: Requests = {};
