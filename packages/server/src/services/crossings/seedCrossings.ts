import type { ServiceContext } from '../../context';

export async function seedCrossings(_context: ServiceContext): Promise<void> {}
