/** Holds no secret: on the web the refresh token is an HttpOnly cookie. */
export const vault = {
  usesCookie: true,
  read: async (key) => JSON.parse(localStorage.getItem(key) ?? 'null'),
  write: async (key, value) =>
    value ? localStorage.setItem(key, JSON.stringify(value)) : localStorage.removeItem(key),
};
