import type {SampleWorld} from './accounts';

export async function seedFeed(_world: SampleWorld): Promise<void> {}
