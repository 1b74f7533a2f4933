import type {SampleWorld} from './accounts';

export async function seedProfiles(_world: SampleWorld): Promise<void> {}
