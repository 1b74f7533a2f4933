import type {SampleWorld} from './accounts';

export async function seedEndorsements(_world: SampleWorld): Promise<void> {}
