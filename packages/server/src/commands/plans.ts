import type { Command } from 'commander';

import type { ContextLoader } from './command';

export function registerPlanCommands(
  _program: Command,
  _loadContext: ContextLoader
): void {}
