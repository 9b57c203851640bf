export const defaultServer = () => window.location.origin;

// The server lets its page talk to no other.
export const canChooseServer = false;
