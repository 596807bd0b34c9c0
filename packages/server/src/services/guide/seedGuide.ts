import type { ServiceContext } from '../../context';

export async function seedGuide(_context: ServiceContext): Promise<void> {}
