import { readFeed } from './index.js';

export default ({ bytes, source, options }) => readFeed(Buffer.from(bytes), source, options);
