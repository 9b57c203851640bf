// A browser has no foreground service.
const nothing = async () => {};

export const startForegroundWork = nothing;
export const stopForegroundWork = nothing;
export const askToNotify = nothing;
