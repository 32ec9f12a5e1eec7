export const feelLift = () => {};
export const feelStep = () => {};
