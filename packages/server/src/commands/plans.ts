// Operator commands that grant a plan without a purchase, and revoke grants.

import { PLAN_IDS, type Entitlement, type PlanId } from '@wayover/shared';
import { Argument, type Command } from 'commander';

import { getUserByEmail } from '../services/auth/users';
import { grantPlan, revokeGrantedPlans } from '../services/plans/entitlements';
import type { ContextLoader } from './command';

function printEntitlement(
  email: string,
  { plan, expiresAt, active }: Entitlement
): void {
  console.log(
    active
      ? `${email} has the plan "${plan}" until ${expiresAt}.`
      : `${email} has no active plan.`
  );
}

export function registerPlanCommands(
  program: Command,
  loadContext: ContextLoader
): void {
  program
    .command('grant-plan <email>')
    .addArgument(new Argument('<plan>').choices(PLAN_IDS))
    .description("add a plan's time to a user's entitlement")
    .action(async (email: string, planId: PlanId) => {
      const context = await loadContext();
      const user = await getUserByEmail(context, email);
      printEntitlement(user.email, await grantPlan(context, user.id, planId));
    });

  program
    .command('revoke-plans <email>')
    .description("remove a user's granted plans; store purchases stay")
    .action(async (email: string) => {
      const context = await loadContext();
      const user = await getUserByEmail(context, email);
      printEntitlement(user.email, await revokeGrantedPlans(context, user.id));
    });
}
