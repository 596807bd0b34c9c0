// The stack routes of the Schengen counter.

import type { BorderEvent, StayDraft } from '@wayover/shared';

import { PlannerScreen } from '../../screens/main/schengen/PlannerScreen';
import { StayEditorScreen } from '../../screens/main/schengen/StayEditorScreen';
import { StayProposalScreen } from '../../screens/main/schengen/StayProposalScreen';
import { TimelineScreen } from '../../screens/main/schengen/TimelineScreen';
import type { RouteDefinitions } from '../routeDefinition';

export interface StayEditorParams {
  stayId?: string;
  /** Initial values. With an `id` and `version`, they edit that stay. */
  draft?: Partial<StayDraft>;
  /** The date that starts empty and must be filled in. */
  missingDate?: 'entry' | 'exit';
  /** The entry to propose again once this stay has its exit. */
  nextEntry?: BorderEvent;
  /** The stay whose conflict a save resolves. */
  conflictStayId?: string;
}

export type SchengenRouteParams = {
  StayEditor: StayEditorParams | undefined;
  StayProposal: BorderEvent;
  /** `movedTripId` is a booked trip to find other dates for. */
  Planner: { movedTripId: string } | undefined;
  Timeline: undefined;
};

export const schengenRoutes: RouteDefinitions<SchengenRouteParams> = {
  StayEditor: {
    component: StayEditorScreen,
    options: { animation: 'slide_from_bottom' },
  },
  StayProposal: {
    component: StayProposalScreen,
    options: { animation: 'slide_from_bottom' },
  },
  Planner: { component: PlannerScreen },
  Timeline: { component: TimelineScreen },
};
