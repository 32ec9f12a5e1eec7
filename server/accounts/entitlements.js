import { hasEntitlement } from '@fmd/core/accounts.js';
import { Refusal } from '@fmd/core/errors.js';

export function requireSubscription(user) {
  if (user.subscriptionStatus !== 'active') {
    throw new Refusal(403, 'entitlement', 'An active subscription is needed.');
  }
}

export function requireEntitlement(user, feature) {
  if (!hasEntitlement(user, feature)) {
    throw new Refusal(403, 'feature', 'Your subscription does not include this.', { feature });
  }
}
