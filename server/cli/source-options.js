import { MARKETS, SOURCE_TYPES } from '@fmd/core/news.js';
import { Option } from 'commander';

export const withSourceOptions = (command) =>
  command
    .addOption(
      new Option('--type <type>', 'the source type').choices(SOURCE_TYPES).default('press'),
    )
    .addOption(new Option('--market <market>', 'the market of its stories').choices(MARKETS))
    .option('--premium', 'withhold bodies from users without news_premium');

export const toSource = (source, { type, market, premium }) => ({
  source,
  sourceType: type,
  market,
  premium,
});
