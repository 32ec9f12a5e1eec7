/** Other copies of the app that share this one's storage. A phone has none. */
export const tabs = {
  tell() {},
  listen() {},
  exclusively: (_name, work) => work(),
  reload() {},
};
