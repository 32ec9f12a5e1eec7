import { Refusal } from '@fmd/core/errors.js';
import { verify } from '@node-rs/argon2';

export const passwordMethod = {
  async check(row, { password }) {
    if (!password || !(await verify(row.passwordHash, password))) {
      throw new Refusal(401, 'credentials', 'That password is not right.');
    }
  },
};
