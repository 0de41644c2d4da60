import type { Requests } from './requests';

export const spendingRequests: Requests = {};
