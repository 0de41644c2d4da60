import type { Requests } from './requests';

export const askRequests: Requests = {};
