// A phone runs one copy of the app, so only the browser twin has work to do.
export const announceLeaving = () => {};

export const onLeftElsewhere = () => {};
