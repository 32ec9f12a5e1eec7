import { invalid } from '@fmd/core/errors.js';
import { Parser } from 'htmlparser2';
import { MAX_NESTING } from '../text.js';

const MAX_ELEMENTS = 300_000;

export const localName = (name) => name.slice(name.indexOf(':') + 1);

/** Refuses XML that the feed parsers would take too kindly, and gives its root's local name. */
export function checkXml(xml) {
  let root;
  let depth = 0;
  let elements = 0;
  let isWhole = false;
  const parser = new Parser(
    {
      onopentagname(name) {
        root ??= { name, start: parser.startIndex };
        if (++elements > MAX_ELEMENTS) throw invalid('The feed has more than 300,000 elements.');
        if (++depth > MAX_NESTING) throw invalid(`The feed nests over ${MAX_NESTING} levels deep.`);
      },
      onclosetag(_name, isImplied) {
        // Text after the root, such as a web server's warning, does no harm.
        if (--depth === 0 && !isImplied) isWhole = true;
      },
    },
    { xmlMode: true, decodeEntities: false },
  );
  parser.end(xml);

  if (root?.name.toLowerCase() === 'html') throw invalid('This is a web page, not a feed.');
  if (xml.slice(0, root?.start).includes('<!ENTITY')) {
    throw invalid('The feed declares XML entities, which are not read.');
  }
  // The parsers forgive a missing end, which would store half a story.
  if (root && !isWhole) throw invalid('The feed is cut short.');
  return root && localName(root.name);
}
