import type { components } from './apiSchema';

export type ApiSchemas = components['schemas'];

/** The cause of a failed request: the server's reason, or `offline` if no response arrived. */
export type ErrorReason = ApiSchemas['Reason'] | 'offline';
