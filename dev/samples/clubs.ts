import type {SampleWorld} from './accounts';

export async function seedClubs(_world: SampleWorld): Promise<void> {}
