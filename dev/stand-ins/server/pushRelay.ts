// A PushDelivery port that keeps pushes in memory for the local Push to fetch.

import type {
  OutgoingPush,
  PushDelivery,
  PushResult,
} from '../../../packages/server/src/ports/pushDelivery';

export class PushRelay implements PushDelivery {
  readonly pushes: OutgoingPush[] = [];

  async sendPushes(pushes: OutgoingPush[]): Promise<PushResult[]> {
    this.pushes.push(...pushes);
    return pushes.map(() => 'sent');
  }
}
