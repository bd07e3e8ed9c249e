export const fleetProblems = {};
