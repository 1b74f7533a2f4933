import type {SampleWorld} from './accounts';

export async function seedModeration(_world: SampleWorld): Promise<void> {}
