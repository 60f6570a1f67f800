import type { components } from '@/lib/api/schema.generated';

type Schemas = components['schemas'];

export type Dashboard = Schemas['Dashboard'];
export type UserFigures = Schemas['UserFigures'];
export type OverdueReferral = Schemas['OverdueReferral'];
export type UnreferredScreening = Schemas['UnreferredScreening'];
export type UnsyncedChw = Schemas['UnsyncedChw'];
