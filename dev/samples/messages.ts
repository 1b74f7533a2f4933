import type {SampleWorld} from './accounts';

export async function seedMessages(_world: SampleWorld): Promise<void> {}
