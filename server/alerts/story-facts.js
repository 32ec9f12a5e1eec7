import { hasEntitlement } from '@fmd/core/accounts.js';
import { toPhrase } from '@fmd/core/alerts/stories.js';

/** What rules are matched against: the `whole` story, and the part `readableBy(user)`. */
export function factsOf(market, story) {
  const { rics, topics } = story;
  const shares = rics.map((ric) => market.instruments.get(ric)).filter((one) => one?.companyId);
  const companyIds = shares.map(({ companyId }) => companyId);
  const phrases = [story.headline, story.body ?? ''].map(toPhrase);
  const whole = { rics, topics, companyIds, phrases };
  const headline = { ...whole, phrases: phrases.slice(0, 1) };
  return {
    whole,
    nameOf: (companyId) => shares.find((share) => share.companyId === companyId)?.name,
    readableBy: (user) =>
      story.premium && !hasEntitlement(user, 'news_premium') ? headline : whole,
  };
}
