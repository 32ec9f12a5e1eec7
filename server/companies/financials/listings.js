// Preferred shares, warrants, units and rights, by their US suffix or their name.
const OTHER_SUFFIX = /\.(P[A-Z]?|W|U|R)$/;
const OTHER_NAME = /\b(preferred|preference|pfd|warrants?|rights|notes|debentures|ETNs?)\b/i;

const rootOf = ({ ric }) => ric.split('.')[0];

/**
 * The symbols of a company's common shares, where one reported count covers them. There are none
 * for a foreign filer, whose listing may be a depositary receipt, or for several share classes.
 */
export function commonListings(listings, { reportedShares, foreignFiler, singleClass, currency }) {
  if (!reportedShares || foreignFiler) return [];
  const quoted = listings.filter((listing) => listing.currency.replace('GBX', 'GBP') === currency);
  // .PA and .P also name venues, so a suffix counts only beside the plain symbol.
  const isOther = (listing) =>
    OTHER_NAME.test(listing.name) ||
    (OTHER_SUFFIX.test(listing.ric) && quoted.some(({ ric }) => ric === rootOf(listing)));
  const ordinary = quoted.filter((listing) => !isOther(listing));
  if (ordinary.length > 1 && !singleClass) return [];

  // Of several symbols, the common one is that which the issuer's other securities extend.
  const roots = [...new Set(ordinary.map(rootOf))];
  const extended = roots.filter(
    (root) => quoted.filter(({ ric }) => ric.startsWith(root)).length > 1,
  );
  const [root, ...rivals] = roots.length > 1 ? extended : roots;
  if (rivals.length > 0) return [];
  return ordinary.filter((listing) => rootOf(listing) === root).map(({ ric }) => ric);
}
